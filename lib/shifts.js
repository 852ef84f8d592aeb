// Each function takes a ShiftResponse, whose times the server has put in the group's time zone.
import { getCalendars } from 'expo-localization';

import { addDaysToDate, formatDate, formatTimeOfDay } from './dates';

export const hasShiftEnded = (shift, now) => Date.parse(shift.endsAt) <= now;

export const isShiftInProgress = (shift, now) =>
	Date.parse(shift.startsAt) <= now && !hasShiftEnded(shift, now);

/** Names the zone only if the phone is set to another one. */
function formatGroupTime(time, zoneAbbreviation, timeZone) {
	const isPhoneZone = getCalendars()[0].timeZone === timeZone;
	return isPhoneZone ? formatTimeOfDay(time) : `${formatTimeOfDay(time)} ${zoneAbbreviation}`;
}

/** Returns "7:00 AM". */
export const formatShiftStart = ({ shift }, timeZone) =>
	formatGroupTime(shift.startTime, shift.startZone, timeZone);

/** Returns "Wed 7:00 AM". */
export function formatShiftEnd({ date, shift }, timeZone) {
	const weekday = formatDate(addDaysToDate(date, 1), 'EEE');
	return `${weekday} ${formatGroupTime(shift.endTime, shift.endZone, timeZone)}`;
}

/** Returns "7:00 AM – Wed 7:00 AM". */
export const formatShiftInterval = (day, timeZone) =>
	`${formatTimeOfDay(day.shift.startTime)} – ${formatShiftEnd(day, timeZone)}`;
