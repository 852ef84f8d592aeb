import { useState } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/components/ui/scroll-content';
import { useGroupRefresh } from '@/hooks/schedules';
import { getMonthByIndex } from '@/lib/periods';

import MonthActions from './MonthActions';
import MonthLegend from './MonthLegend';
import MonthPage from './MonthPage';
import Pager from './Pager';
import PeriodHeader from './PeriodHeader';
import SummaryCard from './SummaryCard';
import UnlockButton from './UnlockButton';

export default function MonthView({ period, query, onDayPress }) {
	const refreshGroup = useGroupRefresh();
	const [focus, setFocus] = useState({ positionId: null, memberId: null });
	const schedule = query.data?.[0];
	return (
		<ScrollContent onRefresh={refreshGroup} className="gap-0 p-0">
			<SummaryCard schedule={schedule} />
			<PeriodHeader period={period} months={query.data} />
			{schedule && <MonthActions key={schedule.month} schedule={schedule} />}
			<Pager
				index={period.index}
				maxIndex={period.maxIndex}
				onIndexChange={period.showIndex}
				renderPage={(index, isCurrent) => (
					<MonthPage
						month={getMonthByIndex(index)}
						currentDate={period.currentDate}
						focus={focus}
						isCurrent={isCurrent}
						onDayPress={onDayPress}
					/>
				)}
			/>
			{schedule && (
				<View className="flex-row items-center">
					<MonthLegend days={schedule.days} focus={focus} onFocusChange={setFocus} />
					<UnlockButton key={schedule.month} schedule={schedule} />
				</View>
			)}
		</ScrollContent>
	);
}
