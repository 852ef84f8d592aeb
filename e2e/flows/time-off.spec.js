import { expect } from '@playwright/test';

import { createAccount, createGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { addSignedInMember } from '../support/members';
import { NEXT_YEAR, pickNextMonthDays } from '../support/timeOff';

async function createGroupWithRequester() {
	const owner = await createAccount('Amara Okafor');
	const group = await createGroup(owner);
	const requester = await addSignedInMember(owner, group.id, 'Dev Mehta');
	return { owner, group, requester, path: `/groups/${group.id}/time-off` };
}

test('a View Only member requests time off through the date picker', async ({ page }) => {
	const { owner, group, requester, path } = await createGroupWithRequester();
	await openApp(page, { account: requester.account, groupId: group.id }, '/more/time-off');

	await page.getByRole('button', { name: 'Request time out' }).tap();
	await page.getByRole('radio', { name: 'CME' }).tap();
	await pickNextMonthDays(page, 10, 14);
	await page.getByLabel('Note (optional)').fill('ACC meeting');
	await page.getByRole('button', { name: 'Save' }).tap();

	await expect(page.getByText('Waiting for approval')).toBeVisible();
	const { entries } = await owner.sendRequest('GET', path);
	expect(entries).toMatchObject([
		{
			startDate: expect.stringMatching(/-10$/),
			endDate: expect.stringMatching(/-14$/),
			type: 'cme',
			note: 'ACC meeting',
			status: 'pending',
		},
	]);
});

test('an editor approves a request that covers a call', async ({ page }) => {
	const { owner, group, requester, path } = await createGroupWithRequester();
	await owner.sendRequest('PUT', `/groups/${group.id}/assignments`, {
		positionId: group.positions[0].id,
		date: `${NEXT_YEAR}-03-12`,
		memberId: requester.memberId,
	});
	await requester.account.sendRequest('POST', path, {
		startDate: `${NEXT_YEAR}-03-10`,
		endDate: `${NEXT_YEAR}-03-14`,
		type: 'vacation',
	});
	await openApp(page, { account: owner, groupId: group.id }, '/more');

	await page.getByRole('button', { name: /Time Out\s*1 waiting/ }).tap();
	await expect(page.getByText('Still on call Mar 12')).toBeVisible();
	await page.getByRole('button', { name: 'Approve Dev Mehta' }).tap();

	await expect(page.getByText('Waiting for approval')).toBeHidden();
	const { entries } = await requester.account.sendRequest('GET', path);
	expect(entries).toMatchObject([{ status: 'approved' }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
	test.describe(`on a phone in ${timezoneId}`, () => {
		test.use({ timezoneId });

		test('editing an entry opens its month and saves the tapped date', async ({ page }) => {
			const account = await createAccount('Amara Okafor');
			const { id: groupId } = await createGroup(account);
			const path = `/groups/${groupId}/time-off`;
			const date = `${NEXT_YEAR}-03-01`;
			await account.sendRequest('POST', path, { startDate: date, endDate: date, type: 'out' });
			await openApp(page, { account, groupId }, '/more/time-off');

			await page.getByRole('button', { name: 'Actions for Amara Okafor' }).tap();
			await page.getByRole('button', { name: 'Edit' }).tap();
			await page.getByRole('checkbox', { name: `March 28, ${NEXT_YEAR}` }).tap();
			await page.getByRole('button', { name: 'Save' }).tap();

			await expect(page.getByText(/^Mar 28.* · Out · 1 day/)).toBeVisible();
			const { entries } = await account.sendRequest('GET', path);
			expect(entries).toMatchObject([{ startDate: `${NEXT_YEAR}-03-28` }]);
		});
	});
}
