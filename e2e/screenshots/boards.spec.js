import { expect } from '@playwright/test';

import { createGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { LONG_GROUP_NAME, LONG_NAME, PRACTICE_NAMES } from '../support/names';
import { captureWallDisplays, createScheduledGroup } from '../support/publicPage';
import { captureLoadStates, captureScreen } from '../support/screenshots';

const SPECIALTIES = ['Anesthesia', 'Neurology', 'Nephrology', 'Orthopedics', 'Urology'];
const SITES = [
	'Riverside',
	'Lakeside',
	'Hilltop',
	'North Campus',
	'Children’s',
	'Downtown',
	'East',
	'West',
	'South',
];

/** Returns the id of a new group in which `account` is on call on `today`. */
async function createStaffedGroup({ account, today, timeZone }, name, site) {
	const { id, viewerMemberId, positions } = await createGroup(account, { name, site, timeZone });
	const assignment = { positionId: positions[0].id, date: today, memberId: viewerMemberId };
	await account.sendRequest('PUT', `/groups/${id}/assignments`, assignment);
	await account.sendRequest('PUT', `/groups/${id}/call-in-line`, { callInLine: '555-0142' });
	return id;
}

test('Hospital boards', async ({ page }) => {
	const group = await createScheduledGroup(PRACTICE_NAMES);
	const otherId = await createStaffedGroup(group, LONG_GROUP_NAME, 'Lakeside');
	await openApp(page, group, '/more/boards');
	await expect(page.getByText('Every group on one page')).toBeVisible();
	await captureScreen(page, 'boards-empty');
	await tapButton(page, 'Create a board');
	await page.getByLabel('Board name').fill('Riverside Hospital');
	await page.getByRole('checkbox').first().tap();
	await page.getByRole('checkbox').last().tap();
	await captureScreen(page, 'board-new');
	await tapButton(page, 'Save');
	await expect(page.getByText('Who is on call?')).toBeVisible();
	await captureScreen(page, 'board');
	await group.account.sendRequest('POST', `/groups/${otherId}/public-link/regenerate`);
	await expect(page.getByText(/^Unavailable/)).toBeVisible();
	await captureScreen(page, 'board-unavailable', page.getByRole('button', { name: 'Add groups' }));
	await tapButton(page, 'Close');
	await captureScreen(page, 'boards');
	await captureLoadStates(page, 'boards', /\/me\/boards$/);
});

for (const siteCount of [1, SITES.length]) {
	test(`board page with siteCount=${siteCount}`, async ({ page }) => {
		const group = await createScheduledGroup([LONG_NAME, ...PRACTICE_NAMES], ['Backup']);
		const groupIds = [group.groupId];
		for (const site of SITES.slice(0, siteCount)) {
			for (const name of SPECIALTIES) {
				groupIds.push(await createStaffedGroup(group, name, site));
			}
		}
		const board = { name: 'Riverside Hospital', groupIds };
		const { url } = await group.account.sendRequest('POST', '/me/boards', board);
		await group.account.sendRequest('POST', `/groups/${groupIds[1]}/public-link/regenerate`);

		await page.goto(url);

		await captureScreen(page, `board-page-${groupIds.length}`);
		await captureWallDisplays(page, `board-page-${groupIds.length}`);
	});
}
