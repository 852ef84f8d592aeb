import { observable } from '@legendapp/state';

import { setBearerToken } from '@/api/client';

import { selectGroup } from './choices';

const CREDENTIALS_KEY = 'evencall.credentials';

/** `signOutCause` is the error code that ended the last session, unless the user ended it. */
export const session$ = observable({ userId: null, signOutCause: null });

/** Resolves with `{ bearerToken, userId }`, or null when nobody is signed in. */
export async function readCredentials(secretStore) {
	return JSON.parse(await secretStore.getItem(CREDENTIALS_KEY));
}

export function resumeSession({ bearerToken, userId }) {
	setBearerToken(bearerToken);
	session$.set({ userId, signOutCause: null });
}

export async function startSession(secretStore, credentials) {
	await secretStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
	resumeSession(credentials);
}

export async function endSession(secretStore, signOutCause = null) {
	setBearerToken(null);
	session$.set({ userId: null, signOutCause });
	selectGroup(null);
	await secretStore.removeItem(CREDENTIALS_KEY);
}
