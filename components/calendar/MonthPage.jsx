import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { WeekdayHeader } from '@/components/ui/weekday-header';
import { useMonth } from '@/hooks/schedules';
import { hasNoAssignee } from '@/lib/days';
import { countWeeksInMonth } from '@/lib/periods';

import MonthGrid, { getMinRowHeight } from './MonthGrid';

// The height of WeekdayHeader at the largest text size that it allows.
const WEEKDAY_HEADER_HEIGHT = 29;

function MonthSkeleton({ month }) {
	return (
		<View accessible role="progressbar" aria-label="Loading" className="grow px-2 pb-1">
			<WeekdayHeader />
			{Array.from({ length: countWeeksInMonth(month) }, (_, index) => (
				<Skeleton key={index} className="mx-2 my-1 min-h-10 grow rounded-xl bg-card" />
			))}
		</View>
	);
}

/** Divides the available height among the weeks. If that is too little, the screen scrolls. */
function FittedMonthGrid({ schedule, today, isCurrent, onDayPress }) {
	const { month, status, days } = schedule;
	const [height, setHeight] = useState(0);
	const handleDayPress = useCallback(
		({ dateString }) => onDayPress(dateString, status),
		[onDayPress, status],
	);
	const weekCount = countWeeksInMonth(month);
	const minRowHeight = getMinRowHeight(days);
	const fittedRowHeight = Math.floor((height - WEEKDAY_HEADER_HEIGHT) / weekCount);
	return (
		<View
			className="grow"
			style={{ minHeight: WEEKDAY_HEADER_HEIGHT + weekCount * minRowHeight }}
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
		>
			<View className="absolute inset-x-2 top-0">
				<MonthGrid
					month={month}
					days={days}
					today={today}
					rowHeight={Math.max(minRowHeight, fittedRowHeight)}
					isUnscheduled={status === 'draft' && hasNoAssignee(days)}
					onDayPress={isCurrent ? handleDayPress : null}
				/>
			</View>
		</View>
	);
}

export default memo(function MonthPage({ month, ...gridProps }) {
	const query = useMonth(month);
	if (!gridProps.isCurrent && !query.data) {
		return null;
	}
	return (
		<QueryView query={query} skeleton={<MonthSkeleton month={month} />}>
			{(schedule) => <FittedMonthGrid schedule={schedule} {...gridProps} />}
		</QueryView>
	);
});
