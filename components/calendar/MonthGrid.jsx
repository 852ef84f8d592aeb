import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { WeekdayHeader } from '@/components/ui/weekday-header';
import { countWeeksInMonth } from '@/lib/periods';

import DayCell from './DayCell';

// Calendar reads its theme once, so everything that has a color is drawn by GridBackground.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

// Indexed by the most positions that a day has: one, two, and three or more.
const MIN_ROW_HEIGHTS = [62, 68, 72];
const COMPACT_ROW_HEIGHTS = [46, 66, 78];

const EmptyHeader = () => null;

function selectRowHeight(heights, days) {
	const positionCount = Math.max(1, ...days.map((day) => day.assignments.length));
	return heights[Math.min(positionCount, heights.length) - 1];
}

export const getMinRowHeight = (days) => selectRowHeight(MIN_ROW_HEIGHTS, days);

function GridBackground({ weekCount }) {
	return (
		<View className="absolute inset-0">
			{Array.from({ length: weekCount }, (_, index) => (
				<View key={index} className="flex-1 flex-row border-t border-border">
					<View className="flex-1 bg-weekend" />
					<View style={{ flex: 5 }} />
					<View className="flex-1 bg-weekend" />
				</View>
			))}
		</View>
	);
}

/**
 * A month of the current group. Each of `days` is
 * `{ date, assignments: [{ positionId, memberId, conflicts? }], holidayLabels?, outMemberIds?, marker? }`,
 * where `marker` is an `{ icon, label }` shown before the day number.
 * `isUnscheduled` draws open days as blanks. Calendar compares each day's marking by value, so a
 * change re-renders only its own cells, provided that `onDayPress({ dateString })` is stable.
 */
export default function MonthGrid({
	month,
	days,
	today,
	isCompact = false,
	isUnscheduled = false,
	rowHeight = selectRowHeight(isCompact ? COMPACT_ROW_HEIGHTS : MIN_ROW_HEIGHTS, days),
	onDayPress,
}) {
	const options = { rowHeight, isCompact, isUnscheduled, isPressable: Boolean(onDayPress) };
	const markedDates = Object.fromEntries(
		days.map((day) => [day.date, { ...options, day, isToday: day.date === today }]),
	);
	return (
		<View>
			<WeekdayHeader />
			<View>
				<GridBackground weekCount={countWeeksInMonth(month)} />
				<Calendar
					key={month}
					current={`${month}-01`}
					markedDates={markedDates}
					hideExtraDays
					disableMonthChange
					theme={CALENDAR_THEME}
					style={CALENDAR_STYLE}
					customHeader={EmptyHeader}
					dayComponent={DayCell}
					onDayPress={onDayPress}
				/>
			</View>
		</View>
	);
}
