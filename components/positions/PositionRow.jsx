import { ListRow } from '@/components/ui/list-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatDate } from '@/lib/dates';
import { formatCount, joinParts } from '@/lib/text';

const DATE_PATTERN = 'MMM d, yyyy';

function describePosition({ eligibleMemberIds, isPublic, startDate, endDate }, activeMembers) {
	if (endDate) {
		return `Last day ${formatDate(endDate, DATE_PATTERN)}`;
	}
	const eligibleCount = activeMembers.filter(({ id }) => eligibleMemberIds.includes(id)).length;
	return joinParts(
		eligibleCount === activeMembers.length ? 'All members' : formatCount(eligibleCount, 'member'),
		isPublic ? 'Public' : 'Not public',
		startDate && `From ${formatDate(startDate, DATE_PATTERN)}`,
	);
}

export default function PositionRow({ position, ...rowProps }) {
	const { activeMembers } = useCurrentGroup();
	return (
		<ListRow
			title={position.name}
			subtitle={describePosition(position, activeMembers)}
			{...rowProps}
		/>
	);
}
