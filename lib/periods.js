// The pages of the calendar. Each view numbers its months or weeks, so that one pager serves both.
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import {
	addDaysToDate,
	addMonthsToMonth,
	countDaysBetween,
	formatDate,
	formatDateRange,
	formatMonth,
	getMonthOfDate,
} from './dates';

// The first Sunday and the last Saturday of the dates that the API accepts.
const MIN_DATE = '2000-01-02';
const MAX_DATE = '2099-12-26';
const WEEK_LENGTH = 7;

export const countWeeksInMonth = (month) => getWeeksInMonth(parseISO(month));

export const isSupportedDate = (text) => /^20\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

function getWeekIndex(date) {
	const clampedDate = [MIN_DATE, date, MAX_DATE].sort()[1];
	return Math.floor(countDaysBetween(MIN_DATE, clampedDate) / WEEK_LENGTH);
}

export const getMonthByIndex = (index) => addMonthsToMonth(getMonthOfDate(MIN_DATE), index);

export const listWeekDates = (index) =>
	Array.from({ length: WEEK_LENGTH }, (_, offset) =>
		addDaysToDate(MIN_DATE, index * WEEK_LENGTH + offset),
	);

function formatWeek(index, today) {
	const dates = listWeekDates(index);
	const year = dates.at(-1).slice(0, 4);
	const range = formatDateRange(dates[0], dates.at(-1));
	return today.startsWith(year) ? range : `${range}, ${year}`;
}

export const PERIODS = {
	month: {
		getIndex: (date) => differenceInCalendarMonths(parseISO(date), parseISO(MIN_DATE)),
		getFirstDate: (index) => `${getMonthByIndex(index)}-01`,
		listMonths: (index) => [getMonthByIndex(index)],
		formatTitle: (index) => formatMonth(getMonthByIndex(index)),
		formatShortTitle: (index) => formatDate(getMonthByIndex(index), 'MMM yyyy'),
	},
	week: {
		getIndex: getWeekIndex,
		getFirstDate: (index) => listWeekDates(index)[0],
		listMonths: (index) => listWeekDates(index).map(getMonthOfDate),
		formatTitle: formatWeek,
		formatShortTitle: formatWeek,
	},
};

export const getMaxIndex = (period) => period.getIndex(MAX_DATE);
