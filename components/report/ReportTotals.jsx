import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { hasWeightedCalls } from '@/lib/report';
import { roundAmount } from '@/lib/tallies';

export default function ReportTotals({ report }) {
	const { total } = report;
	const figures = [
		['Calls', total.callCount],
		['Hours', total.hourCount],
		['Weekend days', total.weekendCount],
		['Holidays', total.holidayCount],
		...(hasWeightedCalls(report) ? [['Points', total.points]] : []),
	];
	return (
		<Card className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
			{figures.map(([label, amount]) => (
				<View key={label} accessible>
					<Text variant="title">{roundAmount(amount).toLocaleString('en-US')}</Text>
					<Text variant="caption">{label}</Text>
				</View>
			))}
		</Card>
	);
}
