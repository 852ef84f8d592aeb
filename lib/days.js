// Each function reads a DayResponse or one of its assignments.
import { formatAssignedConflicts } from './conflicts';
import { formatDate } from './dates';

const MAX_CHIP_COUNT = 2;

export const isOpen = (assignment) => !assignment.memberId;

export const hasConflict = (assignment) => assignment.conflicts?.length > 0;

export const hasNoAssignee = (days) => days.every((day) => day.assignments.every(isOpen));

/** Splits a day's assignments into those with a chip, which include the viewer's, and the rest. */
export function splitChipAssignments(assignments, viewerId) {
	const ownIndex = assignments.findIndex(({ memberId }) => memberId === viewerId);
	const visible =
		ownIndex < MAX_CHIP_COUNT
			? assignments.slice(0, MAX_CHIP_COUNT)
			: [...assignments.slice(0, MAX_CHIP_COUNT - 1), assignments[ownIndex]];
	return { visible, hidden: assignments.filter((assignment) => !visible.includes(assignment)) };
}

/** Returns who can be called for a shift in progress: nobody if its assignee has been removed. */
export function findOnCallMember({ memberId, conflicts }, getMember) {
	const isRemoved = conflicts.some(({ kind }) => kind === 'member_removed');
	return !memberId || isRemoved || getMember(memberId).isRemoved ? null : getMember(memberId);
}

/** Returns the screen reader's label of a day in the month grid. */
export function describeDay(day, { getMember, positionsById }, { isToday }) {
	const { date, assignments, holidayLabels = [], outMemberIds = [] } = day;
	const assignmentParts = assignments.flatMap(({ positionId, memberId, conflicts = [] }) => {
		const name = memberId ? getMember(memberId).displayName : 'Open';
		return [
			assignments.length > 1 ? `${positionsById[positionId]?.name}: ${name}` : name,
			...formatAssignedConflicts(conflicts, positionsById),
		];
	});
	return [
		formatDate(date, 'EEEE, MMMM d'),
		isToday && 'Today',
		day.marker?.label,
		...holidayLabels,
		...assignmentParts,
		outMemberIds.length > 0 && `${outMemberIds.length} out`,
	]
		.filter(Boolean)
		.join(', ');
}
