import { expect } from '@playwright/test';

import { createAccount, generateEmail } from '../support/accounts';
import { openApp, test } from '../support/app';
import { getContinueButton, signInThroughApp } from '../support/signIn';

test('a new user stays signed in after the app restarts', async ({ page }) => {
	await page.goto('/');
	await signInThroughApp(page, generateEmail('Ada Park'));
	await expect(page.getByText('Create or join a group')).toBeVisible();

	await page.reload();

	await expect(page.getByText('Create or join a group')).toBeVisible();
});

test('a failed sign-in shows its cause and a retry button', async ({ page }) => {
	await page.goto('/');
	await getContinueButton(page).tap();
	await page.getByRole('button', { name: 'Needs admin consent' }).tap();

	await expect(page.getByText('Your IT department needs to approve Evencall')).toBeVisible();
	await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('a revoked token returns the user to Sign-in', async ({ page }) => {
	const account = await createAccount('Ada Park');
	await account.sendRequest('DELETE', '/auth/session');

	await openApp(page, { account });

	await expect(page.getByText('You were signed out.')).toBeVisible();
});
