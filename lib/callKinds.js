// The answers to "How do you take call?". Each fills in the patterns of one or two positions.
import { HOLIDAY, WEEKDAYS } from './dayTypes';
import { formatPattern, isWholeWeek } from './patterns';

export const CUSTOM_KIND = 'custom';

const buildPattern = (fields) => ({ shifts: [], skipsHolidays: false, blocks: [], ...fields });

export const buildBlock = (days, fields) => ({
	days,
	weekCount: 1,
	firstDate: null,
	includesAdjacentHoliday: false,
	...fields,
});

export const DAILY_PATTERNS = [buildPattern()];

export const CALL_KINDS = [
	{
		value: 'daily',
		label: 'By the day',
		description: 'One member for 24 hours, every day',
		patterns: DAILY_PATTERNS,
	},
	{
		value: 'long_weekends',
		label: 'With long weekends',
		description: 'By the day, and one member for Friday to Sunday',
		patterns: [
			buildPattern({
				blocks: [buildBlock(['fri', 'sat', 'sun'], { includesAdjacentHoliday: true })],
			}),
		],
	},
	{
		value: 'weekly',
		label: 'By the week',
		description: 'One member for seven days in a row',
		patterns: [buildPattern({ blocks: [buildBlock(WEEKDAYS)] })],
	},
	{
		value: 'nights_and_weekends',
		label: 'Nights and weekends',
		description: 'Weeknights, and 24 hours on weekends and holidays',
		patterns: [
			buildPattern({
				shifts: [
					{ days: WEEKDAYS.slice(0, 5), startTime: '17:00', endTime: '07:00' },
					{ days: ['sat', 'sun', HOLIDAY], startTime: '07:00', endTime: '07:00' },
				],
			}),
		],
	},
	{
		value: 'day_and_night',
		label: 'Day and night',
		description: 'One member by day and another by night',
		patterns: [
			buildPattern({ shifts: [{ days: WEEKDAYS, startTime: '07:00', endTime: '19:00' }] }),
			buildPattern({ shifts: [{ days: WEEKDAYS, startTime: '19:00', endTime: '07:00' }] }),
		],
	},
	{ value: CUSTOM_KIND, label: 'Custom', description: 'Your own days, hours and blocks' },
];

/** Returns a kind that copies each distinct pattern of `positions` that no item of CALL_KINDS has. */
export function listCopiedKinds(positions, shiftStart) {
	const presetPatterns = CALL_KINDS.flatMap(({ patterns = [] }) =>
		patterns.length === 1 ? patterns : [],
	);
	const usedDescriptions = presetPatterns.map((pattern) => formatPattern(pattern, shiftStart));
	return positions
		.map(({ id, name, shifts, skipsHolidays, blocks }) => ({
			value: id,
			label: `Same as ${name}`,
			description: formatPattern({ shifts, blocks }, shiftStart),
			patterns: [{ shifts, skipsHolidays, blocks }],
		}))
		.filter(
			({ description }, index, kinds) =>
				!usedDescriptions.includes(description) &&
				kinds.findIndex((kind) => kind.description === description) === index,
		);
}

/** Returns the kind that describes `patterns`, whatever their exact hours or first weekday. */
export function detectCallKind(patterns) {
	if (patterns.length > 1) {
		return 'day_and_night';
	}
	const [{ shifts, skipsHolidays, blocks }] = patterns;
	const shiftDays = shifts.map(({ days }) => days.join()).join(' ');
	const blockDays = blocks.map(({ days }) => days.join()).join(' ');
	if (
		shiftDays === 'mon,tue,wed,thu,fri sat,sun,holiday' &&
		shifts[0].endTime < shifts[0].startTime
	) {
		return 'nights_and_weekends';
	}
	if (shifts.length > 0 || skipsHolidays) {
		return CUSTOM_KIND;
	}
	if (blocks.length === 0) {
		return 'daily';
	}
	if (isWholeWeek(blocks[0].days)) {
		return 'weekly';
	}
	return blockDays === 'fri,sat,sun' ? 'long_weekends' : CUSTOM_KIND;
}

const areComplementary = ([first, second]) =>
	first.shifts.length === 1 &&
	second.shifts.length === 1 &&
	first.shifts[0].startTime === second.shifts[0].endTime &&
	first.shifts[0].endTime === second.shifts[0].startTime;

/** Stores `pattern` at `index`. If that is the day of a pair that covers 24 hours, the night follows. */
export function storePattern(patterns, index, pattern) {
	if (patterns.length === 1) {
		return [pattern];
	}
	const [day, night] = patterns;
	if (index === 1) {
		return [day, pattern];
	}
	const [shift] = pattern.shifts;
	const leavesNight = pattern.shifts.length === 1 && shift.startTime !== shift.endTime;
	if (!leavesNight || !areComplementary(patterns)) {
		return [pattern, night];
	}
	const nightShift = {
		days: night.shifts[0].days,
		startTime: shift.endTime,
		endTime: shift.startTime,
	};
	return [pattern, { ...night, shifts: [nightShift] }];
}

/** Returns one name for each of `patterns`: `name`, or "ICU day" and "ICU night" for a pair. */
export function listPositionNames(patterns, name = '') {
	if (patterns.length === 1) {
		return [name];
	}
	return name ? [`${name} day`, `${name} night`] : ['Day', 'Night'];
}

export const buildPositionInputs = (patterns, name) =>
	listPositionNames(patterns, name).map((item, index) => ({ name: item, ...patterns[index] }));
