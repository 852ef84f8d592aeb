import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';
import { addDaysToDate, formatDate } from '@/lib/dates';

import { IconButton } from './icon-button';
import { PickerRow } from './picker-row';
import { ScrollContent } from './scroll-content';
import { Sheet } from './sheet';
import { Text } from './text';
import { WeekdayHeader } from './weekday-header';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

function MonthHeader({ month, addMonth }) {
	return (
		<>
			<View className="flex-row items-center">
				<Text variant="header" aria-live="polite" className="flex-1">
					{month.toString('MMMM yyyy')}
				</Text>
				<IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonth(-1)} />
				<IconButton icon={ChevronRight} label="Next month" onPress={() => addMonth(1)} />
			</View>
			<WeekdayHeader />
		</>
	);
}

function DateButton({ date, state, marking, onPress }) {
	const isEndpoint = marking?.startingDay || marking?.endingDay;
	return (
		<Pressable
			role="checkbox"
			aria-label={formatDate(date.dateString, 'EEEE, MMMM d, yyyy')}
			aria-checked={Boolean(marking)}
			className={mergeClassNames(
				'h-11 w-full items-center justify-center active:opacity-60',
				marking && (isEndpoint ? 'bg-primary' : 'bg-card'),
				marking?.startingDay && 'rounded-l-xl',
				marking?.endingDay && 'rounded-r-xl',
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
		</Pressable>
	);
}

function markDateRange(startDate, endDate) {
	const markedDates = {};
	for (let date = startDate; date && date <= endDate; date = addDaysToDate(date, 1)) {
		markedDates[date] = { startingDay: date === startDate, endingDay: date === endDate };
	}
	return markedDates;
}

/** A month of dates with `startDate` to `endDate` selected. Either can be absent. */
export function DateGrid({ startDate, endDate, onDatePress }) {
	return (
		<Calendar
			current={startDate ?? undefined}
			markedDates={markDateRange(startDate, endDate ?? startDate)}
			hideExtraDays
			theme={CALENDAR_THEME}
			style={{ paddingLeft: 0, paddingRight: 0 }}
			customHeader={MonthHeader}
			dayComponent={DateButton}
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
			valueLabel={value ? formatDate(value, 'MMM d, yyyy') : placeholder}
			errorMessage={errorMessage}
			renderSheet={renderSheet}
		/>
	);
}
