import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { openApp, test } from '../support/app';
import { getDateFromToday, getRelativeMonth } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { joinGroup } from '../support/members';
import { createSwapGroup } from '../support/swaps';

test('acceptance 12: My schedule lists the calls of both groups by site', async ({ page }) => {
	const account = await createAccount('Elena Petrov');
	const sitesByDay = { 10: 'Riverside Medical Center', 12: 'Lakeview Hospital' };
	for (const [day, site] of Object.entries(sitesByDay)) {
		const group = await createOwnedGroup({ site });
		const memberId = await joinGroup(group.account, group.groupId, account, { isCovering: true });
		await group.assignDay(`${getRelativeMonth(1)}-${day}`, memberId);
	}
	await openApp(page, { account });

	await page.getByRole('button', { name: 'My schedule (all groups)' }).tap();

	for (const [day, site] of Object.entries(sitesByDay)) {
		await expect(page.getByRole('button', { name: new RegExp(` ${day} .*${site}`) })).toBeVisible();
	}
});

test('a lost call is listed until the member has seen it', async ({ page }) => {
	const { ben, carmen, assignDay } = await createSwapGroup();
	await assignDay(getDateFromToday(3), ben.memberId);
	await assignDay(getDateFromToday(3), carmen.memberId);
	await openApp(page, ben, '/my-schedule');
	await expect(page.getByText('No longer yours')).toBeVisible();

	await page.getByRole('tab', { name: 'Messages' }).tap();
	await page.getByRole('tab', { name: 'My schedule' }).tap();

	await expect(page.getByText('No call coming up')).toBeVisible();
});

test('a reminder follows a call that is assigned while the app is open', async ({ page }) => {
	const { ben, assignDay } = await createSwapGroup();
	await openApp(page, ben, '/more');

	await assignDay(getDateFromToday(3), ben.memberId);

	await expect
		.poll(() => page.evaluate(() => window.pushService?.reminders))
		.toMatchObject([{ title: 'Cardiology' }]);
});
