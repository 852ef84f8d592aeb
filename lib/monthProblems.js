// The lines that "Mark complete" lists before it locks a month.
import { formatAssignedConflicts } from './conflicts';
import { addDaysToDate, formatDate, formatDateRange } from './dates';
import { hasConflict, isOpen } from './days';

/** Returns "Nov 3, Nov 8 – 12" for sorted `dates`. */
function formatDateRuns(dates) {
	const runs = [];
	for (const date of dates) {
		if (runs.at(-1)?.endDate === addDaysToDate(date, -1)) {
			runs.at(-1).endDate = date;
		} else {
			runs.push({ startDate: date, endDate: date });
		}
	}
	return runs.map(({ startDate, endDate }) => formatDateRange(startDate, endDate)).join(', ');
}

/** Returns one line for each position that has open days. */
export function describeOpenDays(days, { group }) {
	const hasSeveralPositions = days.some((day) => day.assignments.length > 1);
	return group.positions.flatMap(({ id, name }) => {
		const openDates = days
			.filter((day) => day.assignments.some((item) => item.positionId === id && isOpen(item)))
			.map((day) => day.date);
		const prefix = hasSeveralPositions ? `${name}: ` : '';
		return openDates.length > 0 ? [prefix + formatDateRuns(openDates)] : [];
	});
}

/** Returns one line for each assignment that has conflicts. */
export function describeConflicts(days, { getMember, positionsById }) {
	return days.flatMap(({ date, assignments }) =>
		assignments.filter(hasConflict).map(({ memberId, conflicts }) => {
			const reasons = formatAssignedConflicts(conflicts, positionsById).join('; ');
			return `${formatDate(date, 'MMM d')}, ${getMember(memberId).displayName}: ${reasons}`;
		}),
	);
}
