import { expect } from '@playwright/test';

import { getMonthOfDate } from '../../lib/dates';
import { openApp, test } from '../support/app';
import { getDayCell } from '../support/calendar';
import { selectRowAction, tapButton } from '../support/controls';
import { getDateFromToday } from '../support/dates';
import { LONG_NAME } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { createSwapGroup } from '../support/swaps';

test('Get cover during a shift', async ({ page }) => {
	const group = await createSwapGroup({ colleagueNames: ['Felix Tran', LONG_NAME] });
	await group.assignRunningShift(group.owner);
	await group.addVacation(group.carmen.memberId, getDateFromToday(-1), getDateFromToday(2));
	const openSheet = () => tapButton(page, /Now/);

	await openApp(page, group, '/my-schedule');
	await openSheet();
	await page.getByRole('radio', { name: /Ask everyone/ }).tap();
	await captureScreen(page, 'cover-request');
	await page.getByRole('radio', { name: 'Assign directly' }).tap();
	await page.getByRole('radio', { name: /Felix Tran/ }).tap();
	await captureScreen(page, 'cover-assignment');
	await page.getByRole('radio', { name: 'Ask a colleague' }).tap();
	await page.getByRole('radio', { name: /Ben Lindqvist/ }).tap();
	await tapButton(page, 'Send request');
	await expect(page.getByRole('dialog')).toBeHidden();
	await openSheet();
	await expect(page.getByRole('button', { name: /^Withdraw/ })).toBeVisible();
	await captureScreen(page, 'cover-requested');
	await captureLoadStates(page, 'cover', /\/cover-options$/, openSheet);
});

test('Get cover for a covered call', async ({ page }) => {
	const group = await createSwapGroup();
	const date = getDateFromToday(3);
	await group.assignDay(date, group.ben.memberId);
	await group.assignCover(date, await group.addSignedInMember(LONG_NAME), { startTime: '19:00' });

	await openApp(page, group.ben, '/my-schedule');
	await tapButton(page, /7:00 AM/);
	await tapButton(page, /Get cover/);
	await page.getByRole('radio', { name: 'Set times' }).tap();
	await captureScreen(page, 'cover-times');
	await selectRowAction(page, `cover by ${LONG_NAME}`, 'Remove cover');
	await captureScreen(page, 'cover-removal');
});

test('Get cover as a scheduler', async ({ page }) => {
	const group = await createSwapGroup();
	const date = getDateFromToday(3);
	await group.assignDay(date, group.ben.memberId);
	await openApp(page, group, `/?month=${getMonthOfDate(date)}`);
	await getDayCell(page, date).tap();
	await page.getByRole('radio', { name: 'Carmen Ruiz' }).tap();
	await captureScreen(page, 'day-sheet-reassigned');
	await tapButton(page, 'Cover only some hours');
	await expect(page.getByRole('button', { name: 'Assign cover' })).toBeEnabled();
	await captureScreen(page, 'cover-some-hours');

	await group.assignRunningShift(group.ben);
	await page.reload();
	await tapButton(page, 'On call now');
	await tapButton(page, 'Get cover');
	await expect(page.getByRole('radio', { name: 'From now' })).toBeVisible();
	await captureScreen(page, 'cover-on-call');
});
