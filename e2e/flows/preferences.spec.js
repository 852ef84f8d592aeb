import { expect } from '@playwright/test';

import { createAccount, createGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { dragWeekday } from '../support/preferences';

async function openPreferences(page) {
	const account = await createAccount('Amara Okafor');
	const group = await createGroup(account);
	await openApp(page, { account, groupId: group.id }, '/more');
	await page.getByRole('button', { name: 'Preferences' }).tap();
	return { account, group };
}

test('dragging a weekday to the top saves it as the first choice', async ({ page }) => {
	const { account, group } = await openPreferences(page);

	const releaseDrag = await dragWeekday(page, 'Thursday', 'Monday');
	await expect(page.getByRole('button', { name: 'Thursday, choice 1 of 7' })).toBeVisible();
	await releaseDrag();
	await page.getByRole('button', { name: 'Save' }).tap();

	await expect(page.getByText('Preferences saved')).toBeVisible();
	const { members } = await account.sendRequest('GET', `/groups/${group.id}`);
	expect(members[0].weekdayRank).toEqual([2, 3, 4, 1, 5, 6, 7]);
});

test('leaving Preferences with unsaved changes asks first', async ({ page }) => {
	await openPreferences(page);
	await page.getByRole('checkbox', { name: 'Never on Friday' }).tap();

	await page.getByRole('button', { name: 'Back' }).tap();
	await page.getByRole('button', { name: 'Keep editing' }).tap();
	await expect(page.getByRole('checkbox', { name: 'Never on Friday' })).toBeChecked();

	await page.getByRole('button', { name: 'Back' }).tap();
	await page.getByRole('button', { name: 'Discard' }).tap();
	await expect(page).toHaveURL(/\/more$/);
});
