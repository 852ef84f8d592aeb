import { ChipPicker } from '@/components/ui/chip-picker';
import { formatDate } from '@/lib/dates';

/** Picks one of a block's `dates`. Absent if there is only one. */
export default function BlockDayPicker({ dates, value, onChange }) {
	const options = dates.map((date) => ({ value: date, label: formatDate(date, 'EEE d') }));
	return (
		dates.length > 1 && (
			<ChipPicker label="Day" options={options} value={value} onChange={onChange} />
		)
	);
}
