import { expect } from '@playwright/test';

import { createAccount, generateEmail } from '../support/accounts';
import { openApp, test } from '../support/app';
import {
	createOwnerWithGroup,
	selectRowAction,
	sendInvite,
	waitForInviteLink,
} from '../support/members';

const CONTINUE_BUTTON = { name: 'Continue with Microsoft organization account' };

async function signInThroughApp(page, email) {
	await page.getByRole('button', CONTINUE_BUTTON).tap();
	await page.getByLabel('Any other address').fill(email);
	await page.getByRole('button', { name: 'Sign in' }).tap();
}

test('acceptance 7: an invite creates the membership with its role, once', async ({
	page,
	browser,
}) => {
	const email = generateEmail('Felix Tran');
	await openApp(page, await createOwnerWithGroup(), '/more/members');
	await page.getByRole('button', { name: 'Invite by e-mail' }).tap();
	await page.getByLabel('E-mail addresses').fill(email);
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
	const { account, groupId } = await createOwnerWithGroup();
	const email = generateEmail('Felix Tran');
	await page.goto(`/invites/${await sendInvite(account, groupId, email)}`);
	await expect(page.getByRole('button', CONTINUE_BUTTON)).toBeVisible();

	await page.goto('/');
	await signInThroughApp(page, email);

	await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('a user with another address switches account and returns to the invite', async ({ page }) => {
	const { account, groupId } = await createOwnerWithGroup();
	const email = generateEmail('Felix Tran');
	const token = await sendInvite(account, groupId, email);
	await openApp(page, { account: await createAccount('Ada Park') }, `/invites/${token}`);
	await expect(page.getByText('This invite was sent to another address')).toBeVisible();

	await page.getByRole('button', { name: 'Switch account' }).tap();
	await signInThroughApp(page, email);

	await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('the link of a revoked invite stops working', async ({ page }) => {
	const owner = await createOwnerWithGroup();
	const email = generateEmail('Felix Tran');
	await sendInvite(owner.account, owner.groupId, email);
	await openApp(page, owner, '/more/members');

	await selectRowAction(page, email, 'Revoke invite');
	await page.getByRole('button', { name: 'Revoke', exact: true }).tap();
	await expect(page.getByText('Pending invites')).toBeHidden();

	await page.goto(await waitForInviteLink(email));
	await expect(page.getByRole('heading')).toHaveText('This invite was revoked');
});
