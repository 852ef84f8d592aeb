import { useState } from 'react';
import { View } from 'react-native';

import GroupScreen from '@/components/groups/GroupScreen';
import { QueryView } from '@/components/ui/query-view';
import { useToday } from '@/hooks/onCall';
import { useReport } from '@/hooks/report';
import { getMonthOfDate } from '@/lib/dates';
import { getMonthRange } from '@/lib/rangePresets';

import ReportDatesRow from './ReportDatesRow';
import ReportList from './ReportList';
import ShareReportButton from './ShareReportButton';

export default function ReportScreen() {
	const today = useToday();
	const [selectedRange, setSelectedRange] = useState(null);
	const [dimension, setDimension] = useState('members');
	const range = selectedRange ?? getMonthRange(getMonthOfDate(today));
	const query = useReport(range);
	return (
		<GroupScreen
			title="Call report"
			backHref="/more/export"
			action={query.data?.members.length > 0 && <ShareReportButton range={range} />}
			query={query}
		>
			<View className="px-4 pb-1 pt-2">
				<ReportDatesRow range={range} onChange={setSelectedRange} />
			</View>
			<QueryView query={query}>
				{(report) => (
					<ReportList
						report={report}
						dimension={dimension}
						onDimensionChange={setDimension}
						onRefresh={query.refetch}
					/>
				)}
			</QueryView>
		</GroupScreen>
	);
}
