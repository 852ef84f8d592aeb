// An ordinary week, without holidays. An interval is `{ start, end }` in minutes from Monday 00:00.
import { formatTimeOfDay } from './dates';
import { WEEKDAYS, getShortDayName } from './dayTypes';
import { formatShiftDays, formatShiftHours } from './patterns';

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

const parseMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const getDay = (minute) => WEEKDAYS[Math.floor(minute / MINUTES_PER_DAY) % WEEKDAYS.length];

const getTime = (minute) =>
	[Math.floor(minute / 60) % 24, minute % 60]
		.map((part) => String(part).padStart(2, '0'))
		.join(':');

/** Returns an interval for each weekday of `shifts`. Sunday's can end in the next week. */
export function listShiftIntervals(shifts) {
	const findShift = (index) => shifts.find(({ days }) => days.includes(WEEKDAYS.at(index % 7)));
	const getStart = (index) => index * MINUTES_PER_DAY + parseMinutes(findShift(index).startTime);
	return WEEKDAYS.flatMap((day, index) => {
		const shift = findShift(index);
		if (!shift) {
			return [];
		}
		const endIndex = shift.endTime <= shift.startTime ? index + 1 : index;
		const end = endIndex * MINUTES_PER_DAY + parseMinutes(shift.endTime);
		// A position never overlaps itself.
		const nextStart = findShift(index + 1) ? getStart(index + 1) : end;
		return [{ start: getStart(index), end: Math.min(end, nextStart) }];
	});
}

/** Returns the parts of the repeating week that none of `intervals` covers. */
export function listGaps(intervals) {
	const sortedIntervals = [...intervals].sort((first, second) => first.start - second.start);
	const gaps = [];
	let coveredUntil = Math.max(...intervals.map(({ end }) => end)) - MINUTES_PER_WEEK;
	for (const { start, end } of sortedIntervals) {
		if (start > coveredUntil) {
			const offset = coveredUntil < 0 ? MINUTES_PER_WEEK : 0;
			gaps.push({ start: coveredUntil + offset, end: start + offset });
		}
		coveredUntil = Math.max(coveredUntil, end);
	}
	return gaps.sort((first, second) => first.start - second.start);
}

/** Returns the parts of `intervals` on the weekday `dayIndex`, in minutes from its midnight. */
export function clipToDay(intervals, dayIndex) {
	const midnights = [dayIndex, dayIndex + WEEKDAYS.length].map((index) => index * MINUTES_PER_DAY);
	return midnights
		.flatMap((midnight) =>
			intervals.map(({ start, end }) => ({
				start: Math.max(start - midnight, 0),
				end: Math.min(end - midnight, MINUTES_PER_DAY),
			})),
		)
		.filter(({ start, end }) => start < end);
}

/** Returns "Mon to Fri, 7:00 AM to 5:00 PM; Sat 7:00 AM to Mon 7:00 AM". */
export function formatGaps(gaps) {
	const formatMinute = (minute) =>
		`${getShortDayName(getDay(minute))} ${formatTimeOfDay(getTime(minute))}`;
	const isLong = ({ start, end }) => end - start > MINUTES_PER_DAY;
	const daysByHours = {};
	for (const { start, end } of gaps.filter((gap) => !isLong(gap))) {
		const hours = formatShiftHours({ startTime: getTime(start), endTime: getTime(end) });
		daysByHours[hours] = [...(daysByHours[hours] ?? []), getDay(start)];
	}
	return [
		...Object.entries(daysByHours).map(([hours, days]) => `${formatShiftDays(days)}, ${hours}`),
		...gaps
			.filter(isLong)
			.map(({ start, end }) => `${formatMinute(start)} to ${formatMinute(end)}`),
	].join('; ');
}
