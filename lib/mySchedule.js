// Each function reads MyCallResponse items.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatDate, formatMonth, getMonthOfDate, getPhoneDate } from './dates';
import { joinParts } from './text';

export const getSiteLabel = (call) => call.site || call.groupName;

/** Counts days on the phone's calendar, which is the one that the user lives by. */
export function formatTimeUntilCall(call, now) {
	const dayCount = differenceInCalendarDays(Date.parse(call.shift.startsAt), now);
	return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

function buildSection(month, data) {
	const isDraft = data.every((call) => call.isDraft);
	const isCurrentYear = getPhoneDate().startsWith(month.slice(0, 4));
	const monthName = isCurrentYear ? formatDate(month, 'MMMM') : formatMonth(month);
	const title = joinParts(monthName, isDraft ? 'draft' : `${data.length} to go`);
	return { key: month, title, data, isDraft };
}

/** Returns the sections of a CardList. A section `isDraft` if all of its calls are. */
export function groupCallsByMonth(calls) {
	const months = [...new Set(calls.map((call) => getMonthOfDate(call.date)))].sort();
	return months.map((month) =>
		buildSection(
			month,
			calls.filter((call) => getMonthOfDate(call.date) === month),
		),
	);
}
