import { expect } from '@playwright/test';

import { createAccount, createGroup } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { openApp, test } from '../support/app';
import { addSignedInMember } from '../support/members';
import { postMessage, sendMessageFromApp } from '../support/messages';

let owner;
let groupId;

test.beforeEach(async () => {
	owner = await createAccount('Amara Okafor');
	groupId = (await createGroup(owner)).id;
});

test('two members exchange messages live', async ({ browser, page }) => {
	const { account } = await addSignedInMember(owner, groupId, 'Ben Lindqvist');
	const colleaguePage = await browser.newPage();
	await openApp(page, { account: owner, groupId }, '/messages');
	await openApp(colleaguePage, { account, groupId }, '/messages');
	await expect(colleaguePage.getByText('No messages yet')).toBeVisible();

	await sendMessageFromApp(page, 'Who has Friday?');
	await expect(colleaguePage.getByLabel('Amara Okafor: Who has Friday?')).toBeVisible();
	await sendMessageFromApp(colleaguePage, 'I do.');

	await expect(page.getByLabel('Ben Lindqvist: I do.')).toBeVisible();
	await colleaguePage.close();
});

test('the badge counts messages until the thread is opened', async ({ page }) => {
	const { account } = await addSignedInMember(owner, groupId, 'Ben Lindqvist');
	await openApp(page, { account, groupId }, '/more');
	await expect(page.getByRole('tab', { name: 'Messages' })).toBeVisible();
	await postMessage(owner, groupId, 'Who has Friday?');

	await page.getByRole('tab', { name: 'Messages, 1 new' }).tap();

	await expect
		.poll(() => account.sendRequest('GET', `/groups/${groupId}/messages/unread-count`))
		.toEqual({ unreadCount: 0 });
});

test('a message whose response is lost appears once', async ({ page }) => {
	await openApp(page, { account: owner, groupId }, '/messages');
	await page.route(`${API_URL}/groups/${groupId}/messages`, async (route) => {
		if (route.request().method() !== 'POST') {
			return route.continue();
		}
		await route.fetch();
		await route.abort();
	});

	await sendMessageFromApp(page, 'On my way');

	await expect(page.getByLabel(/You: On my way, \d/)).toBeVisible();
	await expect(page.getByRole('article')).toHaveCount(1);
});

test('scrolling back loads earlier messages', async ({ page }) => {
	for (let index = 1; index <= 55; index += 1) {
		await postMessage(owner, groupId, `Update ${index}`);
	}
	await openApp(page, { account: owner, groupId }, '/messages');

	await expect(async () => {
		await page.getByRole('article').last().scrollIntoViewIfNeeded();
		expect(await page.getByText('Update 1', { exact: true }).count()).toBe(1);
	}).toPass();
});
