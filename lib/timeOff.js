import {
	countDaysBetween,
	formatDate,
	formatDateRange,
	formatFullDate,
	formatMonth,
} from './dates';
import { formatDays } from './dayTypes';
import { groupIntoSections } from './sections';
import { formatCount, formatList } from './text';

const MAX_LISTED_DATE_COUNT = 3;

/** The names of the weeks of a month, which the API numbers from 1. */
export const WEEK_ORDINALS = ['1st', '2nd', '3rd', '4th', '5th'];

export const isAbsenceType = (type) => ['vacation', 'out', 'cme'].includes(type);

export const isWishType = (type) => ['prefer_on', 'prefer_off'].includes(type);

export const isRepeating = ({ days, weeksOfMonth }) => days.length + weeksOfMonth.length > 0;

/** Returns "Mar 10 – 14", followed by the year unless the range ends in `currentYear`. */
export function formatTimeOffDates({ startDate, endDate }, currentYear) {
	const dates = formatDateRange(startDate, endDate);
	const endYear = Number(formatDate(endDate, 'yyyy'));
	return endYear === currentYear ? dates : `${dates}, ${endYear}`;
}

/** Returns "Every Tue and Thu", "2nd and 4th Wed" or "1st week of the month". */
export function formatRepetition({ days, weeksOfMonth }) {
	const weeks = formatList([...weeksOfMonth].sort().map((week) => WEEK_ORDINALS[week - 1]));
	if (days.length === 0) {
		return `${weeks} week of the month`;
	}
	return `${weeks || 'Every'} ${formatDays(days)}`;
}

export const formatPeriod = (entry, currentYear) =>
	isRepeating(entry) ? formatRepetition(entry) : formatTimeOffDates(entry, currentYear);

/** Returns "5 days", or for a repeating entry "From Mar 1, 2027" or "Mar 1 – Jun 30, 2027". */
export function formatDuration(entry) {
	if (!isRepeating(entry)) {
		return formatCount(countDaysBetween(entry.startDate, entry.endDate) + 1, 'day');
	}
	const [start, end] = [entry.startDate, entry.endDate].map((date) => date && formatFullDate(date));
	return end ? `${start} – ${end}` : `From ${start}`;
}

/** Returns "Primary only", or '' for an entry that applies to every position. */
export function formatPositions(positionIds, positionsById) {
	const names = positionIds.map((id) => positionsById[id]?.name).filter(Boolean);
	return names.length > 0 ? `${formatList(names)} only` : '';
}

/** Returns "Mar 10 and Mar 14" or "Mar 1, Mar 4, Mar 9 and 2 more days". */
export function formatDateList(dates) {
	const parts = dates.slice(0, MAX_LISTED_DATE_COUNT).map((date) => formatDate(date, 'MMM d'));
	if (dates.length > MAX_LISTED_DATE_COUNT) {
		parts.push(formatCount(dates.length - MAX_LISTED_DATE_COUNT, 'more day'));
	}
	return formatList(parts);
}

export const formatAssignedDates = (dates) => `Still on call ${formatDateList(dates)}`;

/** Returns the fields that a decision must still find unchanged. */
export function pickDecidedFields(entry) {
	const { id, type, startDate, endDate, days, weeksOfMonth, positionIds } = entry;
	return { id, type, startDate, endDate, days, weeksOfMonth, positionIds };
}

function getSectionTitle(entry) {
	if (entry.status === 'pending') {
		return 'Waiting for approval';
	}
	return isRepeating(entry) ? 'Repeating' : formatMonth(entry.startDate);
}

export const buildTimeOffSections = (entries) => groupIntoSections(entries, getSectionTitle);
