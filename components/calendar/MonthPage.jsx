import { memo, useCallback } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { WeekdayHeader } from '@/components/ui/weekday-header';
import { useMonth } from '@/hooks/schedules';
import { WEEKDAY_NAMES } from '@/lib/dates';
import { isUnscheduledMonth } from '@/lib/days';
import { filterDaysByPosition } from '@/lib/monthChips';
import { countWeeksInMonth } from '@/lib/periods';

import MonthGrid from './MonthGrid';

function MonthSkeleton({ month }) {
	return (
		<View accessible role="progressbar" aria-label="Loading" className="grow px-2 pb-1">
			<WeekdayHeader />
			{Array.from({ length: countWeeksInMonth(month) }, (_, index) => (
				<View key={index} className="min-h-11 grow flex-row border-t border-border pt-5">
					{WEEKDAY_NAMES.map((name) => (
						<Skeleton key={name} className="mx-[3px] h-[22px] flex-1 bg-card" />
					))}
				</View>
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
