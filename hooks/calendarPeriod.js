import { useSelector } from '@legendapp/state/react';
import { router, useLocalSearchParams } from 'expo-router';

import { getMonthOfDate } from '@/lib/dates';
import { PERIODS, getMaxIndex, isSupportedDate } from '@/lib/periods';
import { choices$ } from '@/state/choices';

import { useToday } from './onCall';

/** Shows the month or week of `date`. Without a date, the calendar follows today. */
export function showCalendarDate(date) {
	router.setParams({ date, month: date && getMonthOfDate(date) });
}

export const selectCalendarView = (view) => choices$.calendarView.set(view);

export function showCalendarWeek(date) {
	showCalendarDate(date);
	selectCalendarView('week');
}

/** A link sets only `month`, so a `date` from another month is left over from before it. */
function resolveFocusedDate({ month, date }, today) {
	const dates = [date, today, `${month}-01`].filter(isSupportedDate);
	return dates.find((item) => getMonthOfDate(item) === month) ?? today;
}

/** Returns the month or week that the route's `month` and `date` parameters select. */
export function useCalendarPeriod() {
	const view = useSelector(choices$.calendarView);
	const today = useToday();
	const focusedDate = resolveFocusedDate(useLocalSearchParams(), today);
	const period = PERIODS[view];
	const index = period.getIndex(focusedDate);
	const todayIndex = period.getIndex(today);
	return {
		view,
		today,
		focusedDate,
		index,
		todayIndex,
		maxIndex: getMaxIndex(period),
		title: period.formatTitle(index, today),
		shortTitle: period.formatShortTitle(index, today),
		months: period.listMonths(index),
		showIndex: (newIndex) =>
			showCalendarDate(newIndex === todayIndex ? undefined : period.getFirstDate(newIndex)),
	};
}
