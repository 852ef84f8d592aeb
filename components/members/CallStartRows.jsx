import { Divider } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { SwitchRow } from '@/components/ui/switch-row';
import { useToday } from '@/hooks/onCall';

/** The rows of a RowGroup that set the date on which a member starts call. Null is no start date. */
export default function CallStartRows({ value, onChange }) {
	const today = useToday();
	return (
		<>
			<SwitchRow
				title="Has a start date"
				subtitle="No call before that day"
				value={value !== null}
				onChange={(hasStartDate) => onChange(hasStartDate ? today : null)}
			/>
			{value !== null && (
				<>
					<Divider />
					<DatePickerRow title="Start date" value={value} onChange={onChange} />
				</>
			)}
		</>
	);
}
