import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { selectRowAction, tapButton } from '../support/controls';
import { getDateFromToday } from '../support/dates';
import { createSwapGroup } from '../support/swaps';

test('a colleague’s acceptance covers a running shift at once', async ({ page, browser }) => {
	const group = await createSwapGroup();
	await group.assignRunningShift(group.ben);
	await openApp(page, group.ben, '/my-schedule');
	await tapButton(page, /Now/);
	await page.getByRole('radio', { name: /Ask everyone/ }).tap();
	await tapButton(page, 'Send request');
	await expect(page.getByText('Cover requested')).toBeVisible();

	const colleaguePage = await browser.newPage();
	await openApp(colleaguePage, group.carmen, '/more/swaps');
	await tapButton(colleaguePage, /^Accept cover/);

	await expect(page.getByText(/^Carmen Ruiz covers/)).toBeVisible();
	await colleaguePage.close();
});

test('a holder removes the cover of their call', async ({ page }) => {
	const group = await createSwapGroup();
	const date = getDateFromToday(3);
	await group.assignDay(date, group.ben.memberId);
	await group.assignCover(date, group.carmen);
	await openApp(page, group.ben, '/my-schedule');
	await tapButton(page, /Covered for you/);

	await selectRowAction(page, 'cover by Carmen Ruiz', 'Remove cover');
	await expect(page.getByText(/goes back to Ben Lindqvist/)).toBeVisible();
	await tapButton(page, 'Remove cover');

	await expect(page.getByText('Cover removed')).toBeVisible();
	await expect(page.getByText(/Covered for you/)).toBeHidden();
});
