import { expect } from '@playwright/test';

import { createAccount } from './accounts';
import { API_URL } from './addresses';

/** Adds members without accounts and returns their ids, in the order of `names`. */
export async function addMembers(account, groupId, names) {
	const { memberIds } = await account.sendRequest('POST', `/groups/${groupId}/members`, {
		members: names.map((displayName) => ({ displayName })),
	});
	return memberIds;
}

async function listInviteLinks(email) {
	const response = await fetch(`${API_URL}/dev/inbox?${new URLSearchParams({ recipient: email })}`);
	const messages = await response.json();
	return messages.flatMap(({ text }) => text.match(/http\S+\/invites\/\S+/) ?? []);
}

/** Waits for invite e-mail number `index` to `email`, counted from 0, and returns its link. */
export async function waitForInviteLink(email, index = 0) {
	await expect.poll(async () => (await listInviteLinks(email)).length).toBeGreaterThan(index);
	return (await listInviteLinks(email))[index];
}

/** Invites `email` and returns the token from the e-mail. `fields` extends the request body. */
export async function sendInvite(ownerAccount, groupId, email, fields) {
	const previousLinks = await listInviteLinks(email);
	await ownerAccount.sendRequest('POST', `/groups/${groupId}/invites`, {
		emails: [email],
		...fields,
	});
	const link = await waitForInviteLink(email, previousLinks.length);
	return link.split('/').at(-1);
}

/** Adds an existing `account` to the group through an invite, and returns its member id. */
export async function joinGroup(ownerAccount, groupId, account, fields) {
	const token = await sendInvite(ownerAccount, groupId, account.email, fields);
	const { memberId } = await account.sendRequest('POST', `/invites/${token}/accept`);
	return memberId;
}

/** Creates an account and adds it to the group. The result can be passed to `openApp`. */
export async function addSignedInMember(ownerAccount, groupId, displayName, role = 'view_only') {
	const account = await createAccount(displayName);
	return { account, groupId, memberId: await joinGroup(ownerAccount, groupId, account, { role }) };
}
