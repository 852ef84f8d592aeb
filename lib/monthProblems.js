// The user's wording of open days, and of "Mark complete".
import { describeCallConflicts } from './conflicts';
import { addDaysToDate, formatDate, formatDateRange } from './dates';
import { isOpen } from './days';
import { listPositionIds } from './monthChips';
import { formatCount, formatList } from './text';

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
	const hasSeveralPositions = listPositionIds(days).length > 1;
	return group.positions.flatMap(({ id, name }) => {
		const openDates = days
			.filter((day) => day.assignments.some((item) => item.positionId === id && isOpen(item)))
			.map((day) => day.date);
		const prefix = hasSeveralPositions ? `${name}: ` : '';
		return openDates.length > 0 ? [prefix + formatDateRuns(openDates)] : [];
	});
}

/** Returns one line for each member who has a conflict in a call. */
export const describeConflicts = (days, currentGroup) =>
	days.flatMap(({ date, assignments }) =>
		assignments.flatMap((assignment) => describeCallConflicts(date, assignment, currentGroup)),
	);

export const formatMonthNames = (months) =>
	formatList(months.map((month) => formatDate(month, 'MMMM')));

/** Returns "April and May are final". */
export const formatFinalMonths = (months) =>
	`${formatMonthNames(months)} ${months.length > 1 ? 'are' : 'is'} final`;

/** Returns the Calendar's banner for an OpenDaysResponse, or null if no action is needed. */
export function formatOpenDaysAlert({ dayCount, firstCalls, unfilledMonth }) {
	if (dayCount > 0) {
		const date = formatDate(firstCalls[0].date);
		return `${formatCount(dayCount, 'open day')}${dayCount > 1 ? ', the first' : ''} on ${date}`;
	}
	return unfilledMonth && `${formatDate(unfilledMonth, 'MMMM')} has no calls yet`;
}
