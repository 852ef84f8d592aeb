import { useMemo } from 'react';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { addDaysToDate, getPhoneDate } from '@/lib/dates';
import { listOnCallMonths, resolveOnCall } from '@/lib/onCall';
import { isShiftInProgress } from '@/lib/shifts';

import { useCurrentMinute } from './clock';
import { useMonths } from './schedules';

/**
 * Returns `currentDay`, the day whose shift is in progress, if it has loaded, and the `query` of the
 * months around it.
 */
function useCurrentShift() {
	const now = useCurrentMinute();
	const query = useMonths(listOnCallMonths());
	const { loadedMonths } = query;
	const days = useMemo(() => loadedMonths.flatMap((month) => month.days), [loadedMonths]);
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

/** A position's hours can differ from the group's, so a call of an adjacent date can be running. */
const hasAdjacentDays = (days, date) =>
	[-1, 1]
		.map((dayCount) => addDaysToDate(date, dayCount))
		.every((adjacentDate) => days.some((day) => day.date === adjacentDate));

/**
 * Returns the result of resolveOnCall for this minute. Unless `isKnown`, a day that could have a
 * running call has not loaded.
 */
export function useOnCall() {
	const { positions } = useCurrentGroup().group;
	const { query, now, days, currentDay } = useCurrentShift();
	const onCall = useMemo(() => resolveOnCall(days, positions, now), [days, positions, now]);
	const isKnown = Boolean(
		currentDay &&
		(onCall.running.length > 0 || query.data || hasAdjacentDays(days, currentDay.date)),
	);
	return { ...onCall, isKnown, query, now, days };
}

/** Returns the date of the running call, which at 3 AM is yesterday's, or else today's. */
export function useCurrentCallDate() {
	const today = useToday();
	return useOnCall().running[0]?.date ?? today;
}
