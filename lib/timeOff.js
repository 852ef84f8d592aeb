import { formatDate, formatDateRange, formatMonth, getMonthOfDate } from './dates';
import { formatCount, formatList } from './text';

const MAX_LISTED_DATE_COUNT = 3;

/** Returns "Mar 10 – 14", followed by the year unless the entry ends in `currentYear`. */
export function formatTimeOffDates({ startDate, endDate }, currentYear) {
	const dates = formatDateRange(startDate, endDate);
	const endYear = Number(formatDate(endDate, 'yyyy'));
	return endYear === currentYear ? dates : `${dates}, ${endYear}`;
}

/** Returns "Still on call Mar 10 and Mar 14" or "Still on call Mar 1, Mar 4, Mar 9 and 2 more days". */
export function formatAssignedDates(dates) {
	const parts = dates.slice(0, MAX_LISTED_DATE_COUNT).map((date) => formatDate(date, 'MMM d'));
	if (dates.length > MAX_LISTED_DATE_COUNT) {
		parts.push(formatCount(dates.length - MAX_LISTED_DATE_COUNT, 'more day'));
	}
	return `Still on call ${formatList(parts)}`;
}

/**
 * Returns the CardList sections of a TimeOffListResponse: pending requests, one for each month, and
 * weekday exclusions. A `memberId` other than null limits them to that member.
 */
export function buildTimeOffSections({ entries, weekdayExclusions }, memberId) {
	const isInScope = (item) => memberId === null || item.memberId === memberId;
	const isPending = (item) => isInScope(item) && item.status === 'pending';
	const isDecided = (item) => isInScope(item) && item.status !== 'pending';
	const decidedEntries = entries.filter(isDecided);
	const months = new Set(decidedEntries.map((entry) => getMonthOfDate(entry.startDate)));
	return [
		{
			key: 'pending',
			title: 'Waiting for approval',
			data: [...entries, ...weekdayExclusions].filter(isPending),
		},
		...Array.from(months, (month) => ({
			key: month,
			title: formatMonth(month),
			data: decidedEntries.filter((entry) => getMonthOfDate(entry.startDate) === month),
		})),
		{ key: 'weekdays', title: 'Never on call', data: weekdayExclusions.filter(isDecided) },
	];
}
