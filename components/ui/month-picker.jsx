import { useState } from 'react';
import { View } from 'react-native';

import { addMonthsToMonth, formatDate, formatMonth } from '@/lib/dates';

import { OptionGrid } from './option-grid';
import { YearStepper } from './year-stepper';

const listMonthOptions = (year) =>
	Array.from({ length: 12 }, (_, index) => addMonthsToMonth(`${year}-01`, index)).map((month) => ({
		value: month,
		label: formatDate(month, 'MMM'),
		accessibilityLabel: formatMonth(month),
	}));

export function MonthPicker({ value, onChange }) {
	const [year, setYear] = useState(Number(formatDate(value, 'yyyy')));
	return (
		<View className="gap-2">
			<YearStepper value={year} onChange={setYear} />
			<OptionGrid
				label="Month"
				options={listMonthOptions(year)}
				value={value}
				onChange={onChange}
			/>
		</View>
	);
}
