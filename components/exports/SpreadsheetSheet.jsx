import { useState } from 'react';

import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useToday } from '@/hooks/onCall';
import { listRangePresets } from '@/lib/rangePresets';

import DateRangeFields from './DateRangeFields';
import ShareScheduleButton from './ShareScheduleButton';

const FORMATS = [
	{
		value: 'xlsx',
		label: 'Excel',
		hint: 'The schedule, its hours, and the tallies of each year in it.',
	},
	{ value: 'csv', label: 'CSV', hint: 'The schedule only, for other programs.' },
];

export default function SpreadsheetSheet({ onClose }) {
	const presets = listRangePresets(useToday());
	const [extension, setExtension] = useState('xlsx');
	const [selectedRange, setSelectedRange] = useState(null);
	const format = FORMATS.find(({ value }) => value === extension);
	const range = selectedRange ?? presets[0].range;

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
				<DateRangeFields value={range} onChange={setSelectedRange} />
			</ScrollContent>
		</Sheet>
	);
}
