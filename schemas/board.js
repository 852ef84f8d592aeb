import { z } from 'zod';

const MAX_NAME_LENGTH = 60;
const MAX_LINK_COUNT = 100;

// Text around the links, as in a pasted e-mail, is ignored.
const extractLinks = (text) => text.split(/[\s,;]+/).filter((word) => word.includes('/public/'));

const linksSchema = z
	.string()
	.refine(
		(text) => !text.trim() || extractLinks(text).length > 0,
		'Paste the link from a group’s Public schedule.',
	)
	.refine(
		(text) => extractLinks(text).length <= MAX_LINK_COUNT,
		`A board holds up to ${MAX_LINK_COUNT} groups.`,
	)
	.transform(extractLinks);

export const boardNameSchema = z.object({
	name: z
		.string()
		.trim()
		.min(2, 'Use at least 2 characters.')
		.max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
});

const entryFields = { groupIds: z.array(z.string()), links: linksSchema };

export const boardEntriesSchema = z
	.object(entryFields)
	.refine(({ groupIds, links }) => groupIds.length + links.length > 0, {
		path: ['links'],
		message: 'Choose a group or paste a link.',
	});

export const boardSchema = boardNameSchema.extend(entryFields);
