// Each function takes a ShiftResponse or a SegmentResponse, whose times are in the group's time zone.
import { getCalendars } from 'expo-localization';

import { formatDate, formatTimeOfDay } from './dates';

const MAX_WEEKDAY_DISTANCE_MS = 6 * 24 * 60 * 60 * 1000;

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
const formatShiftEnd = ({ shift }, timeZone) =>
	`${formatDate(shift.endDate, 'EEE')} ${formatGroupTime(shift.endTime, shift.endZone, timeZone)}`;

/** Returns "7:00 AM – Wed 7:00 AM", or "7:00 AM – 7:00 PM" if `shift` ends on `date`. */
export function formatShiftInterval({ date, shift }, timeZone) {
	const startWeekday =
		(shift.startDate ?? date) === date ? '' : formatDate(shift.startDate, 'EEE ');
	const end =
		shift.endDate === date
			? formatGroupTime(shift.endTime, shift.endZone, timeZone)
			: formatShiftEnd({ shift }, timeZone);
	return `${startWeekday}${formatTimeOfDay(shift.startTime)} – ${end}`;
}

/** Returns "Wed 7:00 AM", or "Wed, Nov 24, 7:00 AM" if the weekday alone would be ambiguous. */
function formatMoment({ instant, date, time, zone }, timeZone, now) {
	const pattern = Date.parse(instant) - now < MAX_WEEKDAY_DISTANCE_MS ? 'EEE' : 'EEE, MMM d,';
	return `${formatDate(date, pattern)} ${formatGroupTime(time, zone, timeZone)}`;
}

export const formatSegmentStart = ({ startsAt, startDate, startTime, startZone }, timeZone, now) =>
	formatMoment(
		{ instant: startsAt, date: startDate, time: startTime, zone: startZone },
		timeZone,
		now,
	);

export const formatSegmentEnd = ({ endsAt, endDate, endTime, endZone }, timeZone, now) =>
	formatMoment({ instant: endsAt, date: endDate, time: endTime, zone: endZone }, timeZone, now);
