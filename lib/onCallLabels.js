import { formatDate } from './dates';
import { formatCoverLabel } from './days';
import { formatSegmentEnd, formatSegmentStart } from './shifts';

/** Returns the member's own number, or else the position's call-in line, or null. */
function selectPhone(member, position) {
	if (member?.phoneUri) {
		return { label: member.displayName, number: member.phoneNumber, uri: member.phoneUri };
	}
	return position?.callInUri
		? { label: 'the call-in line', number: position.callInLine, uri: position.callInUri }
		: null;
}

/** Returns the user's wording of a turn from resolveOnCall. `member` is null if it is open. */
export function describeTurn(turn, currentGroup, now) {
	const { assignment, segment, lastSegment, lastDate, reachesLastDay } = turn;
	const { group, getMember, positionsById, activePositions } = currentGroup;
	const member = segment.memberId ? getMember(segment.memberId) : null;
	const position = positionsById[assignment.positionId];
	const hasOtherPosition = activePositions.some(({ id }) => id !== assignment.positionId);
	const endLabel = formatSegmentEnd(lastSegment, group.timeZone, now);
	return {
		member,
		name: member?.displayName ?? 'Not assigned',
		positionName: hasOtherPosition ? position?.name : null,
		phone: selectPhone(member, position),
		coverLabel: formatCoverLabel(assignment, segment, currentGroup),
		startLabel: formatSegmentStart(segment, group.timeZone, now),
		endLabel,
		periodLabel:
			!member && reachesLastDay
				? `Nobody scheduled through ${formatDate(lastDate, 'MMMM')}`
				: `Until ${endLabel}`,
	};
}
