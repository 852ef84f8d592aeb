import { expect } from '@playwright/test';

import { createAccount, signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { captureLoadStates, captureScreen } from '../support/screenshots';

test('Group Picker', async ({ page }) => {
	await openApp(page, await signInToSeededGroup('covering'), '/groups');
	await expect(page.getByText('Heart Center')).toBeVisible();
	await captureScreen(page, 'group-picker');
	await captureLoadStates(page, 'group-picker', /^\/groups$/);
});

test('Create group', async ({ page }) => {
	await openApp(page, { account: await createAccount('Ada Park') });
	await page.getByRole('button', { name: 'Create group' }).tap();
	await page.getByLabel('Group name').fill('C');
	await page.getByRole('button', { name: 'Save' }).tap();
	await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
	await captureScreen(page, 'create-group-invalid');
	await page.getByRole('button', { name: 'Close' }).tap();
	await captureScreen(page, 'discard-changes');
});
