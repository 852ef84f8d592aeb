// A member's call shares are `{ startDate, percent }`, ordered by date. Each lasts until the next
// begins. A null startDate comes first and means "from the start".
import { addDaysToDate, formatDate } from './dates';

export const FULL_SHARE_PERCENT = 100;

const getSortKey = (share) => share.startDate ?? '';

const formatFullDate = (date) => formatDate(date, 'MMM d, yyyy');

export const getPercentOn = (shares, date) =>
	shares.filter((share) => getSortKey(share) <= date).at(-1)?.percent ?? 0;

/** Returns `shares` with `newShare` in order, replacing one with the same start date. */
export function insertCallShare(shares, newShare) {
	return [
		...shares.filter((share) => getSortKey(share) < getSortKey(newShare)),
		newShare,
		...shares.filter((share) => getSortKey(share) > getSortKey(newShare)),
	];
}

/** Returns `shares` with no call from `startDate` to `endDate`, and every other day unchanged. */
export function insertLeave(shares, { startDate, endDate }) {
	const returnDate = addDaysToDate(endDate, 1);
	return [
		...shares.filter((share) => getSortKey(share) < startDate),
		{ startDate, percent: 0 },
		{ startDate: returnDate, percent: getPercentOn(shares, returnDate) },
		...shares.filter((share) => getSortKey(share) > returnDate),
	];
}

export function formatSharePercent(percent) {
	if (percent === 0) {
		return 'No call';
	}
	return percent === FULL_SHARE_PERCENT ? 'Full call' : `${percent}% call`;
}

/** Returns the dates on which `shares[index]` is in force. */
export function formatSharePeriod(shares, index) {
	const { startDate } = shares[index];
	const nextShare = shares[index + 1];
	if (!nextShare) {
		return startDate ? `From ${formatFullDate(startDate)}` : 'All dates';
	}
	const end = formatFullDate(addDaysToDate(nextShare.startDate, -1));
	return startDate ? `${formatFullDate(startDate)} – ${end}` : `Through ${end}`;
}

/** Returns the member's share for a list row, or null for full call. */
export function formatCurrentShare({ callSharePercent, callShares }, today) {
	if (callSharePercent === FULL_SHARE_PERCENT) {
		return null;
	}
	const nextShare = callShares.find((share) => getSortKey(share) > today && share.percent > 0);
	if (callSharePercent > 0 || !nextShare) {
		return formatSharePercent(callSharePercent);
	}
	const { startDate } = nextShare;
	const isThisYear = formatDate(startDate, 'yyyy') === formatDate(today, 'yyyy');
	return `Call from ${isThisYear ? formatDate(startDate, 'MMM d') : formatFullDate(startDate)}`;
}
