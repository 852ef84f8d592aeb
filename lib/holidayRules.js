// Converts between a holiday's rule string and the controls and words that users see.
import { WEEKDAY_NAMES, formatDate } from './dates';
import { formatCount } from './text';

const RULE_PATTERN = /^(?:EASTER|(\d\d)-(?:(\d\d)|([A-Z]{3})-(\d|LAST)))([+-]\d+)?$/;
const APPROXIMATE_EASTER = { month: '04', day: 8 };
const DAYS_PER_WEEK = 7;
const MAX_DAYS_PER_MONTH = 31;

export const NON_LEAP_YEAR = 2001;
export const ORDINAL_LABELS = { 1: 'First', 2: 'Second', 3: 'Third', 4: 'Fourth', LAST: 'Last' };
export const WEEKDAY_LABELS = Object.fromEntries(
	WEEKDAY_NAMES.map((name) => [name.slice(0, 3).toUpperCase(), name]),
);

export const padToTwoDigits = (number) => String(number).padStart(2, '0');

/** `month` is `01` to `12`. */
export const formatMonthName = (month) => formatDate(`${NON_LEAP_YEAR}-${month}`, 'MMMM');

const formatDayOffset = (dayOffset) =>
	`${formatCount(Math.abs(dayOffset), 'day')} ${dayOffset < 0 ? 'before' : 'after'}`;

export function buildHolidayRule({ kind, month, day, weekday, ordinal, dayOffset }) {
	const baseRule = {
		date: `${month}-${padToTwoDigits(day)}`,
		weekday: `${month}-${weekday}-${ordinal}`,
		easter: 'EASTER',
	}[kind];
	const hasOffset = kind !== 'date' && dayOffset !== 0;
	return hasOffset ? `${baseRule}${dayOffset > 0 ? '+' : ''}${dayOffset}` : baseRule;
}

function parseHolidayRule(rule) {
	const [, month, day = 0, weekday, ordinal, dayOffset = 0] = RULE_PATTERN.exec(rule);
	return { month, day: Number(day), weekday, ordinal, dayOffset: Number(dayOffset) };
}

/** Returns "December 25", "Last Monday of May" or "2 days before Easter Sunday". */
export function describeHolidayRule(rule) {
	const { month, day, weekday, ordinal, dayOffset } = parseHolidayRule(rule);
	const prefix = dayOffset ? `${formatDayOffset(dayOffset)} ` : '';
	if (!weekday) {
		return prefix + (month ? `${formatMonthName(month)} ${day}` : 'Easter Sunday');
	}
	const ordinalLabel = ORDINAL_LABELS[ordinal];
	const start = prefix ? `${prefix}the ${ordinalLabel.toLowerCase()}` : ordinalLabel;
	return `${start} ${WEEKDAY_LABELS[weekday]} of ${formatMonthName(month)}`;
}

/** Orders rules within a typical year. Only the server computes actual dates. */
function computeSortKey(rule) {
	const { month, day, ordinal, dayOffset } = parseHolidayRule(rule);
	const weekIndex = Object.keys(ORDINAL_LABELS).indexOf(ordinal);
	const base = month ? { month, day: day || weekIndex * DAYS_PER_WEEK + 1 } : APPROXIMATE_EASTER;
	return Number(base.month) * MAX_DAYS_PER_MONTH + base.day + dayOffset;
}

export const sortHolidays = (holidays) =>
	[...holidays].sort((first, second) => computeSortKey(first.rule) - computeSortKey(second.rule));
