import { expect } from '@playwright/test';

import { createAccount, signInToSeededGroup } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { openApp, test } from '../support/app';
import { createOwnedGroup } from '../support/groups';
import { postMessage, sendMessageFromApp } from '../support/messages';
import { LONG_GROUP_NAME, LONG_NAME } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';

test('Messages', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/messages');
	await expect(page.getByText('Is hand-off still at 7?')).toBeVisible();
	await captureScreen(page, 'messages');
	await captureLoadStates(page, 'messages', /\/messages$/);
});

test('Messages when empty, with long text and with a failed send', async ({ page }) => {
	const group = await createOwnedGroup({ name: LONG_GROUP_NAME });
	const colleague = await group.addSignedInMember(LONG_NAME);
	await openApp(page, group, '/messages');
	await expect(page.getByText('No messages yet')).toBeVisible();
	await captureScreen(page, 'messages-empty');

	await postMessage(colleague, `https://intranet.example/${'directory'.repeat(9)}`);
	await page.route(`${API_URL}/groups/${group.groupId}/messages`, (route) =>
		route.request().method() === 'POST' ? route.fulfill({ status: 500 }) : route.continue(),
	);
	await sendMessageFromApp(page, 'Thanks, I will look at it after rounds.');
	await expect(page.getByText('Not sent')).toBeVisible();
	await page.getByRole('textbox').fill('This draft is longer than the limit. '.repeat(28));
	await captureScreen(page, 'messages-not-sent');
});

test('Settings', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/more/settings');
	await expect(page.getByRole('switch', { name: 'Also by e-mail' })).toBeVisible();
	await captureScreen(page, 'settings');
	await page.getByRole('button', { name: 'Notify me about' }).tap();
	await captureScreen(page, 'settings-notices');
	await page.getByRole('button', { name: 'Close' }).tap();
	await captureLoadStates(page, 'settings', /notice-settings$/);
});

test('Settings without a group', async ({ page }) => {
	await openApp(page, { account: await createAccount(LONG_NAME) }, '/groups/settings');
	await expect(page.getByRole('switch', { name: 'Also by e-mail' })).toBeVisible();
	await captureScreen(page, 'settings-end', page.getByText('Request data deletion'));
	await page.getByRole('button', { name: 'Sign out', exact: true }).tap();
	await captureScreen(page, 'settings-sign-out');
	await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).tap();
	await page.getByRole('button', { name: 'Sign out on all phones' }).tap();
	await captureScreen(page, 'settings-sign-out-all');
});
