import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';
import { captureLoadStates, captureScreen } from '../support/screenshots';

const LONG_GROUP_NAME = 'Interventional Cardiology and Electrophysiology of Riverside';

test('Print and export', async ({ page, context }) => {
	await openApp(page, await createOwnedGroup(), '/more/export');
	await expect(page.getByText('QR code poster')).toBeVisible();
	await captureScreen(page, 'export');
	await tapButton(page, 'Add to your calendar');
	await captureScreen(page, 'export-subscriptions');
	await tapButton(page, 'Cancel');
	await tapButton(page, 'Month on one page');
	await captureScreen(page, 'export-month');
	await tapButton(page, 'Close');
	await tapButton(page, 'Spreadsheet');
	await captureScreen(page, 'export-spreadsheet');
	await tapButton(page, 'Close');
	await context.setOffline(true);
	await expect(page.getByRole('button', { name: 'QR code poster' })).toBeDisabled();
	await captureScreen(page, 'export-offline');
});

test('calendar subscription', async ({ page }) => {
	async function openSheet() {
		await tapButton(page, 'Add to your calendar');
		await tapButton(page, 'Everyone’s call');
	}

	await openApp(page, await createOwnedGroup({ name: LONG_GROUP_NAME }), '/more/export');
	await openSheet();
	await expect(page.getByText('Subscribe once')).toBeVisible();
	await captureScreen(page, 'subscription-empty');
	await tapButton(page, 'Create my link');
	await tapButton(page, 'Turn off this link');
	await captureScreen(page, 'subscription-revoke');
	await tapButton(page, 'Cancel');
	await captureScreen(page, 'subscription');
	await captureLoadStates(page, 'subscription', /\/feed$/, openSheet);
});
