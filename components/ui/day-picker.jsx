import { Pressable, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';
import { HOLIDAY, WEEKDAYS, getDayName, getShortDayName, sortDays } from '@/lib/dayTypes';

import { Text } from './text';

/** Selects any of `days`, which can include `holiday`. `value` is in Monday-first order. */
export function DayPicker({ label, days = WEEKDAYS, value, onChange }) {
	function renderDay(day) {
		const isSelected = value.includes(day);
		return (
			<Pressable
				key={day}
				role="checkbox"
				aria-label={getDayName(day)}
				aria-checked={isSelected}
				className={mergeClassNames(
					'min-h-11 w-[22%] grow items-center justify-center rounded-xl active:opacity-60',
					isSelected ? 'bg-primary' : 'bg-card',
				)}
				onPress={() =>
					onChange(isSelected ? value.filter((item) => item !== day) : sortDays([...value, day]))
				}
			>
				<Text
					maxFontSizeMultiplier={COMPACT_FONT_SCALE}
					className={['font-medium text-md', isSelected && 'text-white']}
				>
					{day === HOLIDAY ? getDayName(day) : getShortDayName(day)}
				</Text>
			</Pressable>
		);
	}

	return (
		<View role="group" aria-label={label} className="flex-row flex-wrap gap-1.5">
			{days.map(renderDay)}
			{!days.includes(HOLIDAY) && <View className="w-[22%] grow" />}
		</View>
	);
}
