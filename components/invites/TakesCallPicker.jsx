import { CallPercentRow } from '@/components/members/CallShareRows';
import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Section } from '@/components/ui/section';
import { FULL_SHARE_PERCENT } from '@/lib/callShares';

/** `value` is the percent, and null until the manager has chosen: neither answer is a safe default. */
export default function TakesCallPicker({ value, errorMessage, onChange }) {
	return (
		<>
			<Section title="Takes call?" errorMessage={errorMessage}>
				<RowGroup role="radiogroup" aria-label="Takes call?">
					<ChoiceRow
						title="Takes call"
						subtitle="Auto-fill gives them days"
						isSelected={value > 0}
						onPress={() => onChange(value || FULL_SHARE_PERCENT)}
					/>
					<ChoiceRow
						title="No call"
						subtitle="Operator, manager or office staff"
						isSelected={value === 0}
						onPress={() => onChange(0)}
					/>
				</RowGroup>
			</Section>
			{value > 0 && (
				<RowGroup>
					<CallPercentRow value={value} onChange={onChange} />
				</RowGroup>
			)}
		</>
	);
}
