import { useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { WeekdayHeader } from '@/components/ui/weekday-header';
import { countWeeksInMonth } from '@/lib/periods';

import DayCell from './DayCell';

// Calendar reads its theme once, so everything that has a color is drawn by GridBackground.
const CALENDAR_THEME = {
	'stylesheet.calendar.main': {
		container: {},
		monthView: { flex: 1 },
		week: { flex: 1, flexDirection: 'row' },
	},
};

// Indexed by the most positions that a day has: one, two, and three or more.
const MIN_ROW_HEIGHTS = [62, 68, 72];
const COMPACT_ROW_HEIGHTS = [46, 66, 78];

const EmptyHeader = () => null;

function selectRowHeight(heights, days) {
	const positionCount = Math.max(1, ...days.map((day) => day.assignments.length));
	return heights[Math.min(positionCount, heights.length) - 1];
}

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
 * A month of the current group, whose weeks share the available height unless `isCompact`.
 * Each of `days` has `date` and `assignments`, and optionally `holidayLabels`, `outMemberIds` and a
 * `marker` (`{ icon, label }`). `isUnscheduled` draws open days as blanks.
 *
 * Calendar compares each day's marking by value, so a change re-renders only its own cells,
 * provided that `onDayPress({ dateString })` is stable.
 */
export default function MonthGrid({
	month,
	days,
	today,
	isCompact = false,
	isUnscheduled = false,
	onDayPress,
}) {
	const [measuredHeight, setMeasuredHeight] = useState(0);
	const weekCount = countWeeksInMonth(month);
	const rowHeights = isCompact ? COMPACT_ROW_HEIGHTS : MIN_ROW_HEIGHTS;
	const minHeight = weekCount * selectRowHeight(rowHeights, days);
	const options = { isCompact, isUnscheduled, isPressable: Boolean(onDayPress) };
	const markedDates = Object.fromEntries(
		days.map((day) => [day.date, { ...options, day, isToday: day.date === today }]),
	);
	return (
		<View style={{ flexGrow: isCompact ? 0 : 1 }}>
			<WeekdayHeader />
			<View
				className="grow"
				style={{ minHeight }}
				onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
			>
				<GridBackground weekCount={weekCount} />
				{/* Calendar's root view takes no style, so it is given the measured height. */}
				<View className="absolute inset-0">
					<Calendar
						key={month}
						current={`${month}-01`}
						markedDates={markedDates}
						hideExtraDays
						disableMonthChange
						theme={CALENDAR_THEME}
						style={{ height: Math.max(measuredHeight, minHeight) }}
						customHeader={EmptyHeader}
						dayComponent={DayCell}
						onDayPress={onDayPress}
					/>
				</View>
			</View>
		</View>
	);
}
