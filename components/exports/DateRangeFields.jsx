import { useState } from 'react';

import { RowGroup } from '@/components/ui/card';
import { DateRangePicker } from '@/components/ui/date-range-picker';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { useToday } from '@/hooks/onCall';
import { findRangePreset, listRangePresets } from '@/lib/rangePresets';

/** A picker of common ranges above a calendar. `value` is `{ startDate, endDate }`. */
export default function DateRangeFields({ value, onChange }) {
	const presets = listRangePresets(useToday());
	const [selectionCount, setSelectionCount] = useState(0);

	function selectPreset(key) {
		setSelectionCount(selectionCount + 1);
		onChange(presets.find((preset) => preset.value === key).range);
	}

	return (
		<>
			<RowGroup>
				<OptionPickerRow
					title="Period"
					placeholder="Custom"
					options={presets}
					value={findRangePreset(presets, value)?.value}
					onChange={selectPreset}
				/>
			</RowGroup>
			{/* A new key pages the grid to the preset's first month. */}
			<DateRangePicker key={selectionCount} value={value} onChange={onChange} />
		</>
	);
}
