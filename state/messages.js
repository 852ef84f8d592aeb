import { observable } from '@legendapp/state';

import { session$ } from './session';

// Message text is kept in memory only. It outlives a change of group, but not the session.

/** The composer's text by group id. */
export const drafts$ = observable({});

/** `{ groupId, idempotencyKey, senderMemberId, body, sentAt, errorText }`, newest first. */
export const unsentMessages$ = observable([]);

/** The group whose thread the user is looking at, or null. */
export const visibleThreadGroupId$ = observable(null);

session$.userId.onChange(() => {
	drafts$.set({});
	unsentMessages$.set([]);
});

const excludeMessage = (messages, { idempotencyKey }) =>
	messages.filter((message) => message.idempotencyKey !== idempotencyKey);

/** Adds `message` as the newest one, replacing an earlier attempt to send it. */
export function addUnsentMessage(message) {
	unsentMessages$.set((messages) => [message, ...excludeMessage(messages, message)]);
}

export function removeUnsentMessage(message) {
	unsentMessages$.set((messages) => excludeMessage(messages, message));
}

export function markSendFailed({ idempotencyKey }, errorText) {
	unsentMessages$.set((messages) =>
		messages.map((message) =>
			message.idempotencyKey === idempotencyKey ? { ...message, errorText } : message,
		),
	);
}
