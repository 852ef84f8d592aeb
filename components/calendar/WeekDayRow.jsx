import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { InlineWarning } from '@/components/ui/callout';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { mergeClassNames } from '@/lib/classNames';
import { formatAssignedConflicts } from '@/lib/conflicts';
import { findOnCallMember } from '@/lib/days';
import { formatShiftInterval } from '@/lib/shifts';

import AssigneeAvatar from './AssigneeAvatar';
import DateColumn from './DateColumn';
import HolidayLabel from './HolidayLabel';

function DayDetails({ day }) {
	const { group, getMember } = useCurrentGroup();
	const outNames = day.outMemberIds.map((id) => getMember(id).displayName);
	return (
		<View>
			<Text variant="caption">{formatShiftInterval(day, group.timeZone)}</Text>
			<HolidayLabel labels={day.holidayLabels} />
			{outNames.length > 0 && <Text variant="caption">Out: {outNames.join(', ')}</Text>}
		</View>
	);
}

function Assignee({ assignment, isInProgress, hasPositionName = false, children }) {
	const { viewer, getMember, positionsById } = useCurrentGroup();
	const { positionId, memberId, conflicts } = assignment;
	const member = isInProgress
		? findOnCallMember(assignment, getMember)
		: memberId && getMember(memberId);
	return (
		<View className="flex-row items-center gap-3">
			<AssigneeAvatar member={member} size={hasPositionName ? 32 : 38} />
			<View className="flex-1">
				<Text
					variant="label"
					className={[hasPositionName && 'text-md', !member && 'text-destructive']}
				>
					{member?.displayName ?? 'Open'}
					{memberId === viewer.id && ' (you)'}
				</Text>
				{hasPositionName && <Text variant="caption">{positionsById[positionId]?.name}</Text>}
				{children}
				{formatAssignedConflicts(conflicts, positionsById).map((message) => (
					<InlineWarning key={message} message={message} />
				))}
			</View>
		</View>
	);
}

export default memo(function WeekDayRow({ day, monthStatus, isToday, isInProgress, onPress }) {
	const Container = onPress ? Pressable : View;
	return (
		<Container
			className={mergeClassNames(
				'min-h-[76px] flex-1 flex-row items-center gap-3 px-3.5 py-2.5',
				day.assignments.length > 1 && 'items-start',
				onPress && 'active:opacity-60',
			)}
			{...(onPress && { role: 'button', onPress: () => onPress(day.date, monthStatus) })}
		>
			<DateColumn date={day.date} isToday={isToday} />
			<View className="flex-1 gap-1.5">
				{day.assignments.length === 1 ? (
					<Assignee assignment={day.assignments[0]} isInProgress={isInProgress}>
						<DayDetails day={day} />
					</Assignee>
				) : (
					<>
						{day.assignments.map((assignment) => (
							<Assignee
								key={assignment.positionId}
								assignment={assignment}
								isInProgress={isInProgress}
								hasPositionName
							/>
						))}
						<DayDetails day={day} />
					</>
				)}
			</View>
			{isInProgress && <Badge label="Now" color="success" className="-ml-2 bg-background" />}
		</Container>
	);
});
