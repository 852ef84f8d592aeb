// Each function reads a DayResponse or one of its assignments.
import { formatMemberConflicts } from './conflicts';
import { formatDate } from './dates';
import { formatShiftInterval } from './shifts';

/** Returns who works the call, in order; null for open hours. A proposed call has no segments. */
export const listCallMemberIds = ({ memberId, segments }) =>
	segments ? [...new Set(segments.map((segment) => segment.memberId))] : [memberId];

/** Returns whether nobody is on call for some part of the shift. */
export const isOpen = (assignment) => listCallMemberIds(assignment).includes(null);

export const hasConflict = (assignment) => assignment.conflicts?.length > 0;

export const hasCover = (assignment) => assignment.segments.some((segment) => segment.coverId);

const isStaffed = (assignment) => listCallMemberIds(assignment).some(Boolean);

export const hasNoAssignee = (days) => !days.some((day) => day.assignments.some(isStaffed));

/** Returns whether a MonthResponse is a draft with no call but the end of the previous month's block. */
export function isUnscheduledMonth({ month, status, days }) {
	const beginsInMonth = ({ blockStartDate }) => !blockStartDate || blockStartDate >= `${month}-01`;
	const assignments = days.flatMap((day) => day.assignments);
	return status === 'draft' && !assignments.filter(beginsInMonth).some(isStaffed);
}

/** Returns the id of the holder for whom the member of `segment` covers, or null. */
export const findCoveredMemberId = (assignment, segment) =>
	segment.coverId && assignment.memberId !== segment.memberId ? assignment.memberId : null;

/** Returns "Covering for Amara Okafor", or null if `segment` is nobody's cover. */
export function formatCoverLabel(assignment, segment, { getMember }) {
	const coveredId = findCoveredMemberId(assignment, segment);
	return coveredId && `Covering for ${getMember(coveredId).displayName}`;
}

function describeCall(date, assignment, currentGroup) {
	const { group, getMember } = currentGroup;
	const segments = assignment.segments ?? [assignment];
	return segments.flatMap((segment) => [
		segment.memberId ? getMember(segment.memberId).displayName : 'Open',
		formatCoverLabel(assignment, segment, currentGroup),
		segments.length > 1 && formatShiftInterval({ date, shift: segment }, group.timeZone),
		...formatMemberConflicts(assignment, segment.memberId, currentGroup),
	]);
}

/** Returns the screen reader's label of a day in the month grid. */
export function describeDay(day, currentGroup, { isCurrent }) {
	const { date, assignments, holidayLabels = [], outMemberIds = [] } = day;
	const callParts = assignments.flatMap((assignment) => {
		const [name, ...details] = describeCall(date, assignment, currentGroup);
		const positionName = currentGroup.positionsById[assignment.positionId]?.name;
		return [assignments.length > 1 ? `${positionName}: ${name}` : name, ...details];
	});
	return [
		formatDate(date, 'EEEE, MMMM d'),
		isCurrent && 'Now',
		day.marker?.label,
		...holidayLabels,
		...(callParts.length > 0 ? callParts : ['No call']),
		outMemberIds.length > 0 && `${outMemberIds.length} out`,
	]
		.filter(Boolean)
		.join(', ');
}
