import { View } from 'react-native';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import Pager from './Pager';
import PeriodHeader from './PeriodHeader';
import SummaryCard from './SummaryCard';
import WeekPage from './WeekPage';

export default function WeekView({ period, query, onDayPress }) {
	const canEdit = useCurrentGroup().hasPermission('edit_schedule');
	return (
		<View className="flex-1">
			<SummaryCard schedule={query.data?.[0]} />
			<PeriodHeader period={period} months={query.data} />
			<Pager
				index={period.index}
				maxIndex={period.maxIndex}
				onIndexChange={period.showIndex}
				renderPage={(index, isCurrent) => (
					<WeekPage
						weekIndex={index}
						currentDate={period.currentDate}
						focusedDate={period.focusedDate}
						isCurrent={isCurrent}
						onDayPress={isCurrent && canEdit ? onDayPress : null}
					/>
				)}
			/>
		</View>
	);
}
