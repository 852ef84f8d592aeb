import { expect } from '@playwright/test';

import { createGroup } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { openApp, test } from '../support/app';
import { NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { postMessage } from '../support/messages';
import { getContinueButton } from '../support/signIn';

let owner;
let account;
let groupId;

test.beforeEach(async () => {
	owner = await createOwnedGroup();
	({ account, groupId } = await owner.addSignedInMember('Ben Lindqvist'));
});

async function openRegisteredApp(page, selectedGroupId, path) {
	const registration = page.waitForResponse(`${API_URL}/me/device`, { timeout: 0 });
	await openApp(page, { account, groupId: selectedGroupId }, path);
	await registration;
}

const setLaunchNotice = (page, notice) =>
	page.addInitScript((launchNotice) => Object.assign(window, { launchNotice }), notice);

const completeMarch = () => owner.completeMonth(`${NEXT_YEAR}-03`);

const listNoticeTexts = (page) =>
	page.evaluate(() => window.pushService?.presentedNotices.map(({ title, body }) => [title, body]));

test('acceptance 10: the completion notice has only the group name and month', async ({ page }) => {
	await openRegisteredApp(page, groupId);

	await completeMarch();

	await expect
		.poll(() => listNoticeTexts(page))
		.toEqual([['Cardiology', 'March schedule is final']]);
});

test('a notice that was sent while the app was closed is presented at launch', async ({ page }) => {
	await openRegisteredApp(page, groupId);
	await page.goto('about:blank');
	await completeMarch();

	await page.goto('/');

	await expect.poll(() => listNoticeTexts(page)).toHaveLength(1);
});

test('tapping a notice opens its month in its group', async ({ page }) => {
	const otherGroup = await createGroup(account, { name: 'Heart Center' });
	await openRegisteredApp(page, otherGroup.id, '/more/settings');
	await completeMarch();
	await expect.poll(() => listNoticeTexts(page)).toHaveLength(1);

	await page.evaluate(() => window.pushService.tapNotice(window.pushService.presentedNotices[0]));

	await expect(page.getByRole('button', { name: 'Cardiology, switch group' })).toBeVisible();
	await expect(page.getByText(`March ${NEXT_YEAR}`, { exact: true })).toBeVisible();
});

test('a tap that launches the app opens its screen in a group that is not cached', async ({
	page,
}) => {
	await setLaunchNotice(page, { kind: 'message_created', groupId });

	await openApp(page, { account });

	await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a tap that launches the app opens its screen in a cached group', async ({ page }) => {
	await openApp(page, { account, groupId });
	await page.waitForFunction(() => localStorage.getItem('evencall.queries')?.includes('details'));
	await setLaunchNotice(page, { kind: 'time_off_approved', groupId });

	await page.reload();

	await expect(page.getByRole('heading', { name: 'Time Out', exact: true })).toBeVisible();
});

test('a switch in Settings stops its notices', async ({ page }) => {
	await openRegisteredApp(page, null, '/groups/settings');
	const save = page.waitForResponse(`${API_URL}/me/notice-settings/month_completed`);
	await page.getByRole('button', { name: 'Notify me about' }).tap();
	await page.getByRole('switch', { name: 'Month is final' }).tap();
	await save;

	await completeMarch();
	await postMessage(owner, 'March is done.');

	await expect.poll(() => listNoticeTexts(page)).toEqual([['Cardiology', 'New message']]);
});

test('Sign out revokes the bearer token', async ({ page }) => {
	await openRegisteredApp(page, groupId, '/more/settings');

	await page.getByRole('button', { name: 'Sign out', exact: true }).tap();
	await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();

	await expect(getContinueButton(page)).toBeVisible();
	await expect(account.sendRequest('GET', '/me/notices')).rejects.toThrow('status=401');
});
