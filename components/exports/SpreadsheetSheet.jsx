import { useState } from 'react';

import { ChipPicker } from '@/components/ui/chip-picker';
import { DateRangePicker } from '@/components/ui/date-range-picker';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useToday } from '@/hooks/onCall';
import { listRangePresets } from '@/lib/rangePresets';

import ShareScheduleButton from './ShareScheduleButton';

const FORMATS = [
	{ value: 'xlsx', label: 'Excel', hint: 'The schedule, and the tallies of each year in it.' },
	{ value: 'csv', label: 'CSV', hint: 'The schedule only, for other programs.' },
];

export default function SpreadsheetSheet({ onClose }) {
	const presets = listRangePresets(useToday());
	const [extension, setExtension] = useState('xlsx');
	const [presetKey, setPresetKey] = useState(presets[0].value);
	const [customRange, setCustomRange] = useState(null);
	const format = FORMATS.find(({ value }) => value === extension);
	const range = customRange ?? presets.find(({ value }) => value === presetKey).range;

	function selectPreset(key) {
		setPresetKey(key);
		setCustomRange(null);
	}

	return (
		<Sheet
			title="Spreadsheet"
			isFullHeight
			footer={
				<ShareScheduleButton
					label={`Share ${format.label} file`}
					extension={extension}
					params={range}
					periodLabel={`${range.startDate} to ${range.endDate}`}
				/>
			}
			onClose={onClose}
		>
			<ScrollContent className="gap-2 pb-0">
				<Section hint={format.hint}>
					<SegmentedControl
						label="Format"
						options={FORMATS}
						value={extension}
						onChange={setExtension}
					/>
				</Section>
				<ChipPicker
					label="Dates"
					options={presets}
					value={customRange ? null : presetKey}
					onChange={selectPreset}
				/>
				{/* A new key pages the grid to the preset's first month. */}
				<DateRangePicker key={presetKey} value={range} onChange={setCustomRange} />
			</ScrollContent>
		</Sheet>
	);
}
