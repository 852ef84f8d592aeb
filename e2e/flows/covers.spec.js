import { expect } from '@playwright/test';

import { formatDate, getMonthOfDate } from '../../lib/dates';
import { openApp, test } from '../support/app';
import { getDayCell } from '../support/calendar';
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

test('a scheduler assigns part of a call to the member picked in the Day Sheet', async ({
	page,
}) => {
	const group = await createSwapGroup();
	const date = getDateFromToday(3);
	await group.assignDay(date, group.memberId);
	await openApp(page, group, `/?month=${getMonthOfDate(date)}`);
	await getDayCell(page, date).tap();
	await page.getByRole('radio', { name: 'Carmen Ruiz' }).tap();

	await tapButton(page, 'Cover only some hours');
	await tapButton(page, /^From/);
	await page.getByRole('radio', { name: `${formatDate(date, 'EEE')} 7:00 PM` }).tap();
	await tapButton(page, 'Assign cover');

	await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
	await tapButton(page, 'Close');
	await expect(getDayCell(page, date)).toHaveAccessibleName(
		/Amara Okafor, 7:00 AM – 7:00 PM, Carmen Ruiz, Covering for/,
	);
});

test('a scheduler covers the next shift of a final month from On call now', async ({ page }) => {
	const group = await createSwapGroup();
	await group.assignRunningShift(group.ben);
	await openApp(page, group);
	await tapButton(page, 'On call now');
	await tapButton(page, 'Get cover');

	await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last().tap();
	await expect(page.getByRole('radio', { name: 'Whole call' })).toBeChecked();
	await page.getByRole('radio', { name: 'Carmen Ruiz' }).tap();
	await tapButton(page, 'Assign cover');

	await expect(page.getByText('Next: Carmen Ruiz')).toBeVisible();
});
