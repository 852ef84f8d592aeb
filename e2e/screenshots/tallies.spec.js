import { expect } from '@playwright/test';

import { createAccount, createGroup, signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { addMembers } from '../support/members';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { CURRENT_YEAR } from '../support/timeOff';

const EDGE_CASE_NAMES = [
	'Maximiliana Wolfeschlegelsteinhausen Featherstonehaugh-Smith',
	'Ben Lindqvist',
	'Ada Okafor',
	'Beth Lang',
];

test('Tallies', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/tallies');
	await page.getByRole('button', { name: 'Previous year' }).tap();
	await expect(page.getByText('Calls against fair share')).toBeVisible();
	await captureScreen(page, 'tallies');

	await page.getByRole('button', { name: 'Ben Lindqvist' }).tap();
	await captureScreen(page, 'tallies-member');
	await page.getByRole('button', { name: 'Set Thanksgiving before Evencall' }).tap();
	await captureScreen(page, 'tallies-prior-holiday');
});

test('Tallies without calls', async ({ page }) => {
	const account = await createAccount('Amara Okafor');
	const { id: groupId } = await createGroup(account);
	await openApp(page, { account, groupId }, '/tallies');
	await expect(page.getByText('No calls in')).toBeVisible();
	await captureScreen(page, 'tallies-empty');
	await captureLoadStates(page, 'tallies', /\/tallies$/);
});

test('Tallies with 40 members and six positions', async ({ page }) => {
	const account = await createAccount('Amara Okafor');
	const { id: groupId, positions } = await createGroup(account);
	const residentNames = Array.from({ length: 35 }, (_, index) => `Resident ${index + 1}`);
	const memberIds = await addMembers(account, groupId, [...EDGE_CASE_NAMES, ...residentNames]);
	for (const name of ['Backup', 'Interventional', 'Electrophysiology', 'Echo', 'Transplant']) {
		await account.sendRequest('POST', `/groups/${groupId}/positions`, {
			name,
			isPublic: true,
			eligibleMemberIds: memberIds,
		});
	}
	for (const [dayIndex, memberIndex] of [0, 1, 0, 1, 2, 1, 3, 1].entries()) {
		await account.sendRequest('PUT', `/groups/${groupId}/assignments`, {
			positionId: positions[0].id,
			date: `${CURRENT_YEAR}-01-0${dayIndex + 1}`,
			memberId: memberIds[memberIndex],
		});
	}
	await openApp(page, { account, groupId }, '/tallies');
	await expect(page.getByRole('button', { name: 'Show all 40' })).toBeVisible();
	await captureScreen(page, 'tallies-large-group');
});
