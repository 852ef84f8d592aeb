import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';
import { addDaysToDate, formatDate, formatFullDate, getMonthOfDate } from '@/lib/dates';

import { IconButton } from './icon-button';
import { PickerRow } from './picker-row';
import { ScrollContent } from './scroll-content';
import { Sheet } from './sheet';
import { Text } from './text';
import { WeekdayHeader } from './weekday-header';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

function MonthHeader({ month, addMonth, disableArrowLeft, disableArrowRight }) {
	return (
		<>
			<View className="flex-row items-center">
				<Text variant="header" aria-live="polite" className="flex-1">
					{month.toString('MMMM yyyy')}
				</Text>
				<IconButton
					icon={ChevronLeft}
					label="Previous month"
					disabled={disableArrowLeft}
					onPress={() => addMonth(-1)}
				/>
				<IconButton
					icon={ChevronRight}
					label="Next month"
					disabled={disableArrowRight}
					onPress={() => addMonth(1)}
				/>
			</View>
			<WeekdayHeader />
		</>
	);
}

function DateButton({ date, state, marking = {}, onPress }) {
	const { isSelected = false, startingDay, endingDay, note } = marking;
	const isEndpoint = startingDay || endingDay;
	const dateLabel = formatDate(date.dateString, 'EEEE, MMMM d, yyyy');
	return (
		<Pressable
			role="checkbox"
			aria-label={[dateLabel, note?.description].filter(Boolean).join(', ')}
			aria-checked={isSelected}
			className={mergeClassNames(
				'min-h-11 w-full items-center justify-center active:opacity-60',
				note?.isHighlighted && 'rounded-xl border border-tint',
				isSelected && (isEndpoint ? 'bg-primary' : 'bg-card'),
				startingDay && 'rounded-l-xl',
				endingDay && 'rounded-r-xl',
			)}
			onPress={() => onPress(date)}
		>
			<Text
				maxFontSizeMultiplier={COMPACT_FONT_SCALE}
				className={[
					state === 'today' && 'font-bold text-tint',
					isEndpoint && 'font-semibold text-white',
				]}
			>
				{date.day}
			</Text>
			{note && (
				<Text
					maxFontSizeMultiplier={1}
					className={[
						'h-3.5 font-medium text-[11px] leading-[14px]',
						isEndpoint ? 'text-white' : 'text-warning',
					]}
				>
					{note.caption}
				</Text>
			)}
		</Pressable>
	);
}

function markDates(startDate, endDate, notesByDate) {
	const markedDates = Object.fromEntries(
		Object.entries(notesByDate).map(([date, note]) => [date, { note }]),
	);
	for (let date = startDate; date && date <= endDate; date = addDaysToDate(date, 1)) {
		markedDates[date] = {
			...markedDates[date],
			isSelected: true,
			startingDay: date === startDate,
			endingDay: date === endDate,
		};
	}
	return markedDates;
}

/**
 * A month of dates with `startDate` to `endDate` selected. Either can be absent. `notesByDate` has
 * `{ caption, description, isHighlighted }` for each date of the only months that can be shown.
 */
export function DateGrid({ startDate, endDate, notesByDate = {}, onDatePress }) {
	const notedMonths = Object.keys(notesByDate).map(getMonthOfDate);
	const initialDate = startDate ?? Object.keys(notesByDate)[0];
	const [month, setMonth] = useState(initialDate && getMonthOfDate(initialDate));
	return (
		<Calendar
			current={initialDate}
			markedDates={markDates(startDate, endDate ?? startDate, notesByDate)}
			disableArrowLeft={month <= notedMonths[0]}
			disableArrowRight={month >= notedMonths.at(-1)}
			hideExtraDays
			theme={CALENDAR_THEME}
			style={{ paddingLeft: 0, paddingRight: 0 }}
			customHeader={MonthHeader}
			dayComponent={DateButton}
			onMonthChange={({ dateString }) => setMonth(getMonthOfDate(dateString))}
			onDayPress={({ dateString }) => onDatePress(dateString)}
		/>
	);
}

export function DatePickerRow({ title, placeholder = 'Choose', errorMessage, value, onChange }) {
	function renderSheet(closeSheet) {
		function selectDate(date) {
			onChange(date);
			closeSheet();
		}
		return (
			<Sheet title={title} onClose={closeSheet}>
				<ScrollContent className="min-h-[380px]">
					<DateGrid startDate={value} onDatePress={selectDate} />
				</ScrollContent>
			</Sheet>
		);
	}

	return (
		<PickerRow
			title={title}
			valueLabel={value ? formatFullDate(value) : placeholder}
			errorMessage={errorMessage}
			renderSheet={renderSheet}
		/>
	);
}
