import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { selectRowAction, tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';

async function createGroupWithColleague() {
	const owner = await createOwnedGroup();
	return { owner, colleague: await owner.addSignedInMember('Ben Lindqvist') };
}

test('the Owner adds a pasted list of colleagues', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/members');

	await page.getByRole('button', { name: 'Add by name' }).tap();
	await page.getByLabel('Names').fill('Ben Lindqvist\nCarmen Ruiz\nDev Mehta');
	await page.getByRole('button', { name: 'Save' }).tap();

	await expect(page.getByText('Not signed in yet')).toHaveCount(3);
});

test('the Owner changes a role', async ({ page }) => {
	await openApp(page, (await createGroupWithColleague()).owner, '/more/members');

	await selectRowAction(page, 'Ben Lindqvist', 'Change role');
	await page.getByRole('radio', { name: 'Member Manager' }).tap();
	await page.getByRole('button', { name: 'Save' }).tap();

	await expect(page.getByRole('radiogroup')).toBeHidden();
	await expect(page.getByText('Member Manager')).toBeVisible();
});

test('a new call share leaves earlier dates unchanged', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/members');

	await selectRowAction(page, 'Amara Okafor', 'Call share');
	await page.getByRole('button', { name: 'Change share from a date' }).tap();
	await page.getByRole('button', { name: 'Decrease Call share' }).tap();
	await page.getByRole('button', { name: 'Save' }).tap();

	await expect(page.getByRole('button', { name: /^90% call From/ })).toBeVisible();
	await expect(page.getByRole('button', { name: /^Full call Through/ })).toBeVisible();
});

test('the open app of a removed member leaves the group', async ({ page, browser }) => {
	const { owner, colleague } = await createGroupWithColleague();
	await openApp(page, colleague, '/more/members');
	await expect(page.getByText('2 members')).toBeVisible();
	const ownerPage = await browser.newPage();
	await openApp(ownerPage, owner, '/more/members');

	await selectRowAction(ownerPage, 'Ben Lindqvist', 'Remove from group');
	await ownerPage.getByRole('button', { name: 'Remove', exact: true }).tap();

	await expect(page.getByText('Create or join a group')).toBeVisible();
	await ownerPage.close();
});

test('the Owner merges a duplicate', async ({ page }) => {
	await openApp(
		page,
		await createOwnedGroup({ colleagueNames: ['Omar Dup', 'Dr. O. Dup'] }),
		'/more/members',
	);

	await selectRowAction(page, 'Omar Dup', 'Edit details');
	await tapButton(page, 'Merge with another entry');
	await tapButton(page.getByRole('dialog'), 'Dr. O. Dup');
	await tapButton(page, /^Merge$/);

	await expect(page.getByText('2 members')).toBeVisible();
});

test('the Owner restores a deleted group', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/group-settings');
	await tapButton(page, 'Delete group');
	await tapButton(page, /^Delete$/);

	await tapButton(page, 'Restore Cardiology');
	await tapButton(page, /^Cardiology/);

	await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('a member leaves the group', async ({ page }) => {
	await openApp(page, (await createGroupWithColleague()).colleague, '/more/members');

	await selectRowAction(page, 'Ben Lindqvist', 'Leave group');
	await page.getByRole('button', { name: 'Leave', exact: true }).tap();

	await expect(page.getByText('Create or join a group')).toBeVisible();
});

test('the Owner transfers the group in two steps', async ({ page }) => {
	await openApp(page, (await createGroupWithColleague()).owner, '/more/members');

	await selectRowAction(page, 'Ben Lindqvist', 'Make Owner');
	await page.getByRole('button', { name: 'Continue' }).tap();
	await page.getByRole('button', { name: 'Transfer' }).tap();

	await expect(page.getByText('Member Manager · You')).toBeVisible();
});

test('a deletion request can be cancelled after a restart', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/settings');
	await page.getByRole('button', { name: 'Request data deletion' }).tap();
	await page.getByRole('button', { name: 'Request deletion' }).tap();
	await expect(page.getByText('Deletion requested')).toBeVisible();

	await page.reload();
	await page.getByRole('button', { name: 'Cancel deletion' }).tap();

	await expect(page.getByText('Your account will be kept')).toBeVisible();
});
