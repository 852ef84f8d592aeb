import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { dragWeekday } from '../support/gestures';
import { createOwnedGroup } from '../support/groups';

async function openPreferences(page) {
	const group = await createOwnedGroup();
	await openApp(page, group, '/more');
	await page.getByRole('button', { name: 'Preferences' }).tap();
	return group;
}

test('dragging a weekday to the top saves it as the first choice', async ({ page }) => {
	const group = await openPreferences(page);

	const releaseDrag = await dragWeekday(page, 'Thursday', 'Monday');
	await expect(page.getByRole('button', { name: 'Thursday, choice 1 of 7' })).toBeVisible();
	await releaseDrag();
	await page.getByRole('button', { name: 'Save' }).tap();

	await expect(page.getByText('Preferences saved')).toBeVisible();
	const { members } = await group.sendRequest('GET', '');
	expect(members[0].weekdayRank).toEqual([2, 3, 4, 1, 5, 6, 7]);
});

test('leaving Preferences with unsaved changes asks first', async ({ page }) => {
	await openPreferences(page);
	await page.getByRole('button', { name: /^Friday/ }).tap();
	await page.getByRole('button', { name: 'Make first choice' }).tap();

	await page.getByRole('button', { name: 'Back' }).tap();
	await page.getByRole('button', { name: 'Keep editing' }).tap();
	await expect(page.getByRole('button', { name: 'Friday, choice 1 of 7' })).toBeVisible();

	await page.getByRole('button', { name: 'Back' }).tap();
	await page.getByRole('button', { name: 'Discard' }).tap();
	await expect(page).toHaveURL(/\/more$/);
});
