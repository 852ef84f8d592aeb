import { expect } from '@playwright/test';

import { signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { captureScreen } from '../support/screenshots';

test('Sign-in', async ({ page }) => {
	await page.goto('/');
	await expect(page.getByText('Fill a month in one tap')).toBeVisible();
	await captureScreen(page, 'sign-in');
});

test('Sign-in after a failure', async ({ page }) => {
	await page.goto('/sign-in?error=conditional_access_blocked');
	await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
	await captureScreen(page, 'sign-in-error');
});

test('More', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/more');
	await expect(page.getByText('Time Out')).toBeVisible();
	await captureScreen(page, 'more');
});
