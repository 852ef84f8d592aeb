import { useState } from 'react';

import { ChipPicker } from '@/components/ui/chip-picker';
import { DateRangePicker } from '@/components/ui/date-range-picker';
import { useToday } from '@/hooks/onCall';
import { findRangePreset, listRangePresets } from '@/lib/rangePresets';

/** Common ranges above a calendar. `value` is `{ startDate, endDate }`. */
export default function DateRangeFields({ value, onChange }) {
	const presets = listRangePresets(useToday());
	const [selectionCount, setSelectionCount] = useState(0);

	function selectPreset(key) {
		setSelectionCount(selectionCount + 1);
		onChange(presets.find((preset) => preset.value === key).range);
	}

	return (
		<>
			<ChipPicker
				label="Dates"
				options={presets}
				value={findRangePreset(presets, value)?.value}
				onChange={selectPreset}
			/>
			{/* A new key pages the grid to the preset's first month. */}
			<DateRangePicker key={selectionCount} value={value} onChange={onChange} />
		</>
	);
}
