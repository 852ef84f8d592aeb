import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatFullDate } from '@/lib/dates';
import { formatPattern } from '@/lib/patterns';
import { formatCount, joinParts } from '@/lib/text';

function describePosition({ eligibleMemberIds, isPublic, startDate, endDate }, activeMembers) {
	if (endDate) {
		return `Last day ${formatFullDate(endDate)}`;
	}
	const eligibleCount = activeMembers.filter(({ id }) => eligibleMemberIds.includes(id)).length;
	return joinParts(
		eligibleCount === activeMembers.length ? 'All members' : formatCount(eligibleCount, 'member'),
		isPublic ? 'Public' : 'Not public',
		startDate && `From ${formatFullDate(startDate)}`,
	);
}

export default function PositionRow({ position, ...rowProps }) {
	const { group, activeMembers } = useCurrentGroup();
	return (
		<ListRow
			title={position.name}
			subtitle={formatPattern(position, group.shiftStart)}
			{...rowProps}
		>
			<Text variant="caption">{describePosition(position, activeMembers)}</Text>
		</ListRow>
	);
}
