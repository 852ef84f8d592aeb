import { expect } from '@playwright/test';

import { getMonthOfDate } from '../../lib/dates';
import { openApp, test } from '../support/app';
import { applyAutofill } from '../support/history';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { createSwapGroup, getDateFromToday } from '../support/swaps';

test('History', async ({ page }) => {
	const group = await createSwapGroup();
	const { groupId, owner, ben } = group;
	const month = getMonthOfDate(getDateFromToday(40));
	await openApp(page, { ...owner, groupId }, '/more/history');
	await expect(page.getByText('No changes yet')).toBeVisible();
	await captureScreen(page, 'history-empty');

	await applyAutofill(group, month);
	await group.assignDay(`${month}-10`, ben);
	await group.assignDay(`${month}-20`, owner);
	await group.sendOwnerRequest('POST', `/months/${month}/complete`);
	const swap = await group.createSwap(ben, `${month}-10`, owner, `${month}-20`);
	await group.decideSwap(owner, swap, 'accept');
	await group.sendOwnerRequest('POST', `/months/${month}/unlock`);
	await expect(page.getByText(/\d unlocked$/)).toBeVisible();
	await captureScreen(page, 'history');

	await page.getByRole('button', { name: /^Auto-fill By/ }).tap();
	await expect(page.getByText(/^Open →/).first()).toBeVisible();
	await captureScreen(page, 'history-changes');
	await page.getByRole('button', { name: 'Undo auto-fill' }).tap();
	await expect(page.getByText('Undo this auto-fill?')).toBeVisible();
	await captureScreen(page, 'history-undo');
	await page.getByRole('button', { name: 'Cancel' }).tap();
	await page.getByRole('button', { name: 'Close' }).tap();
	await captureLoadStates(page, 'history', /\/history$/);
});
