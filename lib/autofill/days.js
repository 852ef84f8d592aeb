// Reads the ProposalDays of an AutofillProposal.
import { addDaysToDate, formatDateRange } from '../dates';

/** Returns the days of every position of a MonthProposal, each with its `positionId`. */
export const listMonthDays = (month) =>
	month.positions.flatMap(({ positionId, days }) => days.map((day) => ({ ...day, positionId })));

/** Returns whether Apply writes the day. */
export const isWritten = (day) => day.origin === 'proposed' || day.origin === 'pinned';

/** Returns whether auto-fill found no member for the day. */
export const isUnfilled = (day) => day.origin === 'proposed' && !day.memberId;

/** Returns whether every hour has a member. A kept day can have a cover instead of a holder. */
export const isCovered = (day) =>
	(Boolean(day.memberId) || day.origin === 'kept') && !day.isPartlyOpen;

export const isOverwritten = (day) =>
	isWritten(day) && Boolean(day.previousMemberId) && day.previousMemberId !== day.memberId;

/** Returns one label for each run of consecutive `dates`, such as ["Nov 1 – 7", "Nov 12"]. */
export function formatDateRuns(dates) {
	const sortedDates = [...new Set(dates)].sort();
	const startDates = sortedDates.filter((date) => !sortedDates.includes(addDaysToDate(date, -1)));
	const endDates = sortedDates.filter((date) => !sortedDates.includes(addDaysToDate(date, 1)));
	return startDates.map((startDate, index) => formatDateRange(startDate, endDates[index]));
}
