import { Pressable, View } from 'react-native';

import CoverButton from '@/components/covers/CoverButton';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { mergeClassNames } from '@/lib/classNames';
import { formatDate } from '@/lib/dates';
import { hasCover, isOpen } from '@/lib/days';
import { hasShiftEnded, isShiftInProgress } from '@/lib/shifts';

import DateColumn from './DateColumn';
import HolidayLabel from './HolidayLabel';
import SegmentRow from './SegmentRow';

/** Other calls get cover through On call now, Swap or the Day Sheet. */
function hasCoverShortcut(assignment, monthStatus, viewerId, now) {
	const { memberId, shift } = assignment;
	if (memberId === viewerId) {
		return isShiftInProgress(shift, now);
	}
	const isLockedOpen = monthStatus === 'complete' && isOpen(assignment);
	return !hasShiftEnded(shift, now) && (isLockedOpen || hasCover(assignment));
}

function DayDetails({ day }) {
	const { getMember } = useCurrentGroup();
	const outNames = day.outMemberIds.map((id) => getMember(id).displayName);
	return (
		<>
			<HolidayLabel labels={day.holidayLabels} />
			{outNames.length > 0 && <Text variant="caption">Out: {outNames.join(', ')}</Text>}
		</>
	);
}

function WeekCall({ date, assignment, monthStatus, now, hasPositionName, onPress, children }) {
	const { viewer } = useCurrentGroup();
	const Container = onPress ? Pressable : View;
	const pressProps = { role: 'button', accessibilityHint: `Edits ${formatDate(date)}`, onPress };
	return (
		<View className="flex-row items-center">
			<Container
				className={mergeClassNames(
					'min-h-11 flex-1 justify-center gap-2',
					onPress && 'active:opacity-60',
				)}
				{...(onPress && pressProps)}
			>
				{assignment.segments.map((segment, index) => (
					<SegmentRow
						key={segment.startsAt}
						date={date}
						assignment={assignment}
						segment={segment}
						now={now}
						hasPositionName={hasPositionName}
					>
						{index === assignment.segments.length - 1 && children}
					</SegmentRow>
				))}
			</Container>
			{hasCoverShortcut(assignment, monthStatus, viewer.id, now) && (
				<CoverButton date={date} assignment={assignment} className="-mr-2 max-w-[52px] px-0" />
			)}
		</View>
	);
}

/** `onPress(date, monthStatus, positionId)` makes each call a button. */
export default function WeekDayRow({
	day,
	monthStatus,
	isCurrent,
	now,
	hasPositionNames,
	onPress,
}) {
	const { date, assignments } = day;
	const hasOneCall = assignments.length === 1;
	return (
		<View className="flex-1 justify-center px-3.5 py-2.5">
			<View className="flex-row items-center gap-3">
				<View className="self-start pt-0.5">
					<DateColumn date={date} isToday={isCurrent} />
				</View>
				<View className="flex-1 gap-3">
					{assignments.length === 0 && <Text variant="description">No call</Text>}
					{assignments.map((assignment) => (
						<WeekCall
							key={assignment.positionId}
							date={date}
							assignment={assignment}
							monthStatus={monthStatus}
							now={now}
							hasPositionName={hasPositionNames}
							onPress={onPress && (() => onPress(date, monthStatus, assignment.positionId))}
						>
							{hasOneCall && <DayDetails day={day} />}
						</WeekCall>
					))}
					{!hasOneCall && <DayDetails day={day} />}
				</View>
			</View>
		</View>
	);
}
