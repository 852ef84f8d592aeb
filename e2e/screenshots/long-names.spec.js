import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { selectRowAction, tapButton } from '../support/controls';
import { getDateFromToday, getRelativeMonth } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { LONG_GROUP_NAME, LONG_NAME, POSITION_NAMES } from '../support/names';
import { captureScreen } from '../support/screenshots';

const LONG_SITE_NAME = 'Saint Bartholomew Regional Medical Center, North Campus East';
const SECOND_LONG_NAME = 'Bartholomew Oluwadamilare Featherstonehaugh-Cholmondeley III';

/** Every name has the maximum length. `doctor` is a Schedule Editor and is on call now. */
async function createLongNameGroup() {
	const group = await createOwnedGroup({
		name: LONG_GROUP_NAME,
		site: LONG_SITE_NAME,
		colleagueNames: [SECOND_LONG_NAME],
	});
	const doctor = await group.addSignedInMember(LONG_NAME, 'schedule_editor');
	await group.addPositions([POSITION_NAMES[2]], { startDate: getDateFromToday(-1) });
	const { positions } = await group.sendRequest('GET', '');
	for (const date of [-1, 0, 3].map(getDateFromToday)) {
		await group.assignDay(date, doctor.memberId, positions[1].id);
		await group.assignDay(date, group.colleagueIds[0]);
	}
	return { ...group, doctor };
}

test('Calendar with long names', async ({ page }) => {
	const group = await createLongNameGroup();
	await group.sendRequest('POST', '/covers', {
		positionId: group.positionId,
		date: getDateFromToday(0),
		memberId: group.memberId,
		startTime: '23:00',
	});
	await openApp(page, group.doctor);
	await expect(page.getByRole('button', { name: 'On call now' })).toBeVisible();
	await captureScreen(page, 'long-calendar');
	await tapButton(page, 'On call now');
	await captureScreen(page, 'long-on-call');
	await tapButton(page, 'Close');
	await tapButton(page, 'open days');
	await expect(page.getByRole('button', { name: /^Assign/ }).first()).toBeVisible();
	await captureScreen(page, 'long-open-days');
});

test('requests with long names', async ({ page }) => {
	const group = await createLongNameGroup();
	const round = { month: getRelativeMonth(2), monthCount: 3, deadline: getDateFromToday(9) };
	await group.sendRequest('POST', '/request-rounds', round);
	await openApp(page, group.doctor, '/my-schedule');
	await expect(page.getByText('You are on call now')).toBeVisible();
	await captureScreen(page, 'long-my-schedule');
	await tapButton(page, /requests/);
	await tapButton(page, 'Members');
	await captureScreen(page, 'long-requests-answers');
});

test('Tallies with long names', async ({ page }) => {
	await openApp(page, await createLongNameGroup(), '/tallies');
	await expect(page.getByText(/against fair share/)).toBeVisible();
	await captureScreen(page, 'long-tallies');
	await tapButton(page, LONG_NAME);
	await captureScreen(page, 'long-tallies-member');
});

test('Merge with long names', async ({ page }) => {
	await openApp(page, await createLongNameGroup(), '/more/members');
	await selectRowAction(page, LONG_NAME, 'Edit details');
	await tapButton(page, 'Merge with another entry');
	await captureScreen(page, 'long-merge-picker');
	await tapButton(page.getByRole('dialog'), SECOND_LONG_NAME);
	await expect(page.getByRole('progressbar')).toBeHidden();
	await captureScreen(page, 'long-merge-plan');
});

test('Invite with long names', async ({ page }) => {
	await openApp(page, await createLongNameGroup(), '/more/members');
	await tapButton(page, 'Add colleagues');
	await tapButton(page, 'Invite by e-mail');
	const email = 'bartholomew.featherstonehaugh@cardiology.saint-bartholomew.example.org';
	await page.getByLabel('E-mail addresses').fill(`${SECOND_LONG_NAME} <${email}>`);
	await captureScreen(page, 'long-invite', page.getByText(`Is this ${SECOND_LONG_NAME}?`));
});

test('hospital board with long names', async ({ page }) => {
	const group = await createLongNameGroup();
	const board = { name: LONG_SITE_NAME, groupIds: [group.groupId] };
	await group.account.sendRequest('POST', '/me/boards', board);
	await openApp(page, group, '/more/boards');
	await tapButton(page, LONG_SITE_NAME);
	await captureScreen(page, 'long-board');
	await selectRowAction(page, LONG_SITE_NAME, 'Delete board');
	await captureScreen(page, 'long-board-deletion');
	await tapButton(page, 'Cancel');
	await tapButton(page, 'Add groups');
	await captureScreen(page, 'long-board-groups');
});
