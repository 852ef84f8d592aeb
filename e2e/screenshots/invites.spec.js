import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { openApp, test } from '../support/app';
import { createOwnedGroup } from '../support/groups';
import { sendInvite } from '../support/members';
import { captureLoadStates, captureScreen } from '../support/screenshots';

async function createInvite() {
	const group = await createOwnedGroup({
		site: 'Riverside Medical Center',
		colleagueNames: ['Felix Tran'],
	});
	const account = await createAccount('Felix Tran');
	const fields = { role: 'schedule_editor', memberId: group.colleagueIds[0] };
	const token = await sendInvite(group.account, group.groupId, account.email, fields);
	return { account, path: `/invites/${token}` };
}

test('Invite e-mail and hand-over page', async ({ page }) => {
	const { account, path } = await createInvite();
	await page.goto(`${API_URL}/dev`);
	await page.getByRole('link', { name: account.email }).tap();
	await captureScreen(page, 'invite-email');
	await page.getByRole('link', { name: 'View invite' }).tap();
	await expect(page.getByText('Open in Evencall')).toBeVisible();
	await captureScreen(page, 'invite-page');
	await account.sendRequest('POST', `${path}/accept`);
	await page.reload();
	await captureScreen(page, 'invite-page-used');
});

test('Invite Accept', async ({ page }) => {
	const { account, path } = await createInvite();
	await openApp(page, { account }, path);
	await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
	await captureScreen(page, 'invite-accept');
	await captureLoadStates(page, 'invite-accept', /\/preview$/);
});

test('Invite Accept with another address', async ({ page }) => {
	const { path } = await createInvite();
	await openApp(page, { account: await createAccount('Ada Park') }, path);
	await expect(page.getByRole('button', { name: 'Switch account' })).toBeVisible();
	await captureScreen(page, 'invite-mismatch');
});
