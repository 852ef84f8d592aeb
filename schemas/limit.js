import { z } from 'zod';

import { memberIdsSchema } from './position';

export const MAX_LENGTH_BY_PERIOD = { days: 91, weeks: 13 };

/** The form lists every member and position that the limit applies to. */
export const limitSchema = z.object({
	memberIds: memberIdsSchema,
	maxCount: z.number(),
	unit: z.enum(['calls', 'points', 'weekends']),
	period: z.enum(['month', 'year', 'days', 'weeks']),
	periodLength: z.number().nullable(),
	positionIds: z.array(z.string()).min(1, 'Choose at least one position.'),
	days: z.array(z.string()),
});
