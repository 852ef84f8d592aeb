import { Divider } from '@/components/ui/card';
import { StepperRow } from '@/components/ui/stepper-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { FULL_SHARE_PERCENT } from '@/lib/callShares';

const COMMON_PERCENTS = [5, 10, 15, 20, 25, 30, 33, 40, 50, 60, 67, 70, 75, 80, 90, 100];

/** A row that sets a percent above 0. */
export function CallPercentRow({ value, onChange }) {
	const percents = [...new Set([...COMMON_PERCENTS, value])].sort((low, high) => low - high);
	return (
		<StepperRow
			title="Call share"
			subtitle={value === FULL_SHARE_PERCENT ? 'Full time' : 'Part time'}
			value={percents.indexOf(value)}
			min={0}
			max={percents.length - 1}
			formatValue={(index) => `${percents[index]}%`}
			onChange={(index) => onChange(percents[index])}
		/>
	);
}

/** A switch between the percents 0 and FULL_SHARE_PERCENT. */
export function TakesCallRow({ value, onChange }) {
	return (
		<SwitchRow
			title="Takes call?"
			value={value > 0}
			onChange={(takesCall) => onChange(takesCall ? FULL_SHARE_PERCENT : 0)}
		/>
	);
}

/** The rows of a RowGroup that set a call share. `value` is the percent; 0 takes no call. */
export default function CallShareRows({ value, onChange }) {
	return (
		<>
			<TakesCallRow value={value} onChange={onChange} />
			{value > 0 && (
				<>
					<Divider />
					<CallPercentRow value={value} onChange={onChange} />
				</>
			)}
		</>
	);
}
