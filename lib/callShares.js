// A member's call shares are `{ startDate, percent }`, ordered by date. Each lasts until the next
// begins. A null startDate comes first and means "from the start".
import { addDaysToDate, formatDate, formatFullDate } from './dates';

export const FULL_SHARE_PERCENT = 100;

const getSortKey = (share) => share.startDate ?? '';

export const getPercentOn = (shares, date) =>
	shares.filter((share) => getSortKey(share) <= date).at(-1)?.percent ?? 0;

/** Returns the shares or leaves of `entries` that start on another date than each of `omitted`. */
export const omitByStartDate = (entries, ...omitted) =>
	entries.filter(({ startDate }) => omitted.every((entry) => entry?.startDate !== startDate));

export const formatLeavePeriod = ({ startDate, endDate }) =>
	`${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;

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
