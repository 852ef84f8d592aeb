import { z } from 'zod';

export const groupSchema = z.object({
	name: z
		.string()
		.trim()
		.min(2, 'Use at least 2 characters.')
		.max(60, 'Use at most 60 characters.'),
	site: z.string().trim().max(80, 'Use at most 80 characters.'),
	timeZone: z.string(),
	maxConsecutive: z.number(),
});
