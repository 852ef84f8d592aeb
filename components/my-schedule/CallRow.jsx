import { View } from 'react-native';

import DateColumn from '@/components/calendar/DateColumn';
import HolidayLabel from '@/components/calendar/HolidayLabel';
import { Badge } from '@/components/ui/badge';
import { InlineWarning } from '@/components/ui/callout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatStretch, listBlockHours } from '@/lib/mySchedule';
import { formatShiftInterval, isShiftInProgress } from '@/lib/shifts';
import { formatCallDates } from '@/lib/swaps';
import { formatList, joinParts } from '@/lib/text';

// Bright enough for a thin bar on both the light and the dark card.
const GROUP_COLORS = ['#3B82F6', '#14B8A6', '#F97316', '#A855F7', '#EC4899', '#84CC16'];
const CHANGE_LABELS = { new: 'New', changed: 'Changed' };
const ABSENCE_NAMES = { vacation: 'vacation', out: 'Time Out', cme: 'CME' };

function formatTitle(row) {
	if (row.dates.length > 1) {
		return formatCallDates(row);
	}
	const hours = row.calls.map((call) => formatShiftInterval(call, call.timeZone));
	return formatList(hours) || 'Covered for you';
}

function RowNotes({ row: { calls, holidayLabels } }) {
	const hasFlag = (name) => calls.some((call) => call[name]);
	const absenceType = calls.find((call) => call.absenceType)?.absenceType;
	const requestLabel = joinParts(
		hasFlag('hasSwapRequest') && 'Swap requested',
		hasFlag('hasCoverRequest') && 'Cover requested',
	);
	return (
		<>
			{Boolean(requestLabel) && <Text className="text-sm text-warning">{requestLabel}</Text>}
			<HolidayLabel labels={holidayLabels} />
			{hasFlag('hasOverlap') && <InlineWarning message="Overlaps another of your calls" />}
			{absenceType && <InlineWarning message={`During your ${ABSENCE_NAMES[absenceType]}`} />}
		</>
	);
}

/** `groupIndex` is null if all rows are of one group, whose site the row then leaves out. */
export default function CallRow({ row, groupIndex, now, hasDraftLabel, isLost, onPress }) {
	const hasSite = groupIndex !== null;
	const lines = [
		...(row.dates.length > 1 ? listBlockHours(row.calls) : []),
		joinParts(
			hasSite && row.site,
			hasSite && row.groupName,
			row.positionName,
			hasSite && row.isCovering && !row.isCover && 'Covering',
			hasDraftLabel && 'Draft',
		),
		row.isCover && `Covering for ${row.coveringForName ?? 'an open call'}`,
		...row.coveredCalls.map((call) => `${call.coveredByName} covers ${formatStretch(call)}`),
	];
	const isInProgress = !isLost && row.calls.some((call) => isShiftInProgress(call.shift, now));
	const badges = (
		<View className="items-end gap-1">
			{isInProgress && <Badge label="Now" color="success" className="bg-background" />}
			{row.change && (
				<Badge label={CHANGE_LABELS[row.change]} color="tint" className="bg-background" />
			)}
		</View>
	);
	return (
		<ListRow
			title={isLost ? formatCallDates(row) : formatTitle(row)}
			titleClassName={isLost && 'text-muted line-through'}
			leading={
				<>
					<DateColumn date={row.date} />
					<View
						className="my-1 w-[3px] self-stretch rounded-full bg-outline"
						style={
							!isLost && { backgroundColor: GROUP_COLORS[(groupIndex ?? 0) % GROUP_COLORS.length] }
						}
					/>
				</>
			}
			trailing={(isInProgress || row.change) && badges}
			hasChevron={!isLost}
			onPress={isLost ? undefined : onPress}
		>
			{lines.filter(Boolean).map((line) => (
				<Text key={line} variant="caption">
					{line}
				</Text>
			))}
			<RowNotes row={row} />
		</ListRow>
	);
}
