import { addDaysToDate, addMonthsToMonth, getMonthOfDate } from '../../lib/dates';

/** The time zone of the test groups. */
export const TIME_ZONE = 'America/Chicago';

// Read once, so that the dates of a test that runs across midnight agree.
const TODAY = new Date().toLocaleDateString('en-CA', { timeZone: TIME_ZONE });

export const CURRENT_YEAR = Number(TODAY.slice(0, 4));
export const NEXT_YEAR = CURRENT_YEAR + 1;

export const getDateFromToday = (dayCount) => addDaysToDate(TODAY, dayCount);

export const getRelativeMonth = (monthCount) => addMonthsToMonth(getMonthOfDate(TODAY), monthCount);
