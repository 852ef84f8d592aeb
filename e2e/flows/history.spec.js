import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { getRelativeMonth } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { addMembers } from '../support/members';

test('undoing an auto-fill keeps the day that was edited since', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Ben Lindqvist', 'Carmen Ruiz'] });
	const month = getRelativeMonth(2);
	await group.applyAutofill(month);
	const [memberId] = await addMembers(group.account, group.groupId, ['Felix Tran']);
	await group.assignDay(`${month}-10`, memberId);
	await openApp(page, group, '/more/history');

	await page.getByRole('button', { name: /^Auto-fill By/ }).tap();
	await page.getByRole('button', { name: 'Undo auto-fill' }).tap();
	await expect(page.getByText(/Not undone: 1 day changed since/)).toBeVisible();
	await page.getByRole('button', { name: 'Undo', exact: true }).tap();

	await expect(page.getByText('Auto-fill undone')).toBeVisible();
	const { days } = await group.sendRequest('GET', `/assignments?month=${month}`);
	expect(days.flatMap((day) => day.assignments[0].memberId ?? [])).toEqual([memberId]);
});
