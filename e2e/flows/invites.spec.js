import { expect } from '@playwright/test';

import { createAccount, generateEmail } from '../support/accounts';
import { openApp, test } from '../support/app';
import { selectRowAction } from '../support/controls';
import { createOwnedGroup } from '../support/groups';
import { sendInvite, waitForInviteLink } from '../support/members';
import { getContinueButton, signInThroughApp } from '../support/signIn';

test('acceptance 7: an invite creates the membership with its role, once', async ({
	page,
	browser,
}) => {
	const email = generateEmail('Felix Tran');
	await openApp(page, await createOwnedGroup(), '/more/members');
	await page.getByRole('button', { name: 'Invite by e-mail' }).tap();
	await page.getByLabel('E-mail addresses').fill(email);
	await page.getByRole('radio', { name: 'Takes call' }).tap();
	await page.getByRole('radio', { name: 'Schedule Editor' }).tap();
	await page.getByRole('button', { name: 'Send' }).tap();
	const link = await waitForInviteLink(email);

	const inviteePage = await browser.newPage();
	await inviteePage.goto(link);
	await inviteePage.getByRole('link', { name: 'Open in Evencall' }).tap();
	await signInThroughApp(inviteePage, email);
	await expect(inviteePage.getByText('Schedule Editor')).toBeVisible();
	const appLink = inviteePage.url();
	await inviteePage.getByRole('button', { name: 'Join' }).tap();
	await expect(inviteePage.getByRole('tab', { name: 'Calendar' })).toBeVisible();

	await expect(page.getByText('2 members')).toBeVisible();
	await expect(page.getByText('Schedule Editor', { exact: true })).toBeVisible();
	await inviteePage.goto(appLink);
	await expect(inviteePage.getByText('This invite has already been used')).toBeVisible();
	await inviteePage.close();
});

test('an invite opens after a restart during sign-in', async ({ page }) => {
	const { account, groupId } = await createOwnedGroup();
	const email = generateEmail('Felix Tran');
	await page.goto(`/invites/${await sendInvite(account, groupId, email)}`);
	await expect(getContinueButton(page)).toBeVisible();

	await page.goto('/');
	await signInThroughApp(page, email);

	await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('a user with another address switches account and returns to the invite', async ({ page }) => {
	const { account, groupId } = await createOwnedGroup();
	const email = generateEmail('Felix Tran');
	const token = await sendInvite(account, groupId, email);
	await openApp(page, { account: await createAccount('Ada Park') }, `/invites/${token}`);
	await expect(page.getByText('This invite was sent to another address')).toBeVisible();

	await page.getByRole('button', { name: 'Switch account' }).tap();
	await signInThroughApp(page, email);

	await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('the link of a revoked invite stops working', async ({ page }) => {
	const group = await createOwnedGroup();
	const email = generateEmail('Felix Tran');
	await sendInvite(group.account, group.groupId, email);
	await openApp(page, group, '/more/members');

	await selectRowAction(page, email, 'Revoke invite');
	await page.getByRole('button', { name: 'Revoke', exact: true }).tap();
	await expect(page.getByText('Pending invites')).toBeHidden();

	await page.goto(await waitForInviteLink(email));
	await expect(page.getByRole('heading')).toHaveText('This invite was revoked');
});
