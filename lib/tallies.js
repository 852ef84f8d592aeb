import { formatDate } from './dates';
import { formatCount } from './text';

/** Rounds an amount that a cover can make fractional to 2 decimals. */
export const roundAmount = (amount) => Number(amount.toFixed(2));

export const formatAmount = (amount, unit) => formatCount(roundAmount(amount), unit);

/** Returns what fair shares are measured in: `point` if any call is not worth 1, or else `call`. */
export const selectUnit = (rows) =>
	rows.some(({ points, callCount }) => points !== callCount) ? 'point' : 'call';

/** A tally year is named after the calendar year in which it starts. */
export function computeTallyYear(date, startMonth) {
	const [year, month] = date.split('-').map(Number);
	return month >= startMonth ? year : year - 1;
}

/** Returns "2027", or "Jul 2027 – Jun 2028" for a year that does not start in January. */
export const formatTallyYear = ({ year, startDate, endDate }) =>
	startDate.endsWith('-01-01')
		? String(year)
		: [startDate, endDate].map((date) => formatDate(date, 'MMM yyyy')).join(' – ');

/** Returns "+2.3", "−0.7" or "0.0". */
export function formatExcess(excess) {
	const magnitude = Math.abs(excess).toFixed(1);
	if (Number(magnitude) === 0) {
		return magnitude;
	}
	return `${excess > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns the `rowCount` rows that are furthest from their fair share, in their original order. */
export function selectLargestDeviations(rows, rowCount) {
	const selectedRows = [...rows]
		.sort((first, second) => Math.abs(second.excess) - Math.abs(first.excess))
		.slice(0, rowCount);
	return rows.filter((row) => selectedRows.includes(row));
}
