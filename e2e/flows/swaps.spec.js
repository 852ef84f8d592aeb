import { expect } from '@playwright/test';

import { formatDate, getMonthOfDate } from '../../lib/dates';
import { openApp, test } from '../support/app';
import { getDateFromToday } from '../support/dates';
import { createSwapGroup } from '../support/swaps';

test('two members trade days in a complete month with the Owner’s approval', async ({
	page,
	browser,
}) => {
	const group = await createSwapGroup();
	const { ben, carmen } = group;
	const [date, returnDate] = [3, 6].map(getDateFromToday);
	await group.assignDay(date, ben.memberId);
	await group.assignDay(returnDate, carmen.memberId);
	for (const month of new Set([date, returnDate].map(getMonthOfDate))) {
		await group.completeMonth(month);
	}

	await test.step('the requester asks in three taps', async () => {
		await openApp(page, ben, '/my-schedule');
		await page.getByRole('button', { name: /7:00 AM/ }).tap();
		await page.getByRole('button', { name: 'Carmen Ruiz' }).tap();
		await page.getByRole('button', { name: `Trade for ${formatDate(returnDate)}` }).tap();
		await expect(page.getByText('Swap requested')).toBeVisible();
	});

	await test.step('the recipient follows the badge and accepts', async () => {
		const recipientPage = await browser.newPage();
		await openApp(recipientPage, carmen);
		await recipientPage.getByRole('tab', { name: 'More, 1 new' }).tap();
		await recipientPage.getByRole('button', { name: /Swaps/ }).tap();
		await recipientPage.getByRole('button', { name: /^Accept/ }).tap();
		await expect(
			recipientPage.getByText('Both calls stay as they are until the Owner approves.'),
		).toBeVisible();
		await recipientPage.close();
	});

	await test.step('the Owner approves', async () => {
		const ownerPage = await browser.newPage();
		await openApp(ownerPage, group, '/more/swaps');
		await ownerPage.getByRole('button', { name: /^Approve/ }).tap();
		await expect(ownerPage.getByText('No requests in Cardiology')).toBeVisible();
		await ownerPage.close();
	});

	await test.step('the requester’s next call changes without a reload', async () => {
		await expect(page.getByText(formatDate(returnDate, 'EEEE, MMM d'))).toBeVisible();
	});

	await test.step('the public page shows both days', async () => {
		await page.goto((await group.sendRequest('GET', '/public-link')).url);
		const getDayRow = (day) =>
			page.getByRole('listitem').filter({ hasText: new RegExp(`${formatDate(day, 'MMM d')}\\D`) });
		await expect(getDayRow(date)).toContainText('Carmen Ruiz');
		await expect(getDayRow(returnDate)).toContainText('Ben Lindqvist');
	});

	const month = await group.sendRequest('GET', `/assignments?month=${getMonthOfDate(date)}`);
	expect(month.status).toBe('complete');
});

test('a call can be offered and withdrawn while no group is selected', async ({ page }) => {
	const { ben, assignDay } = await createSwapGroup();
	await assignDay(getDateFromToday(3), ben.memberId);
	await openApp(page, ben, '/groups/my-schedule');

	await page.getByRole('button', { name: /7:00 AM/ }).tap();
	await page.getByRole('button', { name: /Offer to everyone/ }).tap();
	await page.getByRole('button', { name: 'Send offer' }).tap();
	await page.getByRole('button', { name: /Swap requested/ }).tap();
	await page.getByRole('button', { name: /^Withdraw/ }).tap();

	await expect(page.getByRole('button', { name: /Offer to everyone/ })).toBeVisible();
});
