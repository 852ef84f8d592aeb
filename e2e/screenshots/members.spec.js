import { expect } from '@playwright/test';

import { signInToSeededGroup } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { openApp, test } from '../support/app';
import { selectRowAction, tapButton } from '../support/controls';
import { NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { DEPARTMENT_NAMES } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';

/** The development mailer never fails, so the response is changed to show a failed send. */
async function markLastInviteFailed(route) {
	const response = await route.fetch();
	const invites = await response.json();
	invites.at(-1).deliveryStatus = 'failed';
	await route.fulfill({ response, json: invites });
}

/** Returns the Owner and Ben Lindqvist, who has calls in a complete and in a draft month. */
async function createGroupWithCalls() {
	const owner = await createOwnedGroup();
	const colleague = await owner.addSignedInMember('Ben Lindqvist', 'schedule_editor');
	for (const day of ['02-03', '02-11', '03-02', '03-09', '03-14', '03-21', '03-30']) {
		await owner.assignDay(`${NEXT_YEAR}-${day}`, colleague.memberId);
	}
	await owner.completeMonth(`${NEXT_YEAR}-02`);
	return { owner, colleague };
}

test('Members', async ({ page }) => {
	const group = await createOwnedGroup();
	await group.addSignedInMember('Ben Lindqvist', 'schedule_editor');
	await group.addSignedInMember('Carmen Ruiz', 'member_manager');
	await group.sendRequest('POST', '/members', {
		members: [
			{ displayName: 'Dev Mehta', callSharePercent: 50 },
			{ displayName: 'Elena Petrov', isCovering: true },
			{ displayName: 'Felix Tran', callStartDate: `${NEXT_YEAR}-07-01` },
		],
	});
	await group.sendRequest('POST', '/invites', {
		emails: ['f.tran@example.org', 'office@example.org'],
	});
	await page.route(`${API_URL}/groups/${group.groupId}/invites`, markLastInviteFailed);
	await openApp(page, group, '/more/members');
	await expect(page.getByText('Expires in 7 days')).toBeVisible();
	await captureScreen(page, 'members');
	await captureLoadStates(page, 'members', /\/members$/);
});

test('Members of a new group, and Add colleagues', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/members');
	await expect(page.getByText('Who shares call with you?')).toBeVisible();
	await captureScreen(page, 'members-empty');
	await page.getByRole('button', { name: 'Add by name' }).tap();
	await page.getByLabel('Names').fill('Ben Lindqvist, Carmen Ruiz, MD\nMehta, Dev');
	await expect(page.getByText('Read as 3 people')).toBeVisible();
	await captureScreen(page, 'add-members');
});

test('Members of a large department, and Invite', async ({ page }) => {
	await openApp(
		page,
		await createOwnedGroup({ colleagueNames: DEPARTMENT_NAMES }),
		'/more/members',
	);
	await expect(page.getByText('40 members')).toBeVisible();
	await captureScreen(page, 'members-large');
	await page.getByRole('button', { name: 'Add colleagues' }).tap();
	await page.getByRole('button', { name: 'Invite by e-mail' }).tap();
	await page.getByLabel('E-mail addresses').fill('f.tran@example.org, office@example.org');
	await captureScreen(page, 'invite-sheet');
	await page.getByRole('button', { name: /^Send/ }).tap();
	await expect(page.getByText(/^Answer “Takes call/)).toBeVisible();
	await captureScreen(page, 'invite-sheet-invalid');
});

test('Member menu and sheets', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/more/members');
	for (const [label, name] of [
		['Edit details', 'member-details'],
		['Change role', 'member-role'],
		['Make Owner', 'ownership-transfer'],
	]) {
		await selectRowAction(page, 'Ben Lindqvist', label);
		await captureScreen(page, name);
		await page.getByRole('button', { name: 'Close' }).tap();
	}
	await page.getByRole('button', { name: 'Actions for Ben Lindqvist' }).tap();
	await captureScreen(page, 'member-menu');
});

test('Invite with suggestions', async ({ page }) => {
	await openApp(
		page,
		await createOwnedGroup({ colleagueNames: ['Felix Tran', 'Dev Mehta'] }),
		'/more/members',
	);
	await tapButton(page, 'Add colleagues');
	await tapButton(page, 'Invite by e-mail');
	await page
		.getByLabel('E-mail addresses')
		.fill('ftran@example.org, Dev Mehta <e1042@example.org>, office@example.org');
	await expect(page.getByText('Is this Dev Mehta?')).toBeVisible();
	await captureScreen(page, 'invite-suggestions');
});

test('Merge', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Omar Dup', 'Dr. O. Dup', 'Dev Mehta'] });
	const [keptId, mergedId] = group.colleagueIds;
	const date = `${NEXT_YEAR}-02-03`;
	await group.assignDay(date, mergedId);
	await group.sendRequest('POST', '/time-off', {
		memberId: keptId,
		type: 'vacation',
		startDate: date,
		endDate: date,
	});
	await openApp(page, group, '/more/members');
	await selectRowAction(page, 'Omar Dup', 'Edit details');
	await tapButton(page, 'Merge with another entry');
	await captureScreen(page, 'merge-picker');
	await tapButton(page.getByRole('dialog'), 'Dr. O. Dup');
	await expect(page.getByText('A call during Time Out')).toBeVisible();
	await captureScreen(page, 'merge-plan');
});

test('Recently deleted group', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/group-settings');
	await tapButton(page, 'Delete group');
	await tapButton(page, /^Delete$/);
	await expect(page.getByText('Recently deleted')).toBeVisible();
	await captureScreen(page, 'groups-deleted');
});

test('Call shares', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/members');
	await selectRowAction(page, 'Amara Okafor', 'Call share');
	await page.getByRole('button', { name: 'Add a leave' }).tap();
	for (const [name, day] of [
		['First day', 3],
		['Last day', 24],
	]) {
		await page.getByRole('button', { name }).tap();
		await page.getByRole('checkbox', { name: new RegExp(` ${day},`) }).tap();
	}
	await captureScreen(page, 'call-share-leave');
	await page.getByRole('button', { name: 'Save' }).tap();
	await expect(page.getByText('First day')).toBeHidden();
	await captureScreen(page, 'call-shares');
	await page.getByRole('button', { name: /^Full call All dates/ }).tap();
	await captureScreen(page, 'call-share-editor');
});

test('Remove member', async ({ page }) => {
	await openApp(page, (await createGroupWithCalls()).owner, '/more/members');
	await selectRowAction(page, 'Ben Lindqvist', 'Remove from group');
	await expect(page.getByText('7 days will be open')).toBeVisible();
	await captureScreen(page, 'remove-member');
});

test('Leave with call in a complete month', async ({ page }) => {
	await openApp(page, (await createGroupWithCalls()).colleague, '/more/members');
	await selectRowAction(page, 'Ben Lindqvist', 'Leave group');
	await expect(page.getByText('You can’t leave yet')).toBeVisible();
	await captureScreen(page, 'leave-blocked');
});

test('Data deletion', async ({ page }) => {
	await openApp(page, (await createGroupWithCalls()).owner, '/more/settings');
	await page.getByRole('button', { name: 'Request data deletion' }).tap();
	await expect(page.getByText('Ben Lindqvist becomes the Owner.')).toBeVisible();
	await captureScreen(page, 'deletion-confirmation');
	await page.getByRole('button', { name: 'Request deletion' }).tap();
	await captureScreen(
		page,
		'deletion-requested',
		page.getByRole('button', { name: 'Cancel deletion' }),
	);
});
