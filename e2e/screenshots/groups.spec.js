import { expect } from '@playwright/test';

import { createAccount, createGroup, signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';
import { DEPARTMENT_NAMES, LONG_GROUP_NAME, POSITION_NAMES } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';

async function captureDialog(page, buttonName, screenshotName, closeLabel = 'Close') {
	await tapButton(page, buttonName);
	await captureScreen(page, screenshotName);
	await tapButton(page, closeLabel);
}

test('Group Picker', async ({ page }) => {
	await openApp(page, await signInToSeededGroup('covering'), '/groups');
	await expect(page.getByText('Heart Center')).toBeVisible();
	await captureScreen(page, 'group-picker');
	await captureLoadStates(page, 'group-picker', /^\/groups$/);
});

test('group switcher', async ({ page }) => {
	const account = await createAccount('Ada Park');
	await createGroup(account);
	const group = await createGroup(account, {
		name: LONG_GROUP_NAME,
		site: 'Riverside Medical Center',
	});
	await openApp(page, { account, groupId: group.id });
	await tapButton(page, 'switch group');
	await expect(page.getByRole('radio', { name: LONG_GROUP_NAME })).toBeChecked();
	await captureScreen(page, 'group-switcher');
});

test('Create group', async ({ page }) => {
	await openApp(page, { account: await createAccount('Ada Park') });
	await expect(page.getByText('Create or join a group')).toBeVisible();
	await captureScreen(page, 'group-picker-empty');
	await tapButton(page, 'Create group');
	await page.getByLabel('Group name').fill('C');
	await tapButton(page, 'Save');
	await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
	await captureScreen(page, 'create-group-invalid');
	await captureDialog(page, 'Close', 'discard-changes', 'Keep editing');
	await captureDialog(page, 'Time zone', 'time-zone');
	await captureDialog(page, 'Shift start', 'shift-start');
	await tapButton(page, 'Holidays');
	await captureScreen(page, 'holidays');
	await tapButton(page, 'Add your own holiday');
	await page.getByRole('radio', { name: 'A weekday' }).tap();
	await captureScreen(page, 'custom-holiday');
});

test('Group settings', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/more/group-settings');
	await expect(page.getByText('Details and holidays')).toBeVisible();
	await captureScreen(page, 'group-settings');
	await captureDialog(page, 'Details and holidays', 'edit-group');
	await captureDialog(page, 'Rules', 'group-rules');
	await captureDialog(page, 'Add position', 'add-position');
	await captureDialog(page, 'Delete group', 'delete-group', 'Cancel');
});

test('Group settings with six positions and 40 members', async ({ page }) => {
	const group = await createOwnedGroup({ name: LONG_GROUP_NAME, colleagueNames: DEPARTMENT_NAMES });
	const eligibleMemberIds = group.colleagueIds.slice(0, 3);
	await group.addPositions(POSITION_NAMES, { isPublic: false, eligibleMemberIds });
	await openApp(page, group, '/more/group-settings');
	await expect(page.getByText('Transplant')).toBeVisible();
	await captureScreen(page, 'group-settings-six-positions');
	await tapButton(page, /^Backup/);
	await captureScreen(page, 'edit-position');
	await captureDialog(page, 'Who takes it', 'eligible-members');
	await tapButton(page, 'Close');
	await tapButton(page, 'Actions for Backup');
	await captureDialog(page, 'Retire', 'retire-position', 'Cancel');
});

test('a form that is refused as stale', async ({ page }) => {
	const group = await createOwnedGroup();
	await openApp(page, group, '/more/group-settings');
	await tapButton(page, /^Primary/);
	await page.getByLabel('Position name').fill('STEMI');
	const changes = { name: 'General', points: { sat: 2 }, isPublic: false };
	await group.sendRequest('PUT', `/positions/${group.positionId}`, changes);
	await tapButton(page, 'Save');
	await expect(page.getByText(/The name is now General/)).toBeVisible();
	await captureScreen(page, 'form-stale');
});
