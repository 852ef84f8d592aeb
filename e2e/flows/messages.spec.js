import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { openApp, test } from '../support/app';
import { createOwnedGroup } from '../support/groups';
import { postMessage, sendMessageFromApp } from '../support/messages';

let owner;

test.beforeEach(async () => {
	owner = await createOwnedGroup();
});

test('two members exchange messages live', async ({ browser, page }) => {
	const colleague = await owner.addSignedInMember('Ben Lindqvist');
	const colleaguePage = await browser.newPage();
	await openApp(page, owner, '/messages');
	await openApp(colleaguePage, colleague, '/messages');
	await expect(colleaguePage.getByText('No messages yet')).toBeVisible();

	await sendMessageFromApp(page, 'Who has Friday?');
	await expect(colleaguePage.getByLabel('Amara Okafor: Who has Friday?')).toBeVisible();
	await sendMessageFromApp(colleaguePage, 'I do.');

	await expect(page.getByLabel('Ben Lindqvist: I do.')).toBeVisible();
	await colleaguePage.close();
});

test('the badge counts messages until the thread is opened', async ({ page }) => {
	const colleague = await owner.addSignedInMember('Ben Lindqvist');
	await openApp(page, colleague, '/more');
	await expect(page.getByRole('tab', { name: 'Messages' })).toBeVisible();
	await postMessage(owner, 'Who has Friday?');

	await page.getByRole('tab', { name: 'Messages, 1 new' }).tap();

	await expect
		.poll(() =>
			colleague.account.sendRequest('GET', `/groups/${owner.groupId}/messages/unread-count`),
		)
		.toEqual({ unreadCount: 0 });
});

test('a message whose response is lost appears once', async ({ page }) => {
	await openApp(page, owner, '/messages');
	await page.route(`${API_URL}/groups/${owner.groupId}/messages`, async (route) => {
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
		await postMessage(owner, `Update ${index}`);
	}
	await openApp(page, owner, '/messages');

	await expect(async () => {
		await page.getByRole('article').last().scrollIntoViewIfNeeded();
		expect(await page.getByText('Update 1', { exact: true }).count()).toBe(1);
	}).toPass();
});
