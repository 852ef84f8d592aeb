import { formatCoverLabel } from './days';
import { formatSegmentEnd, formatSegmentStart } from './shifts';

/** Returns the user's wording of a turn from resolveOnCall. `member` is null if it is open. */
export function describeTurn({ assignment, segment, lastSegment }, currentGroup, now) {
	const { group, getMember, positionsById, activePositions } = currentGroup;
	const member = segment.memberId ? getMember(segment.memberId) : null;
	const hasOtherPosition = activePositions.some(({ id }) => id !== assignment.positionId);
	return {
		member,
		name: member?.displayName ?? 'Not assigned',
		positionName: hasOtherPosition ? positionsById[assignment.positionId]?.name : null,
		coverLabel: formatCoverLabel(assignment, segment, currentGroup),
		startLabel: formatSegmentStart(segment, group.timeZone, now),
		endLabel: formatSegmentEnd(lastSegment, group.timeZone, now),
	};
}
