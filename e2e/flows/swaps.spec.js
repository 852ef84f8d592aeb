import { expect } from '@playwright/test';

import { formatDate, getMonthOfDate } from '../../lib/dates';
import { openApp, test } from '../support/app';
import { getDateFromToday } from '../support/dates';
import { createSwapGroup } from '../support/swaps';

const [DATE, RETURN_DATE] = [3, 6].map(getDateFromToday);

/** Ben holds DATE and Carmen RETURN_DATE, in complete months. */
async function createTradeGroup() {
	const group = await createSwapGroup();
	await group.assignDay(DATE, group.ben.memberId);
	await group.assignDay(RETURN_DATE, group.carmen.memberId);
	for (const month of new Set([DATE, RETURN_DATE].map(getMonthOfDate))) {
		await group.completeMonth(month);
	}
	return group;
}

const requestTrade = ({ createSwap, ben, carmen }) => createSwap(ben, DATE, carmen, RETURN_DATE);

async function createAcceptedTrade() {
	const group = await createTradeGroup();
	const swap = await requestTrade(group);
	await group.decideSwap(group.carmen, swap, 'accept');
	return { group, swap };
}

test('a member requests a trade in three taps', async ({ page }) => {
	const { ben } = await createTradeGroup();
	await openApp(page, ben, '/my-schedule');

	await page.getByRole('button', { name: /7:00 AM/ }).tap();
	await page.getByRole('button', { name: 'Carmen Ruiz' }).tap();
	await page.getByRole('button', { name: `Trade for ${formatDate(RETURN_DATE)}` }).tap();

	await expect(page.getByText('Swap requested')).toBeVisible();
});

test('the recipient opens a trade from the badge and accepts it', async ({ page }) => {
	const group = await createTradeGroup();
	await requestTrade(group);
	await openApp(page, group.carmen);

	await page.getByRole('tab', { name: 'More, 1 new' }).tap();
	await page.getByRole('button', { name: /Swaps/ }).tap();
	await page.getByRole('button', { name: /^Accept/ }).tap();

	await expect(
		page.getByText('Both calls stay as they are until the Owner approves.'),
	).toBeVisible();
});

test('the Owner’s approval of a trade changes both days of the public page', async ({ page }) => {
	const { group } = await createAcceptedTrade();
	await openApp(page, group, '/more/swaps');

	await page.getByRole('button', { name: /^Approve/ }).tap();
	await expect(page.getByText('No requests in Cardiology')).toBeVisible();

	await page.goto((await group.sendRequest('GET', '/public-link')).url);
	const getDayRow = (day) =>
		page.getByRole('listitem').filter({ hasText: new RegExp(`${formatDate(day, 'MMM d')}\\D`) });
	await expect(getDayRow(DATE)).toContainText('Carmen Ruiz');
	await expect(getDayRow(RETURN_DATE)).toContainText('Ben Lindqvist');
});

test('an approved trade changes the requester’s next call without a reload', async ({ page }) => {
	const { group, swap } = await createAcceptedTrade();
	await openApp(page, group.ben, '/my-schedule');
	await expect(page.getByText(formatDate(DATE, 'EEEE, MMM d'))).toBeVisible();

	await group.decideSwap(group.owner, swap, 'approve');

	await expect(page.getByText(formatDate(RETURN_DATE, 'EEEE, MMM d'))).toBeVisible();
});

test('a call can be offered and withdrawn while no group is selected', async ({ page }) => {
	const { ben, assignDay } = await createSwapGroup();
	await assignDay(DATE, ben.memberId);
	await openApp(page, ben, '/groups/my-schedule');

	await page.getByRole('button', { name: /7:00 AM/ }).tap();
	await page.getByRole('button', { name: /Offer to everyone/ }).tap();
	await page.getByRole('button', { name: 'Send offer' }).tap();
	await page.getByRole('button', { name: /Swap requested/ }).tap();
	await page.getByRole('button', { name: /^Withdraw/ }).tap();

	await expect(page.getByRole('button', { name: /Offer to everyone/ })).toBeVisible();
});
