import { memo, useCallback } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { WeekdayHeader } from '@/components/ui/weekday-header';
import { useMonth } from '@/hooks/schedules';
import { hasNoAssignee } from '@/lib/days';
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

export default memo(function MonthPage({ month, today, isCurrent, onDayPress }) {
	const query = useMonth(month);
	const status = query.data?.status;
	const handleDayPress = useCallback(
		({ dateString }) => onDayPress(dateString, status),
		[onDayPress, status],
	);
	if (!isCurrent && !query.data) {
		return null;
	}
	return (
		<QueryView query={query} skeleton={<MonthSkeleton month={month} />}>
			{({ days }) => (
				<View className="grow px-2 pb-1">
					<MonthGrid
						month={month}
						days={days}
						today={today}
						isUnscheduled={status === 'draft' && hasNoAssignee(days)}
						onDayPress={isCurrent ? handleDayPress : null}
					/>
				</View>
			)}
		</QueryView>
	);
});
