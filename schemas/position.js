import { z } from 'zod';

import { listPositionNames } from '@/lib/callKinds';

export const MAX_BLOCK_WEEK_COUNT = 4;
export const MAX_POINTS = 10;
export const POINT_STEP = 0.25;
const MAX_NAME_LENGTH = 24;

const daysSchema = z.array(z.string()).min(1, 'Choose at least one day.');

export const shiftSchema = z.object({
	days: daysSchema,
	startTime: z.string(),
	endTime: z.string(),
});

const storedBlockSchema = z.object({
	days: daysSchema,
	weekCount: z.number(),
	firstDate: z.string().nullable(),
	includesAdjacentHoliday: z.boolean(),
});

export const blockSchema = storedBlockSchema
	.extend({ firstDay: z.string() })
	.refine(({ weekCount, firstDate }) => weekCount === 1 || firstDate, {
		path: ['firstDate'],
		error: 'Choose the day on which one of these blocks starts.',
	});

export const patternsSchema = z.array(
	z.object({
		shifts: z.array(shiftSchema),
		skipsHolidays: z.boolean(),
		blocks: z.array(storedBlockSchema),
	}),
);

export const memberIdsSchema = z.array(z.string()).min(1, 'Choose at least one member.');

export const positionSchema = z
	.object({
		name: z.string().trim(),
		patterns: patternsSchema,
		points: z.record(z.string(), z.number()),
		isPublic: z.boolean(),
		startDate: z.string().nullable(),
		eligibleMemberIds: memberIdsSchema,
		tallyPositionId: z.string().nullable(),
	})
	.superRefine(({ name, patterns }, context) => {
		const longestName = listPositionNames(patterns, name).at(-1);
		const maxLength = MAX_NAME_LENGTH - (longestName.length - name.length);
		if (!longestName || name.length > maxLength) {
			const message = longestName ? `Use at most ${maxLength} characters.` : 'Enter a name.';
			context.addIssue({ code: 'custom', path: ['name'], message });
		}
	});
