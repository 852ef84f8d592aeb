import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { getColumnName } from '@/lib/memberNames';
import { formatExcess, selectLargestDeviations } from '@/lib/tallies';

const COLLAPSED_ROW_COUNT = 8;
// The axis spans at least this many calls each way, so that a fair year has short bars.
const MIN_AXIS_LIMIT = 2.5;

function ExcessBar({ row, axisLimit }) {
	const member = useCurrentGroup().getMember(row.memberId);
	const barStyle = {
		backgroundColor: member.color,
		width: `${(50 * Math.abs(row.excess)) / axisLimit}%`,
		[row.excess > 0 ? 'left' : 'right']: '50%',
	};
	return (
		<View accessible className="min-h-[27px] flex-row items-center gap-2">
			<Text numberOfLines={1} className="w-[36%] text-sm">
				{getColumnName(member)}
			</Text>
			<View className="flex-1 justify-center self-stretch">
				<View className="absolute bottom-0 left-1/2 top-0 w-px bg-outline opacity-40" />
				<View className="absolute h-[11px] rounded" style={barStyle} />
			</View>
			<Text
				variant="caption"
				maxFontSizeMultiplier={COMPACT_FONT_SCALE}
				className={['min-w-11 text-right', row.isAboveFairShare && 'font-semibold text-foreground']}
			>
				{formatExcess(row.excess)}
			</Text>
		</View>
	);
}

export default function FairShareChart({ rows, unit }) {
	const [isExpanded, setIsExpanded] = useState(false);
	const participantRows = rows.filter((row) => row.callCount > 0 || row.fairShare > 0);
	const isCollapsible = participantRows.length > COLLAPSED_ROW_COUNT;
	const visibleRows = isExpanded
		? participantRows
		: selectLargestDeviations(participantRows, COLLAPSED_ROW_COUNT);
	const axisLimit = Math.max(MIN_AXIS_LIMIT, ...rows.map((row) => Math.abs(row.excess)));

	return (
		<Card className="py-3">
			<Text variant="label" role="heading">
				{unit === 'point' ? 'Points' : 'Calls'} against fair share
			</Text>
			{isCollapsible && !isExpanded && (
				<Text variant="caption">The {COLLAPSED_ROW_COUNT} members furthest from theirs</Text>
			)}
			<View className="mt-1.5">
				{visibleRows.map((row) => (
					<ExcessBar key={row.memberId} row={row} axisLimit={axisLimit} />
				))}
			</View>
			{isCollapsible && (
				<Button
					label={isExpanded ? 'Show fewer' : `Show all ${participantRows.length}`}
					variant="link"
					className="-mb-2"
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
		</Card>
	);
}
