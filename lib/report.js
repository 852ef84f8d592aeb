import { formatDate, formatDateRange, formatFullDate, formatMonth } from './dates';
import { formatAmount } from './tallies';
import { joinParts } from './text';

/** Returns whether the points differ from the call count. */
export const hasWeightedCalls = ({ members, positions }) =>
	[...members, ...positions].some((row) => row.points !== row.callCount);

export const formatReportDetails = (row, report) =>
	joinParts(
		formatAmount(row.hourCount, 'hour'),
		row.weekendCount > 0 && formatAmount(row.weekendCount, 'weekend day'),
		row.holidayCount > 0 && formatAmount(row.holidayCount, 'holiday'),
		hasWeightedCalls(report) && formatAmount(row.points, 'point'),
	);

export function formatReportRange({ startDate, endDate }) {
	const [startYear, endYear] = [startDate, endDate].map((date) => formatDate(date, 'yyyy'));
	return startYear === endYear
		? `${formatDateRange(startDate, endDate)}, ${endYear}`
		: [startDate, endDate].map(formatFullDate).join(' – ');
}

export function formatDraftWarning({ draftMonths }) {
	const subject =
		draftMonths.length === 1
			? `${formatMonth(draftMonths[0])} is`
			: `${draftMonths.length} of these months are`;
	return `${subject} not final yet.`;
}
