import { expect } from '@playwright/test';

import { createAccount, createGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';

const getSwitcher = (page, groupName) =>
	page.getByRole('button', { name: `${groupName}, switch group` });

test('acceptance 1: a new user creates a group and is listed as its Owner', async ({ page }) => {
	await openApp(page, { account: await createAccount('Ada Park') });
	await expect(page.getByText('Create or join a group')).toBeVisible();

	await tapButton(page, 'Create group');
	await page.getByLabel('Group name').fill('Cardiology');
	await tapButton(page, 'Save');

	await expect(getSwitcher(page, 'Cardiology')).toBeVisible();
	await expect(page.getByRole('button', { name: 'Auto-fill month' })).toBeVisible();
	await expect(page.getByText('AP', { exact: true })).toHaveCount(0);
	await page.getByRole('tab', { name: 'More' }).tap();
	await tapButton(page, 'All groups');
	await expect(page.getByRole('button', { name: 'Cardiology Owner' })).toBeVisible();
});

test('the switcher creates a second group and returns to the first', async ({ page }) => {
	await openApp(page, await createOwnedGroup());

	await getSwitcher(page, 'Cardiology').tap();
	await tapButton(page, 'Create group');
	await page.getByLabel('Group name').fill('Neurology');
	await tapButton(page, 'Save');
	await getSwitcher(page, 'Neurology').tap();
	await page.getByRole('radio', { name: 'Cardiology' }).tap();

	await expect(getSwitcher(page, 'Cardiology')).toBeVisible();
});

test('the picker opens the Calendar on each visit', async ({ page }) => {
	const group = await createOwnedGroup();
	await createGroup(group.account, { name: 'Neurology' });
	await openApp(page, group);

	for (const groupName of ['Neurology', 'Cardiology', 'Cardiology']) {
		await page.getByRole('tab', { name: 'More' }).tap();
		await tapButton(page, 'All groups');
		await tapButton(page, `${groupName} Owner`);

		await expect(getSwitcher(page, groupName)).toBeVisible();
	}
});

test('the Owner saves a searched time zone', async ({ page }) => {
	const { account, groupId } = await createOwnedGroup();
	await openApp(page, { account, groupId }, '/more/group-settings');

	await tapButton(page, 'Details and holidays');
	await tapButton(page, 'Time zone');
	await page.getByLabel('Search').fill('pacific');
	await page.getByRole('radio', { name: 'Los Angeles' }).tap();
	await tapButton(page, 'Save');

	await expect
		.poll(() => account.sendRequest('GET', `/groups/${groupId}`))
		.toMatchObject({ timeZone: 'America/Los_Angeles' });
});

test('the Owner saves a custom holiday', async ({ page }) => {
	const { account, groupId } = await createOwnedGroup();
	await openApp(page, { account, groupId }, '/more/group-settings');

	await tapButton(page, 'Details and holidays');
	await tapButton(page, '6 selected');
	await tapButton(page, 'Add your own holiday');
	await page.getByLabel('Holiday name').fill('Easter Monday');
	await page.getByRole('radio', { name: 'Easter' }).tap();
	await tapButton(page, 'Increase Days before or after');
	await tapButton(page, 'Add holiday');
	await expect(page.getByRole('checkbox', { name: '1 day after Easter Sunday' })).toBeChecked();
	await tapButton(page, 'Done');
	await tapButton(page, 'Save');

	await expect(getSwitcher(page, 'Cardiology')).toBeVisible();
	const group = await account.sendRequest('GET', `/groups/${groupId}`);
	expect(group.holidays[1]).toMatchObject({ label: 'Easter Monday', rule: 'EASTER+1' });
});

test('the Owner adds a position', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/group-settings');

	await tapButton(page, 'Add position');
	await page.getByLabel('Position name').fill('Backup');
	await tapButton(page, 'Save');

	await expect(page.getByRole('button', { name: 'Actions for Backup' })).toBeVisible();
});

test('the Owner retires a position', async ({ page }) => {
	const group = await createOwnedGroup();
	await group.addPositions(['Backup']);
	await openApp(page, group, '/more/group-settings');

	await tapButton(page, 'Actions for Backup');
	await tapButton(page, 'Retire');
	await tapButton(page, 'Retire position');

	await expect(page.getByRole('heading', { name: 'Retired positions' })).toBeVisible();
});

test('deleting a group returns the Owner to the picker', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/group-settings');

	await tapButton(page, 'Delete group');
	await tapButton(page, /^Delete$/);

	await expect(page.getByText('Create or join a group')).toBeVisible();
});

test('deleting a group returns a member’s open app to the picker', async ({ page }) => {
	const group = await createOwnedGroup();
	await openApp(page, await group.addSignedInMember('Ben Lindqvist'));
	await expect(getSwitcher(page, 'Cardiology')).toBeVisible();

	await group.sendRequest('DELETE', '');

	await expect(page.getByText('Create or join a group')).toBeVisible();
});
