import { expect } from '@playwright/test';

import { openApp } from './app';
import { tapButton } from './controls';
import { NEXT_YEAR } from './dates';
import { createOwnedGroup } from './groups';

export const NEXT_NOVEMBER = `${NEXT_YEAR}-11`;

export async function startAutofill(page, group, month = NEXT_NOVEMBER) {
	await openApp(page, group, `/?month=${month}`);
	await page.getByRole('button', { name: 'Auto-fill month' }).tap();
}

export const waitForPreview = (page) => expect(page.getByText(/^Preview · /)).toBeVisible();

export async function applyPreview(page) {
	await tapButton(page, 'Apply');
	await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Opens day number `dayNumber` of November in the preview, and returns its sheet. */
export async function openPreviewDay(page, dayNumber) {
	await tapButton(page.getByRole('dialog'), new RegExp(`November ${dayNumber},`));
	return page.getByRole('dialog', { name: new RegExp(`Nov ${dayNumber}$`) });
}

/** Amara and Ben take whole weeks, and Ben is away from November 1 to 21. */
export async function createAlternatingGroup() {
	const group = await createOwnedGroup({ colleagueNames: ['Ben Lindqvist'] });
	const blocks = [{ days: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] }];
	await group.sendRequest('PUT', `/positions/${group.positionId}`, { name: 'Primary', blocks });
	await group.addVacation(group.colleagueIds[0], `${NEXT_NOVEMBER}-01`, `${NEXT_NOVEMBER}-21`);
	return group;
}

/** Amara's vacation and the pending requests of Ben and Carmen leave Thanksgiving open. */
export async function createContestedHolidayGroup() {
	const group = await createOwnedGroup();
	const { days } = await group.sendRequest('GET', `/assignments?month=${NEXT_NOVEMBER}`);
	const { date } = days.find((day) => day.holidayLabels.includes('Thanksgiving'));
	await group.addVacation(group.memberId, date, date);
	for (const [name, year] of [
		['Ben Lindqvist', NEXT_YEAR - 2],
		['Carmen Ruiz', NEXT_YEAR - 4],
	]) {
		const { account, memberId } = await group.addSignedInMember(name);
		await group.sendRequest('PUT', `/members/${memberId}/prior-holidays/thanksgiving`, { year });
		await account.sendRequest('POST', `/groups/${group.groupId}/time-off`, {
			type: 'vacation',
			startDate: date,
			endDate: date,
		});
	}
	return group;
}

export async function selectMonthCount(page, monthCount) {
	await page.getByRole('button', { name: 'Months to fill' }).tap();
	await page.getByText(`${monthCount} months`, { exact: true }).tap();
}
