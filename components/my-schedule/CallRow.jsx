import { View } from 'react-native';

import DateColumn from '@/components/calendar/DateColumn';
import HolidayLabel from '@/components/calendar/HolidayLabel';
import { InlineWarning } from '@/components/ui/callout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatCallInterval, listBlockHours } from '@/lib/mySchedule';
import { formatShiftInterval, isShiftInProgress } from '@/lib/shifts';
import { formatCallDates } from '@/lib/swaps';
import { joinParts } from '@/lib/text';

// Bright enough for a thin bar on both the light and the dark card.
const GROUP_COLORS = ['#3B82F6', '#14B8A6', '#F97316', '#A855F7', '#EC4899', '#84CC16'];
const CHANGE_LABELS = { new: 'New', changed: 'Changed' };
const ABSENCE_NAMES = { vacation: 'vacation', out: 'Time Out', cme: 'CME' };

function formatTitle(row) {
	if (row.dates.length > 1) {
		return formatCallDates(row);
	}
	const hours = row.calls.map((call) => formatShiftInterval(call, call.timeZone));
	return hours.join('\n') || 'Covered for you';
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

/** The row's marks, in color, and then `details`. */
function StatusLine({ isInProgress, change, details }) {
	const marks = joinParts(isInProgress && 'Now', CHANGE_LABELS[change]);
	if (!marks && !details) {
		return null;
	}
	return (
		<Text variant="caption">
			{Boolean(marks) && (
				<Text className={['font-semibold text-sm', isInProgress ? 'text-success' : 'text-tint']}>
					{marks}
				</Text>
			)}
			{Boolean(marks && details) && ' · '}
			{details}
		</Text>
	);
}

/** `site` is the row's entry of `describeSites`. */
export default function CallRow({ row, site, now, hasDraftLabel, isLost, onPress }) {
	const lines = [
		...(row.dates.length > 1 ? listBlockHours(row.calls) : []),
		row.isCover && `Covering for ${row.coveringForName ?? 'an open call'}`,
		...row.coveredCalls.map((call) => `${call.coveredByName} covers ${formatCallInterval(call)}`),
	];
	const details = joinParts(
		site.label,
		row.positionName,
		site.hasCoveringLabel && !row.isCover && 'Covering',
		hasDraftLabel && !isLost && 'Draft',
	);
	const isInProgress = !isLost && row.calls.some((call) => isShiftInProgress(call.shift, now));
	return (
		<ListRow
			title={isLost ? formatCallDates(row) : formatTitle(row)}
			titleClassName={isLost && 'text-muted line-through'}
			leading={
				<>
					<DateColumn date={row.date} />
					<View
						className="my-1 w-[3px] self-stretch rounded-full bg-outline"
						style={!isLost && { backgroundColor: GROUP_COLORS[site.index % GROUP_COLORS.length] }}
					/>
				</>
			}
			hasChevron={!isLost}
			onPress={isLost ? undefined : onPress}
		>
			{lines.filter(Boolean).map((line) => (
				<Text key={line} variant="caption">
					{line}
				</Text>
			))}
			<StatusLine isInProgress={isInProgress} change={row.change} details={details} />
			<RowNotes row={row} />
		</ListRow>
	);
}
