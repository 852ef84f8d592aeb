import { z } from 'zod';

import { countDaysBetween } from '@/lib/dates';

export const MAX_NOTE_LENGTH = 200;
const MAX_DAY_COUNT = 366;

export const timeOffSchema = z.object({
	memberId: z.string(),
	type: z.string(),
	dates: z
		.object({ startDate: z.string(), endDate: z.string() }, 'Choose at least one day.')
		.refine(
			({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_DAY_COUNT,
			`Choose at most ${MAX_DAY_COUNT} days.`,
		),
	note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
});
