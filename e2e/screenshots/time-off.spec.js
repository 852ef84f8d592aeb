import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { pickNextMonthDays } from '../support/controls';
import { NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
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
	await requester.account.sendRequest('PATCH', `${groupPath}/members/${memberId}/preferences`, {
		excludedWeekdays: [1],
	});
	return { owner, requester };
}

test('Time Out for an editor', async ({ page }) => {
	const { owner } = await createGroupWithTimeOff();
	await openApp(page, owner, '/more/time-off');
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
	const { requester } = await createGroupWithTimeOff();
	await openApp(page, requester, '/more/time-off');
	await expect(page.getByText('Declined')).toBeVisible();
	await captureScreen(page, 'time-off');

	await page.getByRole('radio', { name: 'By year' }).tap();
	await expect(page.getByText('No time out in')).toBeVisible();
	await captureScreen(page, 'time-off-empty');
	await page.getByRole('radio', { name: 'Upcoming' }).tap();
	await captureLoadStates(page, 'time-off', /\/time-off$/);
});
