import { addDaysToDate, formatDate } from '../dates';
import { listBlockDays } from './group';
import { upgradeShift } from './shift';

// A removed member's calls that had not ended are open, which format 1 marked with this conflict.
const isOpenedByRemoval = ({ kind }) => kind === 'member_removed';

function findBlockStartDate(date, weekendBlock) {
	const dayIndex = listBlockDays(weekendBlock).indexOf(formatDate(date, 'EEE').toLowerCase());
	return dayIndex < 0 ? null : addDaysToDate(date, -dayIndex);
}

function upgradeDay(day, group) {
	const shift = upgradeShift(day);
	const { dateStartsAt, ...interval } = shift;

	function upgradeAssignment(assignment) {
		const isOpen = assignment.conflicts.some(isOpenedByRemoval);
		const { memberId, conflicts } = isOpen ? { memberId: null, conflicts: [] } : assignment;
		return {
			...assignment,
			memberId,
			conflicts: conflicts.map((conflict) => ({ ...conflict, memberId })),
			shift,
			segments: [{ ...interval, startDate: day.date, memberId, coverId: null }],
			blockStartDate: findBlockStartDate(day.date, group.weekendBlock),
		};
	}

	return { ...day, shift, assignments: day.assignments.map(upgradeAssignment) };
}

export function upgradeMonth(month, group) {
	return { ...month, days: month.days.map((day) => upgradeDay(day, group)) };
}
