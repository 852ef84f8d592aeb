import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { pickNextMonthDays, selectRowAction } from '../support/controls';
import { NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';

async function createGroupWithRequester() {
	const group = await createOwnedGroup();
	const requester = await group.addSignedInMember('Dev Mehta');
	return { group, requester, path: `/groups/${group.groupId}/time-off` };
}

test('a View Only member requests time off through the date picker', async ({ page }) => {
	const { group, requester } = await createGroupWithRequester();
	await openApp(page, requester, '/more/time-off');

	await page.getByRole('button', { name: 'Request time out' }).tap();
	await page.getByRole('button', { name: 'Type' }).tap();
	await page.getByRole('radio', { name: 'CME' }).tap();
	await pickNextMonthDays(page, 10, 14);
	await page.getByLabel('Note (optional)').fill('ACC meeting');
	await page.getByRole('button', { name: 'Save' }).tap();

	await expect(page.getByText('Waiting for approval')).toBeVisible();
	const { entries } = await group.sendRequest('GET', '/time-off');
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
	const { group, requester, path } = await createGroupWithRequester();
	await group.addSignedInMember('Felix Tran');
	await group.assignDay(`${NEXT_YEAR}-03-12`, requester.memberId);
	await requester.account.sendRequest('POST', path, {
		startDate: `${NEXT_YEAR}-03-10`,
		endDate: `${NEXT_YEAR}-03-14`,
		type: 'vacation',
	});
	await openApp(page, group, '/more');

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
			const group = await createOwnedGroup();
			const date = `${NEXT_YEAR}-03-01`;
			await group.sendRequest('POST', '/time-off', { startDate: date, endDate: date, type: 'out' });
			await openApp(page, group, '/more/time-off');

			await selectRowAction(page, 'Amara Okafor', 'Edit');
			await page.getByRole('checkbox', { name: `March 28, ${NEXT_YEAR}` }).tap();
			await page.getByRole('button', { name: 'Save' }).tap();

			await expect(page.getByText(/^Mar\s28.* · Out · 1\sday/)).toBeVisible();
			const { entries } = await group.sendRequest('GET', '/time-off');
			expect(entries).toMatchObject([{ startDate: `${NEXT_YEAR}-03-28` }]);
		});
	});
}

test('a member answers a request round from My schedule', async ({ page }) => {
	const { group, requester } = await createGroupWithRequester();
	await group.addVacation(group.memberId, `${NEXT_YEAR}-03-10`, `${NEXT_YEAR}-03-10`);
	const round = { month: `${NEXT_YEAR}-03`, deadline: `${NEXT_YEAR}-02-01` };
	await group.sendRequest('POST', '/request-rounds', round);
	await openApp(page, requester, '/my-schedule');

	await page.getByRole('button', { name: `March ${NEXT_YEAR} requests` }).tap();
	await page.getByRole('checkbox', { name: `March 10, ${NEXT_YEAR}, 1 colleague out` }).tap();
	await page.getByRole('checkbox', { name: `March 12, ${NEXT_YEAR}` }).tap();
	await page.getByRole('button', { name: 'Add Mar 10 – 12' }).tap();
	await page.getByRole('button', { name: 'Save' }).tap();
	await page.getByRole('button', { name: 'Done', exact: true }).tap();

	await expect(page.getByText('You’re done, and can still add days')).toBeVisible();
	const [{ answers }] = await group.sendRequest('GET', '/request-rounds');
	expect(answers).toContainEqual({ memberId: requester.memberId, status: 'answered' });
});

test('an editor is warned before approving a request that leaves nobody', async ({ page }) => {
	const { group, requester, path } = await createGroupWithRequester();
	const date = `${NEXT_YEAR}-03-10`;
	await group.addVacation(group.memberId, date, date);
	await requester.account.sendRequest('POST', path, {
		startDate: date,
		endDate: date,
		type: 'out',
	});
	await openApp(page, group, '/more/time-off');

	await page.getByRole('button', { name: 'Approve Dev Mehta' }).tap();
	await page.getByRole('button', { name: 'Approve anyway' }).tap();

	await expect(page.getByText('Request approved')).toBeVisible();
});
