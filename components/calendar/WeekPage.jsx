import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { useRefreshControl } from '@/components/ui/refresh-control';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentMinute } from '@/hooks/clock';
import { useGroupRefresh, useMonths } from '@/hooks/schedules';
import { getMonthOfDate } from '@/lib/dates';
import { listPositionIds } from '@/lib/monthChips';
import { listWeekDates } from '@/lib/periods';

import SwapButton from './SwapButton';
import WeekDayRow from './WeekDayRow';

function WeekList({ dates, months, currentDate, focusedDate, isCurrent, onDayPress }) {
	const now = useCurrentMinute();
	const refreshControl = useRefreshControl(useGroupRefresh());
	const scrollViewRef = useRef(null);
	const hasScrolledRef = useRef(false);
	const rows = months.flatMap(({ status, days }) =>
		days.filter((day) => dates.includes(day.date)).map((day) => ({ day, status })),
	);
	const hasPositionNames = listPositionIds(rows.map(({ day }) => day)).length > 1;

	function scrollToRowOnce({ nativeEvent }) {
		if (!hasScrolledRef.current) {
			hasScrolledRef.current = true;
			scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
		}
	}

	return (
		<ScrollView
			ref={scrollViewRef}
			tabIndex={isCurrent ? 0 : -1}
			refreshControl={refreshControl}
			contentContainerStyle={{ flexGrow: 1 }}
		>
			<View className="mx-4 mb-4 grow rounded-xl bg-card">
				{rows.map(({ day, status }, index) => (
					<View
						key={day.date}
						className="grow"
						onLayout={day.date === focusedDate ? scrollToRowOnce : undefined}
					>
						{index > 0 && <Divider />}
						<View className="grow flex-row">
							<WeekDayRow
								day={day}
								monthStatus={status}
								isCurrent={day.date === currentDate}
								now={now}
								hasPositionNames={hasPositionNames}
								onPress={onDayPress}
							/>
							<SwapButton day={day} now={now} />
						</View>
					</View>
				))}
			</View>
		</ScrollView>
	);
}

export default function WeekPage({ weekIndex, ...listProps }) {
	const dates = listWeekDates(weekIndex);
	const query = useMonths(dates.map(getMonthOfDate));
	if (!listProps.isCurrent && !query.data) {
		return null;
	}
	return (
		<QueryView query={query} skeleton={<ListSkeleton rowCount={dates.length} className="px-4" />}>
			{(months) => <WeekList dates={dates} months={months} {...listProps} />}
		</QueryView>
	);
}
