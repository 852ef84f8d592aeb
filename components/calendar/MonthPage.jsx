import { memo, useCallback } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { WeekdayHeader } from '@/components/ui/weekday-header';
import { useMonth } from '@/hooks/schedules';
import { isUnscheduledMonth } from '@/lib/days';
import { filterDaysByPosition } from '@/lib/monthChips';
import { countWeeksInMonth } from '@/lib/periods';

import MonthGrid from './MonthGrid';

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

export default memo(function MonthPage({ month, currentDate, focus, isCurrent, onDayPress }) {
	const query = useMonth(month);
	const status = query.data?.status;
	const handleDayPress = useCallback(
		({ dateString }) => onDayPress(dateString, status, focus.positionId),
		[onDayPress, status, focus.positionId],
	);
	if (!isCurrent && !query.data) {
		return null;
	}
	return (
		<QueryView query={query} skeleton={<MonthSkeleton month={month} />}>
			{(schedule) => (
				<View className="grow px-2">
					<MonthGrid
						month={month}
						days={filterDaysByPosition(schedule.days, focus.positionId)}
						currentDate={currentDate}
						highlightedId={focus.memberId}
						isUnscheduled={isUnscheduledMonth(schedule)}
						onDayPress={isCurrent ? handleDayPress : null}
					/>
				</View>
			)}
		</QueryView>
	);
});
