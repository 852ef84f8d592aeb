import { formatDate, formatMonth, getMonthOfDate } from './dates';
import { formatCount } from './text';

export const buildRoundHref = (round) => `/more/requests?roundId=${round.id}`;

/** Returns "March 2027", "Mar – May 2027" or "Nov 2027 – Jan 2028". */
export function formatRoundMonths({ startDate, endDate }) {
	if (getMonthOfDate(startDate) === getMonthOfDate(endDate)) {
		return formatMonth(startDate);
	}
	const isSameYear = formatDate(startDate, 'yyyy') === formatDate(endDate, 'yyyy');
	return `${formatDate(startDate, isSameYear ? 'MMM' : 'MMM yyyy')} – ${formatDate(endDate, 'MMM yyyy')}`;
}

export const formatDeadline = ({ deadline, isOverdue }) =>
	`${isOverdue ? 'Was due' : 'Due'} ${formatDate(deadline)}`;

export const formatAnswerCount = (answers) =>
	`${answers.filter(({ status }) => status === 'answered').length} of ${answers.length} answered`;

/** Returns the `notesByDate` of a DateGrid. */
export function buildDayNotes(days) {
	const buildNote = ({ outCount, hasViewerEntry }) => ({
		caption: outCount > 0 ? `${outCount} out` : '',
		description: [
			outCount > 0 && `${formatCount(outCount, 'colleague')} out`,
			hasViewerEntry && 'you have a request',
		]
			.filter(Boolean)
			.join(', '),
		isHighlighted: hasViewerEntry,
	});
	return Object.fromEntries(days.map((day) => [day.date, buildNote(day)]));
}
