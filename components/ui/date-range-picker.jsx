import { useState } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';
import { formatFullDate } from '@/lib/dates';
import { playSelectionHaptic } from '@/services/haptics';

import { Card } from './card';
import { DateGrid } from './date-picker';
import { Section } from './section';
import { Text } from './text';

function Endpoint({ label, date, isActive }) {
	return (
		<Card
			accessible
			aria-live="polite"
			className={mergeClassNames('flex-1 border border-card py-2', isActive && 'border-tint')}
		>
			<Text variant="caption">{label}</Text>
			<Text className={date ? 'font-medium' : 'text-muted'}>
				{date ? formatFullDate(date) : 'Tap a day'}
			</Text>
		</Card>
	);
}

/**
 * `value` is `{ startDate, endDate }` or null. One tap selects a single day, and a second tap on a
 * later day extends the range to it. `notesByDate` is that of DateGrid.
 */
export function DateRangePicker({ notesByDate, errorMessage, value, onChange }) {
	const [isChoosingEnd, setIsChoosingEnd] = useState(false);

	function selectDate(date) {
		const isEndDate = isChoosingEnd && value !== null && date >= value.startDate;
		playSelectionHaptic();
		onChange({ startDate: isEndDate ? value.startDate : date, endDate: date });
		setIsChoosingEnd(!isEndDate);
	}

	return (
		<View className="gap-1">
			<Section errorMessage={errorMessage}>
				<View className="flex-row gap-2">
					<Endpoint label="First day" date={value?.startDate} isActive={!value} />
					<Endpoint
						label="Last day"
						date={value?.endDate}
						isActive={isChoosingEnd && value !== null}
					/>
				</View>
			</Section>
			<DateGrid
				notesByDate={notesByDate}
				startDate={value?.startDate}
				endDate={value?.endDate}
				onDatePress={selectDate}
			/>
		</View>
	);
}
