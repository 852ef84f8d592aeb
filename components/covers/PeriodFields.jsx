import { RowGroup } from '@/components/ui/card';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { listTimeOptions } from '@/lib/covers';

const MODE_LABELS = { now: 'From now', whole: 'Whole call', times: 'Set times' };

/** Edits a `{ mode, start, end }` within `shift`. `modes` are the keys of MODE_LABELS to offer. */
export default function PeriodFields({ date, shift, modes, value, onChange }) {
	const timeOptions = listTimeOptions(date, shift);
	const changeStart = (start) =>
		onChange({ ...value, start, end: value.end > start ? value.end : timeOptions.at(-1).value });
	return (
		<>
			<SegmentedControl
				label="Hours to cover"
				options={modes.map((mode) => ({ value: mode, label: MODE_LABELS[mode] }))}
				value={value.mode}
				onChange={(mode) => onChange({ ...value, mode })}
			/>
			{value.mode === 'times' && (
				<RowGroup>
					<OptionPickerRow
						title="From"
						options={timeOptions.slice(0, -1)}
						value={value.start}
						onChange={changeStart}
					/>
					<OptionPickerRow
						title="Until"
						options={timeOptions.filter((option) => option.value > value.start)}
						value={value.end}
						onChange={(end) => onChange({ ...value, end })}
					/>
				</RowGroup>
			)}
		</>
	);
}
