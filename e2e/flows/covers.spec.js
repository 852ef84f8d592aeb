import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { selectRowAction, tapButton } from '../support/controls';
import { getDateFromToday } from '../support/dates';
import { createSwapGroup } from '../support/swaps';

test('a Schedule Editor covers a sick call in a final month in three taps', async ({ page }) => {
	const group = await createSwapGroup({ colleagueNames: ['Felix Tran'] });
	const editor = await group.addSignedInMember('Dev Mehta', 'schedule_editor');
	await group.assignRunningShift(group.ben);
	await openApp(page, editor);

	await tapButton(page, /^Get cover/);
	await page.getByRole('radio', { name: /Felix Tran/ }).tap();
	await tapButton(page, 'Assign cover');

	await expect(page.getByText('Cover assigned to Felix Tran')).toBeVisible();
	await page.goto((await group.sendRequest('GET', '/public-link')).url);
	await expect(page.getByText(/Felix Tran|Ben Lindqvist/).first()).toContainText('Felix Tran');
});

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
