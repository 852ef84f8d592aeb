import { createHash, randomUUID } from 'node:crypto';

import { API_URL } from './addresses';
import { TIME_ZONE } from './dates';

/** The logins of the seed data. Tests that write create their own accounts and groups instead. */
const SEEDED_EMAILS = {
	owner: 'amara.okafor@riverside.example',
	scheduleEditor: 'ben.lindqvist@riverside.example',
	memberManager: 'carmen.ruiz@riverside.example',
	viewOnly: 'dev.mehta@riverside.example',
	covering: 'elena.petrov@locums.example',
};

async function sendApiRequest(method, path, body, bearerToken) {
	const response = await fetch(API_URL + path, {
		method,
		headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${bearerToken}` },
		body: body && JSON.stringify(body),
	});
	const text = await response.text();
	if (!response.ok) {
		throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
	}
	return text ? JSON.parse(text) : null;
}

async function getRedirectUrl(url, options) {
	const response = await fetch(url, { ...options, redirect: 'manual' });
	return new URL(response.headers.get('location'));
}

/** Signs in over HTTP. The account's `sendRequest(method, path, body)` calls the API as that user. */
async function signIn(email) {
	const codeVerifier = randomUUID() + randomUUID();
	const { authorizationUrl } = await sendApiRequest('POST', '/auth/microsoft', {
		redirectUri: 'evencall://sign-in',
		codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
	});
	const callbackUrl = await getRedirectUrl(authorizationUrl, {
		method: 'POST',
		body: new URLSearchParams({ email }),
	});
	const code = (await getRedirectUrl(callbackUrl)).searchParams.get('code');
	const credentials = await sendApiRequest('POST', '/auth/session', { code, codeVerifier });
	return {
		email,
		credentials,
		sendRequest: (method, path, body) =>
			sendApiRequest(method, path, body, credentials.bearerToken),
	};
}

/** Returns an unused address whose account is named `displayName`. */
export const generateEmail = (displayName) =>
	`${displayName.toLowerCase().replaceAll(' ', '.')}@${randomUUID().slice(0, 8)}.example.org`;

export const createAccount = (displayName) => signIn(generateEmail(displayName));

export const createGroup = (account, fields) =>
	account.sendRequest('POST', '/groups', {
		name: 'Cardiology',
		timeZone: TIME_ZONE,
		...fields,
	});

/** Returns the seeded account of `role` and the id of the seeded Cardiology group. */
export async function signInToSeededGroup(role = 'owner') {
	const account = await signIn(SEEDED_EMAILS[role]);
	const groups = await account.sendRequest('GET', '/groups');
	return { account, groupId: groups.find((group) => group.name === 'Cardiology').id };
}
