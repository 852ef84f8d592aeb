import { View } from 'react-native';

import { ScrollContent } from '@/components/ui/scroll-content';
import { useGroupRefresh } from '@/hooks/schedules';
import { getMonthByIndex } from '@/lib/periods';

import MonthActions from './MonthActions';
import MonthPage from './MonthPage';
import Pager from './Pager';
import PeriodHeader from './PeriodHeader';
import SummaryCard from './SummaryCard';

export default function MonthView({ period, query, onDayPress }) {
	const refreshGroup = useGroupRefresh();
	const schedule = query.data?.[0];
	return (
		<ScrollContent onRefresh={refreshGroup} className="gap-0 px-0 pb-0 pt-1">
			<View className="px-4">
				<SummaryCard schedule={schedule} />
			</View>
			<PeriodHeader period={period} months={query.data} />
			{schedule && <MonthActions key={schedule.month} schedule={schedule} />}
			<Pager
				index={period.index}
				maxIndex={period.maxIndex}
				onIndexChange={period.showIndex}
				renderPage={(index, isCurrent) => (
					<MonthPage
						month={getMonthByIndex(index)}
						today={period.today}
						isCurrent={isCurrent}
						onDayPress={onDayPress}
					/>
				)}
			/>
		</ScrollContent>
	);
}
