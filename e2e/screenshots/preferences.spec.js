import { expect } from '@playwright/test';

import { signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { dragWeekday } from '../support/gestures';
import { createOwnedGroup } from '../support/groups';
import { captureLoadStates, captureScreen } from '../support/screenshots';

test('Preferences', async ({ page }) => {
	const group = await createOwnedGroup();
	await openApp(page, await group.addSignedInMember('Dev Mehta'), '/more/preferences');
	await expect(page.getByText('No ranking')).toBeVisible();
	await captureScreen(page, 'preferences-empty');

	const releaseDrag = await dragWeekday(page, 'Thursday', 'Tuesday');
	await releaseDrag();
	await captureScreen(page, 'preferences');
	await captureLoadStates(page, 'preferences', /\/preferences$/);
});

test('Preferences of another member', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/more/preferences');
	await page.getByRole('button', { name: 'Amara Okafor' }).tap();
	await page.getByRole('radio', { name: 'Dev Mehta' }).tap();
	await expect(page.getByText('ranks their own days')).toBeVisible();
	await captureScreen(page, 'preferences-other-member');
});
