import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatDate } from '@/lib/dates';

export default function BlockSwitch({ blockDates, value, onChange }) {
	const [firstLabel, lastLabel] = [formatDate(blockDates[0]), formatDate(blockDates.at(-1))];
	const isPair = blockDates.length === 2;
	return (
		<RowGroup>
			<SwitchRow
				title={isPair ? 'Both days together' : `All ${blockDates.length} days together`}
				subtitle={`${firstLabel} ${isPair ? 'and' : 'to'} ${lastLabel}`}
				value={value}
				onChange={onChange}
			/>
		</RowGroup>
	);
}
