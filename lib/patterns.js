// A pattern is a position's `{ shifts, skipsHolidays, blocks }`, in the form of the API.
import { formatTimeOfDay } from './dates';
import { HOLIDAY, WEEKDAYS, formatDays, getDayName, listWeekFrom, sortDays } from './dayTypes';
import { formatCount, joinParts } from './text';

export const DEFAULT_POINTS = 1;

export const isWholeWeek = (days) => WEEKDAYS.every((day) => days.includes(day));

/** Returns `shifts`, or the 24-hour shift that an empty list stands for. */
export const resolveShifts = (shifts, shiftStart) =>
	shifts.length > 0 ? shifts : [{ days: WEEKDAYS, startTime: shiftStart, endTime: shiftStart }];

/** The inverse of `resolveShifts`, so that such a position follows the group's hand-off. */
export function simplifyShifts(shifts, shiftStart) {
	const isDefault = ({ startTime, endTime }) => startTime === shiftStart && endTime === shiftStart;
	return isWholeWeek(shifts.flatMap(({ days }) => days)) && shifts.every(isDefault) ? [] : shifts;
}

/** Returns whether the group's shift start sets the hours of any of `patterns`. */
export const usesShiftStart = (patterns) => patterns.some(({ shifts }) => shifts.length === 0);

/** Returns the days of a new block: those with a shift and no block, unless that is the whole week. */
export function listDefaultBlockDays({ shifts, blocks }) {
	const hasDay = (rules, day) => rules.some(({ days }) => days.includes(day));
	const shiftDays = WEEKDAYS.filter((day) => hasDay(shifts, day));
	return isWholeWeek(shiftDays) ? [] : shiftDays.filter((day) => !hasDay(blocks, day));
}

/** Stores a shift or a block at `index`. It takes its days from the other `rules`. */
export function storeRule(rules, index, newRule) {
	const updatedRules = rules.map((rule) => ({
		...rule,
		days: rule.days.filter((day) => !newRule.days.includes(day)),
	}));
	updatedRules[index] = newRule;
	return updatedRules.filter(({ days }) => days.length > 0);
}

/** A block starts after its longest break, or on `firstDay` if it has all seven days. */
export function orderBlockDays(days, firstDay) {
	const listFrom = (startDay) => listWeekFrom(startDay).filter((day) => days.includes(day));
	const countSpannedDays = (startDay) => listWeekFrom(startDay).indexOf(listFrom(startDay).at(-1));
	const [startDay] = sortDays(days).sort(
		(first, second) => countSpannedDays(first) - countSpannedDays(second),
	);
	return listFrom(isWholeWeek(days) ? firstDay : startDay);
}

export function formatShiftDays(days) {
	if (isWholeWeek(days)) {
		return 'Every day';
	}
	return days.length === 1 ? getDayName(days[0]) : formatDays(days);
}

export function formatShiftHours({ startTime, endTime }) {
	const start = formatTimeOfDay(startTime);
	return startTime === endTime
		? `24 hours from ${start}`
		: `${start} to ${formatTimeOfDay(endTime)}`;
}

export const formatBlock = ({ days, weekCount }) =>
	`${formatDays(days)} together${weekCount > 1 ? `, for ${weekCount} weeks` : ''}`;

export const formatShifts = (shifts, shiftStart) =>
	resolveShifts(shifts, shiftStart)
		.map((shift) => `${formatShiftDays(shift.days)}, ${formatShiftHours(shift)}`)
		.join('; ');

export const formatPattern = ({ shifts, blocks }, shiftStart) =>
	joinParts(formatShifts(shifts, shiftStart), ...blocks.map(formatBlock));

/** Returns "1 point a call" or "1 to 2.5 points". */
export function formatPointRange(points) {
	const values = WEEKDAYS.map((day) => points[day] ?? DEFAULT_POINTS);
	values.push(points[HOLIDAY] ?? values[0]);
	const [min, max] = [Math.min(...values), Math.max(...values)];
	return min === max ? `${formatCount(min, 'point')} a call` : `${min} to ${max} points`;
}
