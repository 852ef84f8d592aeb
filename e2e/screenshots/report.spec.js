import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';
import { LONG_NAME, PRACTICE_NAMES } from '../support/names';
import { createScheduledGroup } from '../support/publicPage';
import { captureLoadStates, captureScreen } from '../support/screenshots';

test('Call report', async ({ page }) => {
	const group = await createScheduledGroup([LONG_NAME, ...PRACTICE_NAMES], ['Backup']);
	await openApp(page, group, '/more/export');
	await tapButton(page, 'Call report');
	await expect(page.getByText(LONG_NAME)).toBeVisible();
	await captureScreen(page, 'report');
	await tapButton(page, LONG_NAME);
	await expect(page.getByRole('heading', { name: 'By month' })).toBeVisible();
	await captureScreen(page, 'report-member');
	await tapButton(page, 'Close');
	await tapButton(page, 'Dates');
	await captureScreen(page, 'report-dates');
	await tapButton(page, 'Close');
	await captureLoadStates(page, 'report', /\/report$/);
});

test('Call report without calls', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/report');
	await expect(page.getByText('No calls on these dates')).toBeVisible();
	await captureScreen(page, 'report-empty');
});
