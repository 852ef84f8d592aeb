import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { InlineWarning } from '@/components/ui/callout';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatMemberConflicts } from '@/lib/conflicts';
import { formatCoverLabel } from '@/lib/days';
import { formatShiftInterval, isShiftInProgress } from '@/lib/shifts';
import { preventDateBreaks } from '@/lib/text';

import AssigneeAvatar from './AssigneeAvatar';

/** Who works `segment` of the `assignment` on `date`, when and for whom. `children` follow that. */
export default function SegmentRow({ date, assignment, segment, now, hasPositionName, children }) {
	const currentGroup = useCurrentGroup();
	const { group, viewer, getMember, positionsById } = currentGroup;
	const member = segment.memberId && getMember(segment.memberId);
	const coverLabel = formatCoverLabel(assignment, segment, currentGroup);
	return (
		<View className="flex-row items-center gap-3">
			<AssigneeAvatar member={member} size={36} />
			<View className="flex-1">
				<View className="flex-row flex-wrap items-center gap-x-2">
					<Text variant="label" className={['shrink', !member && 'text-destructive']}>
						{member?.displayName ?? 'Open'}
						{segment.memberId === viewer.id && ' (you)'}
					</Text>
					{isShiftInProgress(segment, now) && (
						<Badge label="Now" color="success" className="bg-background py-0.5" />
					)}
				</View>
				{hasPositionName && (
					<Text className="text-sm">{positionsById[assignment.positionId]?.name}</Text>
				)}
				<Text variant="caption">
					{preventDateBreaks(formatShiftInterval({ date, shift: segment }, group.timeZone))}
				</Text>
				{coverLabel && <Text variant="caption">{coverLabel}</Text>}
				{children}
				{formatMemberConflicts(assignment, segment.memberId, currentGroup).map((message) => (
					<InlineWarning key={message} message={message} />
				))}
			</View>
		</View>
	);
}
