import { addDaysToDate } from '../dates';

/** In format 1, every shift ends on the day after its date. */
export const upgradeShift = ({ date, shift }) => ({ ...shift, endDate: addDaysToDate(date, 1) });
