import { z } from 'zod';

import { parseEmailList, parseNameList } from '@/lib/pastedLists';

const MAX_NAME_LENGTH = 60;
const MAX_LIST_LENGTH = 300;
const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[^\s@.]+(\.[^\s@.]+)+$/;

/** A text field that holds a list. `findProblem` returns the message for an invalid list. */
function defineListField(parseList, findProblem) {
	return z
		.string()
		.transform(parseList)
		.superRefine((entries, context) => {
			const isTooLong = entries.length > MAX_LIST_LENGTH;
			const message = isTooLong ? `Enter at most ${MAX_LIST_LENGTH}.` : findProblem(entries);
			if (message) {
				context.addIssue({ code: 'custom', message });
			}
		});
}

function findNameProblem(names) {
	const longName = names.find((name) => name.length > MAX_NAME_LENGTH);
	const keys = names.map((name) => name.toLowerCase());
	const repeatedName = names.find((_, index) => keys.indexOf(keys[index]) < index);
	if (longName) {
		return `“${longName.slice(0, 20)}…” is longer than ${MAX_NAME_LENGTH} characters.`;
	}
	if (repeatedName) {
		return `${repeatedName} is in the list twice.`;
	}
	return names.length === 0 ? 'Enter at least one name.' : null;
}

export const formatInvalidEmail = (email) => `“${email}” isn’t an e-mail address.`;

function findEmailProblem(emails) {
	const invalidEmail = emails.find((email) => !EMAIL_PATTERN.test(email));
	if (invalidEmail) {
		return formatInvalidEmail(invalidEmail);
	}
	return emails.length === 0 ? 'Enter an e-mail address.' : null;
}

const callFields = { callSharePercent: z.number(), isCovering: z.boolean() };

export const newMembersSchema = z.object({
	names: defineListField(parseNameList, findNameProblem),
	callStartDate: z.string().nullable(),
	...callFields,
});

export const invitesSchema = z
	.object({
		emails: defineListField(parseEmailList, findEmailProblem),
		role: z.string(),
		memberId: z.string().nullable(),
		...callFields,
	})
	.refine(({ emails, memberId }) => !memberId || emails.length <= 1, {
		path: ['emails'],
		message: 'Enter one address for this colleague.',
	});

export const memberProfileSchema = z.object({
	displayName: z
		.string()
		.trim()
		.min(1, 'Enter a name.')
		.max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
	color: z.string(),
	isCovering: z.boolean(),
});

export const memberRoleSchema = z.object({ role: z.string() });

export const callShareSchema = z.object({ startDate: z.string().nullable(), percent: z.number() });

export const leaveSchema = z
	.object({
		startDate: z.string('Choose the first day.'),
		endDate: z.string('Choose the last day.'),
	})
	.refine(({ startDate, endDate }) => startDate <= endDate, {
		path: ['endDate'],
		message: 'This is before the first day.',
	});
