import { useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { WeekdayHeader } from '@/components/ui/weekday-header';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { mergeClassNames } from '@/lib/classNames';
import { buildMonthChips, listPositionIds, selectCellSize } from '@/lib/monthChips';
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

const EmptyHeader = () => null;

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
 * `marker` (`{ icon, label }`). `isUnscheduled` draws open days as blanks. The calls of
 * `highlightedId` are solid and all others gray.
 *
 * Calendar compares each day's marking by value, so a change re-renders only its own cells,
 * provided that `onDayPress({ dateString })` is stable.
 */
export default function MonthGrid({
	month,
	days,
	currentDate,
	highlightedId = null,
	isCompact = false,
	isUnscheduled = false,
	onDayPress,
}) {
	const [measuredHeight, setMeasuredHeight] = useState(null);
	const weekCount = countWeeksInMonth(month);
	const { group, viewer } = useCurrentGroup();
	const usedIds = listPositionIds(days);
	const positionIds = group.positions.map(({ id }) => id).filter((id) => usedIds.includes(id));
	const minHeight = weekCount * selectCellSize(positionIds.length, 0).rowHeight;
	const rowHeight = isCompact ? 0 : (measuredHeight ?? Infinity) / weekCount;
	const size = selectCellSize(positionIds.length, rowHeight);
	// Until the height is measured, the largest cells would overlap.
	const isAwaitingLayout = rowHeight === Infinity;
	const options = {
		size,
		isUnscheduled,
		isPressable: Boolean(onDayPress),
		highlightedId,
	};
	const layouts = buildMonthChips(days, {
		positionIds,
		memberId: highlightedId ?? viewer.id,
		maxChipCount: size.chipHeights.length,
	});
	const markedDates = Object.fromEntries(
		days.map((day, index) => [
			day.date,
			{ ...options, day, layout: layouts[index], isCurrent: day.date === currentDate },
		]),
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
				<View className={mergeClassNames('absolute inset-0', isAwaitingLayout && 'opacity-0')}>
					<Calendar
						key={month}
						current={`${month}-01`}
						markedDates={markedDates}
						hideExtraDays
						disableMonthChange
						theme={CALENDAR_THEME}
						style={{ height: Math.max(measuredHeight ?? 0, minHeight) }}
						customHeader={EmptyHeader}
						dayComponent={DayCell}
						onDayPress={onDayPress}
					/>
				</View>
			</View>
		</View>
	);
}
