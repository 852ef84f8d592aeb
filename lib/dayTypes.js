// The API names the days `mon` to `sun`, and `holiday`.
import { WEEKDAY_NAMES } from './dates';
import { formatList } from './text';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const HOLIDAY = 'holiday';
export const DAY_TYPES = [...WEEKDAYS, HOLIDAY];

const MIN_RANGE_DAY_COUNT = 3;

export const getDayName = (day) => WEEKDAY_NAMES[WEEKDAYS.indexOf(day)] ?? 'Holidays';

export const getShortDayName = (day) => getDayName(day).slice(0, 3);

export const sortDays = (days) => DAY_TYPES.filter((day) => days.includes(day));

/** Returns the seven weekdays in order from `firstDay`. */
export function listWeekFrom(firstDay) {
	const index = WEEKDAYS.indexOf(firstDay);
	return [...WEEKDAYS.slice(index), ...WEEKDAYS.slice(0, index)];
}

/** Returns "Mon to Fri", "Fri and Sun" or "Sat, Sun and holidays", in the order of `days`. */
export function formatDays(days) {
	const weekdays = days.filter((day) => day !== HOLIDAY);
	const week = listWeekFrom(weekdays[0]);
	const isRange =
		weekdays.length >= MIN_RANGE_DAY_COUNT && weekdays.every((day, index) => day === week[index]);
	const names = weekdays.map(getShortDayName);
	const parts = isRange ? [`${names[0]} to ${names.at(-1)}`] : names;
	return formatList(days.includes(HOLIDAY) ? [...parts, 'holidays'] : parts);
}
