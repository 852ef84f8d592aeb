// A date is a YYYY-MM-DD string, a month is YYYY-MM and a time of day is HH:mm.
// None has a time zone, so the phone's zone never changes them.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Indexed as the API indexes weekdays: Monday is 0. */
export const WEEKDAY_NAMES = [
	'Monday',
	'Tuesday',
	'Wednesday',
	'Thursday',
	'Friday',
	'Saturday',
	'Sunday',
];

/** Formats a date, a month or an ISO instant with a date-fns pattern; an instant in the phone's zone. */
export const formatDate = (date, pattern = 'EEE, MMM d') => format(parseISO(date), pattern);

export const formatFullDate = (date) => formatDate(date, 'MMM d, yyyy');

export const formatMonth = (month) => formatDate(month, 'MMMM yyyy');

export const formatTimeOfDay = (time) => formatDate(`2000-01-01T${time}`, 'h:mm a');

export const getMonthOfDate = (date) => date.slice(0, 7);

export const getPhoneDate = () => format(new Date(), 'yyyy-MM-dd');

export const addDaysToDate = (date, dayCount) =>
	format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');

export const addMonthsToMonth = (month, monthCount) =>
	format(addMonths(parseISO(month), monthCount), 'yyyy-MM');

export const countDaysBetween = (startDate, endDate) =>
	differenceInCalendarDays(parseISO(endDate), parseISO(startDate));

/** Returns "Nov 24", "Nov 24 – 28" or "Nov 29 – Dec 3". */
export function formatDateRange(startDate, endDate) {
	const start = formatDate(startDate, 'MMM d');
	if (startDate === endDate) {
		return start;
	}
	const isSameMonth = getMonthOfDate(startDate) === getMonthOfDate(endDate);
	return `${start} – ${formatDate(endDate, isSameMonth ? 'd' : 'MMM d')}`;
}
