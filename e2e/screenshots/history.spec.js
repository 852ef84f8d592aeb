import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { getRelativeMonth } from '../support/dates';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { createSwapGroup } from '../support/swaps';

test('History', async ({ page }) => {
	const group = await createSwapGroup();
	const { ben } = group;
	const month = getRelativeMonth(2);
	await openApp(page, group, '/more/history');
	await expect(page.getByText('No changes yet')).toBeVisible();
	await captureScreen(page, 'history-empty');

	await group.applyAutofill(month);
	await group.assignDay(`${month}-10`, ben.memberId);
	await group.assignDay(`${month}-20`, group.memberId);
	await group.completeMonth(month);
	const swap = await group.createSwap(ben, `${month}-10`, group.owner, `${month}-20`);
	await group.decideSwap(group.owner, swap, 'accept');
	await group.sendRequest('POST', `/months/${month}/unlock`);
	const slot = { positionId: group.positionId, date: `${month}-20` };
	await group.sendRequest('POST', '/covers', {
		...slot,
		memberId: group.memberId,
		startTime: '13:00',
	});
	await group.sendRequest('PUT', `/positions/${group.positionId}`, {
		name: 'Call',
		points: { sat: 2 },
	});
	await expect(page.getByText('Settings changed')).toBeVisible();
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
