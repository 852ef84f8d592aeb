import { z } from 'zod';

import { isEmailAddress, parseEmailList } from '@/lib/pastedLists';

export const MAX_NAME_LENGTH = 60;
const MAX_LIST_LENGTH = 300;
const LIST_LENGTH_MESSAGE = `Enter at most ${MAX_LIST_LENGTH}.`;
const EMPTY_NAMES_MESSAGE = 'Enter at least one name.';

/** Returns the message for an invalid list of names, as the server read them. */
export function findNameProblem(names) {
	const longName = names.find((name) => name.length > MAX_NAME_LENGTH);
	const keys = names.map((name) => name.toLowerCase());
	const repeatedName = names.find((_, index) => keys.indexOf(keys[index]) < index);
	if (names.length > MAX_LIST_LENGTH) {
		return LIST_LENGTH_MESSAGE;
	}
	if (longName) {
		return `“${longName.slice(0, 20)}…” is longer than ${MAX_NAME_LENGTH} characters.`;
	}
	if (repeatedName) {
		return `${repeatedName} is in the list twice.`;
	}
	return names.length === 0 ? EMPTY_NAMES_MESSAGE : null;
}

export const formatInvalidEmail = (email) => `“${email}” isn’t an e-mail address.`;

function findEmailProblem(emails) {
	const invalidEmail = emails.find((email) => !isEmailAddress(email));
	if (emails.length > MAX_LIST_LENGTH) {
		return LIST_LENGTH_MESSAGE;
	}
	if (invalidEmail) {
		return formatInvalidEmail(invalidEmail);
	}
	return emails.length === 0 ? 'Enter an e-mail address.' : null;
}

export const newMembersSchema = z.object({
	names: z.string().regex(/\S/, EMPTY_NAMES_MESSAGE),
	callStartDate: z.string().nullable(),
	callSharePercent: z.number(),
	isCovering: z.boolean(),
});

/** Returns the chosen links that name a member and whose address is still in `emails`. */
export const selectLinks = (links, emails) =>
	links.filter(({ email, memberId }) => memberId && emails.includes(email));

export const addsMember = ({ emails, links, memberId }) =>
	!memberId && (emails.length === 0 || selectLinks(links, emails).length < emails.length);

export const invitesSchema = z
	.object({
		emails: z.string().transform(parseEmailList),
		role: z.string(),
		memberId: z.string().nullable(),
		links: z.array(z.object({ email: z.string(), memberId: z.string().nullable() })),
		callSharePercent: z.number().nullable(),
		isCovering: z.boolean(),
	})
	.superRefine((values, context) => {
		const hasSeveralForMember = values.memberId && values.emails.length > 1;
		const messages = {
			emails: hasSeveralForMember
				? 'Enter one address for this colleague.'
				: findEmailProblem(values.emails),
			callSharePercent:
				addsMember(values) && values.callSharePercent === null && 'Choose whether they take call.',
		};
		for (const [name, message] of Object.entries(messages).filter(([, text]) => text)) {
			context.addIssue({ code: 'custom', path: [name], message });
		}
	});

export const memberProfileSchema = z.object({
	displayName: z
		.string()
		.trim()
		.min(1, 'Enter a name.')
		.max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
	phoneNumber: z.string(),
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
