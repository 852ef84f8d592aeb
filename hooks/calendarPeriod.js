import { useSelector } from '@legendapp/state/react';
import { router, useLocalSearchParams } from 'expo-router';

import { getMonthOfDate } from '@/lib/dates';
import { PERIODS, getMaxIndex, isSupportedDate } from '@/lib/periods';
import { choices$ } from '@/state/choices';

import { useCurrentCallDate } from './onCall';

/** Shows the month or week of `date`. Without a date, the calendar follows the running call. */
export function showCalendarDate(date) {
	router.setParams({ date, month: date && getMonthOfDate(date) });
}

export const selectCalendarView = (view) => choices$.calendarView.set(view);

export function showCalendarWeek(date) {
	showCalendarDate(date);
	selectCalendarView('week');
}

/** A link sets only `month`, so a `date` from another month is left over from before it. */
function resolveFocusedDate({ month, date }, currentDate) {
	const dates = [date, currentDate, `${month}-01`].filter(isSupportedDate);
	return dates.find((item) => getMonthOfDate(item) === month) ?? currentDate;
}

/** Returns the month or week that the route's `month` and `date` parameters select. */
export function useCalendarPeriod() {
	const view = useSelector(choices$.calendarView);
	const currentDate = useCurrentCallDate();
	const focusedDate = resolveFocusedDate(useLocalSearchParams(), currentDate);
	const period = PERIODS[view];
	const index = period.getIndex(focusedDate);
	const currentIndex = period.getIndex(currentDate);
	return {
		view,
		currentDate,
		focusedDate,
		index,
		currentIndex,
		maxIndex: getMaxIndex(period),
		title: period.formatTitle(index, currentDate),
		shortTitle: period.formatShortTitle(index, currentDate),
		months: period.listMonths(index),
		showIndex: (newIndex) =>
			showCalendarDate(newIndex === currentIndex ? undefined : period.getFirstDate(newIndex)),
	};
}
