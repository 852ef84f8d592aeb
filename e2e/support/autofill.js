import { expect } from '@playwright/test';

import { createAccount, createGroup } from './accounts';
import { openApp } from './app';
import { addMembers } from './members';
import { NEXT_YEAR } from './timeOff';

export const NEXT_NOVEMBER = `${NEXT_YEAR}-11`;

/** Creates a group of Amara Okafor, its Owner, and `colleagueNames`. `memberIds` has that order. */
export async function createCallGroup(colleagueNames) {
	const account = await createAccount('Amara Okafor');
	const group = await createGroup(account);
	const colleagueIds = await addMembers(account, group.id, colleagueNames);
	const sendRequest = (method, path, body) =>
		account.sendRequest(method, `/groups/${group.id}${path}`, body);
	return {
		account,
		groupId: group.id,
		memberIds: [group.viewerMemberId, ...colleagueIds],
		sendRequest,
		assignDay: (memberId, date) =>
			sendRequest('PUT', '/assignments', { positionId: group.positions[0].id, date, memberId }),
		addVacation: (memberId, startDate, endDate) =>
			sendRequest('POST', '/time-off', { memberId, startDate, endDate, type: 'vacation' }),
	};
}

export async function startAutofill(page, group, month = NEXT_NOVEMBER) {
	await openApp(page, group, `/?month=${month}`);
	await page.getByRole('button', { name: 'Auto-fill month' }).tap();
}

export const waitForPreview = (page) => expect(page.getByText(/^Preview · /)).toBeVisible();

export async function selectMonthCount(page, monthCount) {
	await page.getByRole('button', { name: 'Months to fill' }).tap();
	await page.getByText(`${monthCount} months`, { exact: true }).tap();
}
