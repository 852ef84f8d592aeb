import { observable } from '@legendapp/state';
import { AppState } from 'react-native';

import { session$ } from './session';

// Unsent text outlives a restart, in the secret store, and is erased when the session ends.
const STORAGE_KEY = 'evencall.unsentText';
const INTERRUPTED_SEND_TEXT = 'Evencall closed while sending this.';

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

/** Call after the session of `userId` is resumed. A send that was under way reads as failed. */
export async function restoreUnsentText(secretStore, userId) {
	const stored = JSON.parse(await secretStore.getItem(STORAGE_KEY));
	if (stored?.userId === userId) {
		drafts$.set(stored.drafts);
		unsentMessages$.set(
			stored.messages.map((message) => ({ errorText: INTERRUPTED_SEND_TEXT, ...message })),
		);
	}
}

/** Saves when a message changes and when the app leaves the screen. Returns a function that stops. */
export function persistUnsentText(secretStore, userId) {
	function saveText() {
		if (session$.userId.peek() === userId) {
			const stored = { userId, drafts: drafts$.peek(), messages: unsentMessages$.peek() };
			secretStore.setItem(STORAGE_KEY, JSON.stringify(stored)).catch(console.error);
		}
	}

	const stopObserving = unsentMessages$.onChange(saveText);
	const subscription = AppState.addEventListener('change', saveText);
	return () => {
		stopObserving();
		subscription.remove();
	};
}

export const eraseUnsentText = (secretStore) => secretStore.removeItem(STORAGE_KEY);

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
