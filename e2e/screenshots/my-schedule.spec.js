import { expect } from '@playwright/test';

import { addDaysToDate, formatDate } from '../../lib/dates';
import { createAccount, signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { getDateFromToday } from '../support/dates';
import { LONG_NAME } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { createSwapGroup } from '../support/swaps';

test('My schedule in two groups', async ({ page }) => {
	await openApp(page, await signInToSeededGroup('covering'), '/my-schedule');
	await expect(
		page.getByText(/Your next call|You are on call now|No call coming up/),
	).toBeVisible();
	await captureScreen(page, 'my-schedule');
	await captureLoadStates(page, 'my-schedule', /^\/me\/schedule$/);
});

test('My schedule with a block, covers and changes', async ({ page }) => {
	const group = await createSwapGroup({ site: 'Riverside Medical Center' });
	const { ben, carmen } = group;
	const longNameMember = await group.addSignedInMember(LONG_NAME);
	const friday = Array.from({ length: 7 }, (_, index) => getDateFromToday(3 + index)).find(
		(date) => formatDate(date, 'EEE') === 'Fri',
	);
	const getDate = (offset) => addDaysToDate(friday, offset);
	await group.setPattern({ blocks: [{ days: ['fri', 'sat', 'sun'] }] });
	for (const offset of [-1, 0, 1, 2, 4, 10]) {
		await group.assignDay(getDate(offset), ben.memberId);
	}
	for (const offset of [-1, 6]) {
		await group.assignDay(getDate(offset), carmen.memberId);
	}
	await group.assignCover(getDate(4), longNameMember, { startTime: '13:00', endTime: '19:00' });
	await group.assignCover(getDate(6), ben, { startTime: '17:00' });
	await group.addVacation(ben.memberId, getDate(10), getDate(12));

	await openApp(page, ben, '/my-schedule');
	await expect(page.getByText('No longer yours')).toBeVisible();
	await captureScreen(page, 'my-schedule-changes');
});

test('My schedule without calls', async ({ page }) => {
	await openApp(page, { account: await createAccount('Ada Park') }, '/groups/my-schedule');
	await expect(page.getByText('No call coming up')).toBeVisible();
	await captureScreen(page, 'my-schedule-empty');
});

test('Reminder settings', async ({ page }) => {
	await openApp(page, { account: await createAccount('Ada Park') }, '/groups/settings');
	await page.getByText('Appearance').scrollIntoViewIfNeeded();
	await expect(page.getByText('Reminder time')).toBeVisible();
	await captureScreen(page, 'settings-reminders');
});
