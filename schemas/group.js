import { z } from 'zod';

import { patternsSchema } from './position';

export const MAX_CONSECUTIVE_LIMIT = 7;
export const MIN_DAYS_BETWEEN_CALLS_LIMIT = 7;
export const MIN_REST_HOURS_LIMIT = 24;
export const MAX_ACTIVE_POSITION_COUNT = 12;
const MAX_HOLIDAY_COUNT = 40;

const buildTextSchema = (maxLength) =>
	z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);

export const groupSchema = z.object({
	name: buildTextSchema(60).min(2, 'Use at least 2 characters.'),
	site: buildTextSchema(80),
	timeZone: z.string('Choose a time zone.'),
	shiftStart: z.string(),
	maxConsecutive: z.number(),
	// Without a list, the server selects the default holidays.
	holidays: z
		.array(z.object({ key: z.string(), label: z.string(), rule: z.string() }))
		.max(MAX_HOLIDAY_COUNT, `Choose at most ${MAX_HOLIDAY_COUNT} holidays.`)
		.optional(),
});

export const newGroupSchema = groupSchema.extend({
	patterns: patternsSchema,
	callSharePercent: z.number(),
});

export const customHolidaySchema = z.object({
	label: buildTextSchema(40).min(1, 'Enter a name.'),
	kind: z.enum(['date', 'weekday', 'easter']),
	month: z.string(),
	day: z.number(),
	weekday: z.string(),
	ordinal: z.string(),
	dayOffset: z.number(),
});

export const rulesSchema = z.object({
	minDaysBetweenCalls: z.number(),
	minRestHours: z.number(),
	balancePeriod: z.string(),
	tallyStartMonth: z.number(),
	avoidsTimeOffEve: z.boolean(),
	usesObservedHolidays: z.boolean(),
	hasHolidayCap: z.boolean(),
	swapApproval: z.string(),
});
