import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Section } from '@/components/ui/section';
import { describeHolidayRule, sortHolidays } from '@/lib/holidayRules';

import CustomHolidaySheet from './CustomHolidaySheet';

const includesHoliday = (holidays, { key }) => holidays.some((holiday) => holiday.key === key);

export default function HolidayChecklist({ catalog, value, onChange }) {
	// A custom holiday that was unchecked stays listed, so that it can be checked again.
	const [customHolidays, setCustomHolidays] = useState(() =>
		value.filter((holiday) => !includesHoliday(catalog, holiday)),
	);
	const [isAdding, setIsAdding] = useState(false);

	function toggleHoliday(holiday) {
		onChange(
			includesHoliday(value, holiday)
				? value.filter(({ key }) => key !== holiday.key)
				: sortHolidays([...value, holiday]),
		);
	}

	function addCustomHoliday(holiday) {
		setCustomHolidays([...customHolidays, holiday]);
		toggleHoliday(holiday);
	}

	function renderSection(title, holidays) {
		return (
			<Section title={title}>
				<RowGroup>
					{sortHolidays(holidays).map((holiday) => (
						<ChoiceRow
							key={holiday.key}
							role="checkbox"
							title={holiday.label}
							subtitle={describeHolidayRule(holiday.rule)}
							isSelected={includesHoliday(value, holiday)}
							onPress={() => toggleHoliday(holiday)}
						/>
					))}
				</RowGroup>
			</Section>
		);
	}

	return (
		<>
			<Button
				label="Add your own holiday"
				icon={Plus}
				variant="secondary"
				onPress={() => setIsAdding(true)}
			/>
			{customHolidays.length > 0 && renderSection('Your own', customHolidays)}
			{renderSection('U.S. holidays', catalog)}
			{isAdding && (
				<CustomHolidaySheet onAdd={addCustomHoliday} onClose={() => setIsAdding(false)} />
			)}
		</>
	);
}
