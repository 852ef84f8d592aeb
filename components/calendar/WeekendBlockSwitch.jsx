import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatDate } from '@/lib/dates';

export default function WeekendBlockSwitch({ blockDates, value, onChange }) {
	return (
		<RowGroup>
			<SwitchRow
				title="Whole weekend block"
				subtitle={`${formatDate(blockDates[0])} to ${formatDate(blockDates.at(-1))}`}
				value={value}
				onChange={onChange}
			/>
		</RowGroup>
	);
}
