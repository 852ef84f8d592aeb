import { expect } from '@playwright/test';

import { createGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { pickNextMonthDays } from '../support/controls';
import { NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { sendInvite } from '../support/members';
import { LONG_NAME } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';

async function createGroupWithTimeOff() {
	const owner = await createOwnedGroup({ colleagueNames: [LONG_NAME] });
	const requester = await owner.addSignedInMember('Dev Mehta');
	const { memberId } = requester;
	const groupPath = `/groups/${owner.groupId}`;
	const addEntry = ({ account }, start, end, fields) =>
		account.sendRequest('POST', `${groupPath}/time-off`, {
			startDate: `${NEXT_YEAR}-${start}`,
			endDate: `${NEXT_YEAR}-${end}`,
			...fields,
		});

	await owner.assignDay(`${NEXT_YEAR}-03-12`, memberId);
	await addEntry(requester, '03-10', '03-14', { type: 'vacation', note: 'My sister’s wedding' });
	await addEntry(owner, '02-26', '03-03', { type: 'cme', memberId: owner.colleagueIds[0] });
	await addEntry(owner, '02-02', '02-02', { type: 'no_call', memberId });
	const { id, startDate, endDate } = await addEntry(requester, '04-05', '04-06', { type: 'out' });
	await owner.sendRequest('POST', `/time-off/${id}/decision`, {
		status: 'declined',
		startDate,
		endDate,
	});
	const repetition = { endDate: null, days: ['wed'], weeksOfMonth: [2, 4] };
	await addEntry(requester, '01-01', '01-01', { type: 'no_call', ...repetition });
	await owner.assignDay(`${NEXT_YEAR}-03-20`, memberId);
	await addEntry(requester, '03-20', '03-20', { type: 'prefer_off' });
	return { owner, requester };
}

test('Time Out for an editor', async ({ page }) => {
	const { owner } = await createGroupWithTimeOff();
	await openApp(page, owner, '/more/time-off');
	await expect(page.getByText('Waiting for approval')).toBeVisible();
	await captureScreen(page, 'time-off-editor');

	await page.getByRole('button', { name: 'Actions for Time Out' }).tap();
	await page.getByRole('button', { name: 'Decide several at once' }).tap();
	await page.getByRole('checkbox', { name: /Vacation/ }).tap();
	await captureScreen(page, 'time-off-decisions');
	await page.getByRole('button', { name: 'Close' }).tap();

	await page.getByRole('button', { name: 'Add time out' }).tap();
	await page.getByRole('button', { name: 'Save' }).tap();
	await expect(page.getByText('Choose at least one day.')).toBeVisible();
	await captureScreen(page, 'time-off-sheet-invalid');
	await pickNextMonthDays(page, 10, 19);
	await captureScreen(page, 'time-off-sheet');

	await page.getByRole('button', { name: 'Type' }).tap();
	await captureScreen(page, 'time-off-types');
	await page.getByRole('radio', { name: /^No call/ }).tap();
	await page.getByRole('switch', { name: 'Repeats' }).tap();
	await page.getByRole('checkbox', { name: 'Wednesday', exact: true }).tap();
	await captureScreen(page, 'time-off-sheet-repeating');
});

test('Time Out for a View Only member', async ({ page }) => {
	const { requester } = await createGroupWithTimeOff();
	await openApp(page, requester, '/more/time-off');
	await expect(page.getByText('Declined')).toBeVisible();
	await captureScreen(page, 'time-off');

	await page.getByText('Not granted').tap();
	await captureScreen(page, 'time-off-wish');
	await page.getByRole('button', { name: 'Close' }).tap();

	await page.getByRole('button', { name: 'Period' }).tap();
	await page.getByRole('radio', { name: String(NEXT_YEAR - 1) }).tap();
	await expect(page.getByText('No time out in')).toBeVisible();
	await captureScreen(page, 'time-off-empty');
	await page.getByRole('button', { name: 'Period' }).tap();
	await page.getByRole('radio', { name: 'Upcoming' }).tap();
	await captureLoadStates(page, 'time-off', /\/time-off$/);
});

test('Time Out in a second group', async ({ page }) => {
	const owner = await createOwnedGroup();
	await createGroup(owner.account, { name: 'Electrophysiology', site: 'Lakeside Hospital' });
	await openApp(page, owner, '/more/time-off');
	await page.getByRole('button', { name: 'Add time out' }).tap();
	await captureScreen(page, 'time-off-sheet-groups', page.getByLabel('Note (optional)'));
});

test('the offer of absences on joining a group', async ({ page }) => {
	const doctor = await createOwnedGroup();
	const site = await createOwnedGroup({ name: 'Electrophysiology' });
	await doctor.addVacation(doctor.memberId, `${NEXT_YEAR}-03-10`, `${NEXT_YEAR}-03-14`);
	const token = await sendInvite(site.account, site.groupId, doctor.account.email);
	await openApp(page, doctor, `/invites/${token}`);
	await page.getByRole('button', { name: 'Join' }).tap();
	await expect(page.getByText('Bring your time out?')).toBeVisible();
	await captureScreen(page, 'time-off-offer');

	await page.getByRole('button', { name: 'Bring 1 entry' }).tap();

	await expect(page.getByText('1 entry added to Time Out')).toBeVisible();
});

test('Ask for requests', async ({ page }) => {
	const { owner } = await createGroupWithTimeOff();
	const round = { month: `${NEXT_YEAR}-03`, monthCount: 3, deadline: `${NEXT_YEAR}-02-01` };
	await owner.addVacation(owner.memberId, `${NEXT_YEAR}-03-22`, `${NEXT_YEAR}-03-24`);
	await owner.sendRequest('POST', '/request-rounds', round);
	await openApp(page, owner, '/more/time-off');
	await page.getByRole('button', { name: 'Actions for Time Out' }).tap();
	await page.getByRole('button', { name: 'Ask for requests' }).tap();
	await captureScreen(page, 'requests-sheet');
	await page.getByRole('button', { name: 'Close' }).tap();

	await page.getByRole('button', { name: `${NEXT_YEAR} requests` }).tap();
	await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
	await captureScreen(page, 'requests');
	await page.getByRole('button', { name: 'Members' }).tap();
	await captureScreen(page, 'requests-answers');
	await page.getByRole('button', { name: 'Close' }).tap();
	await captureLoadStates(page, 'requests', /\/days$/);
});
