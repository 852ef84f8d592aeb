import { expect } from '@playwright/test';

import { createAccount, createGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { addMembers, addSignedInMember } from '../support/members';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { NEXT_YEAR, pickNextMonthDays } from '../support/timeOff';

async function createGroupWithTimeOff() {
	const owner = await createAccount('Amara Okafor');
	const { id: groupId, positions } = await createGroup(owner);
	const groupPath = `/groups/${groupId}`;
	const { account: requester, memberId } = await addSignedInMember(owner, groupId, 'Dev Mehta');
	const [longNameId] = await addMembers(owner, groupId, [
		'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Smith',
	]);
	const addEntry = (account, start, end, fields) =>
		account.sendRequest('POST', `${groupPath}/time-off`, {
			startDate: `${NEXT_YEAR}-${start}`,
			endDate: `${NEXT_YEAR}-${end}`,
			...fields,
		});

	await owner.sendRequest('PUT', `${groupPath}/assignments`, {
		positionId: positions[0].id,
		date: `${NEXT_YEAR}-03-12`,
		memberId,
	});
	await addEntry(requester, '03-10', '03-14', { type: 'vacation', note: 'My sister’s wedding' });
	await addEntry(owner, '02-26', '03-03', { type: 'cme', memberId: longNameId });
	await addEntry(owner, '02-02', '02-02', { type: 'no_call', memberId });
	const { id, startDate, endDate } = await addEntry(requester, '04-05', '04-06', { type: 'out' });
	await owner.sendRequest('POST', `${groupPath}/time-off/${id}/decision`, {
		status: 'declined',
		startDate,
		endDate,
	});
	await requester.sendRequest('PATCH', `${groupPath}/members/${memberId}/preferences`, {
		excludedWeekdays: [1],
	});
	return { owner, requester, groupId };
}

test('Time Out for an editor', async ({ page }) => {
	const { owner, groupId } = await createGroupWithTimeOff();
	await openApp(page, { account: owner, groupId }, '/more/time-off');
	await expect(page.getByText('Waiting for approval')).toBeVisible();
	await captureScreen(page, 'time-off-editor');

	await page.getByRole('button', { name: 'Add time out' }).tap();
	await page.getByRole('button', { name: 'Save' }).tap();
	await expect(page.getByText('Choose at least one day.')).toBeVisible();
	await captureScreen(page, 'time-off-sheet-invalid');
	await pickNextMonthDays(page, 10, 19);
	await captureScreen(page, 'time-off-sheet');
});

test('Time Out for a View Only member', async ({ page }) => {
	const { requester, groupId } = await createGroupWithTimeOff();
	await openApp(page, { account: requester, groupId }, '/more/time-off');
	await expect(page.getByText('Declined')).toBeVisible();
	await captureScreen(page, 'time-off');

	await page.getByRole('radio', { name: 'By year' }).tap();
	await expect(page.getByText('No time out in')).toBeVisible();
	await captureScreen(page, 'time-off-empty');
	await page.getByRole('radio', { name: 'Upcoming' }).tap();
	await captureLoadStates(page, 'time-off', /\/time-off$/);
});
