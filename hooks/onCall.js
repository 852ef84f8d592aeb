import { addDaysToDate, addMonthsToMonth, getMonthOfDate, getPhoneDate } from '@/lib/dates';
import { isShiftInProgress } from '@/lib/shifts';

import { useCurrentMinute } from './clock';
import { useMonths } from './schedules';

// In any two time zones, the date of the shift in progress is at most this far behind the phone's.
const MAX_SHIFT_DATE_LAG_DAYS = 3;

/**
 * Returns `currentDay`, the day whose shift is in progress, if it has loaded, and the `query` of the
 * months around it. They include the next month, so that a hand-off into it works offline.
 */
export function useCurrentShift() {
	const now = useCurrentMinute();
	const phoneDate = getPhoneDate();
	const query = useMonths([
		getMonthOfDate(addDaysToDate(phoneDate, -MAX_SHIFT_DATE_LAG_DAYS)),
		getMonthOfDate(phoneDate),
		addMonthsToMonth(getMonthOfDate(phoneDate), 1),
	]);
	const days = query.loadedMonths.flatMap((month) => month.days);
	return { query, now, days, currentDay: days.find((day) => isShiftInProgress(day.shift, now)) };
}

/** Returns the date in the group's time zone, or the phone's date until the month has loaded. */
export function useToday() {
	const { now, days, currentDay } = useCurrentShift();
	if (!currentDay) {
		return getPhoneDate();
	}
	return days.findLast((day) => Date.parse(day.shift.dateStartsAt) <= now).date;
}
