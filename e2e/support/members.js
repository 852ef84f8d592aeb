import { expect } from '@playwright/test';

import { createAccount, createGroup } from './accounts';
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

export async function addSignedInMember(ownerAccount, groupId, displayName, role = 'view_only') {
	const account = await createAccount(displayName);
	return { account, memberId: await joinGroup(ownerAccount, groupId, account, { role }) };
}

/** Returns `{ account, groupId, positionId }` for Amara Okafor and her new Cardiology group. */
export async function createOwnerWithGroup(fields) {
	const account = await createAccount('Amara Okafor');
	const group = await createGroup(account, fields);
	return { account, groupId: group.id, positionId: group.positions[0].id };
}

/** Opens the menu of the row titled `rowTitle` and taps `actionLabel`. */
export async function selectRowAction(page, rowTitle, actionLabel) {
	await page.getByRole('button', { name: `Actions for ${rowTitle}` }).tap();
	await page.getByRole('alertdialog').getByRole('button', { name: actionLabel }).tap();
}
