import { expect } from '@playwright/test';

import { getMonthOfDate } from '../../lib/dates';
import { openApp, test } from '../support/app';
import { applyAutofill } from '../support/history';
import { addMembers } from '../support/members';
import { createSwapGroup, getDateFromToday } from '../support/swaps';

test('undoing an auto-fill keeps the day that was edited since', async ({ page }) => {
	const group = await createSwapGroup();
	const { groupId, owner } = group;
	const month = getMonthOfDate(getDateFromToday(40));
	await applyAutofill(group, month);
	const [memberId] = await addMembers(owner.account, groupId, ['Felix Tran']);
	await group.assignDay(`${month}-10`, { memberId });
	await openApp(page, { ...owner, groupId }, '/more/history');

	await page.getByRole('button', { name: /^Auto-fill By/ }).tap();
	await page.getByRole('button', { name: 'Undo auto-fill' }).tap();
	await expect(page.getByText(/leaves alone 1 day changed since/)).toBeVisible();
	await page.getByRole('button', { name: 'Undo', exact: true }).tap();

	await expect(page.getByText('Auto-fill undone')).toBeVisible();
	const { days } = await group.sendOwnerRequest('GET', `/assignments?month=${month}`);
	expect(days.flatMap((day) => day.assignments[0].memberId ?? [])).toEqual([memberId]);
});
