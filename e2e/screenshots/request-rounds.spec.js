import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { selectRowAction, tapButton } from '../support/controls';
import { NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { captureScreen } from '../support/screenshots';

const ROUND = { month: `${NEXT_YEAR}-03`, monthCount: 1, deadline: `${NEXT_YEAR}-02-01` };

test('deadline and end of a request round', async ({ page }) => {
	const group = await createOwnedGroup();
	await group.sendRequest('POST', '/request-rounds', ROUND);
	await openApp(page, group, '/my-schedule');
	await tapButton(page, `${NEXT_YEAR} requests`);
	await selectRowAction(page, 'March', 'Change deadline');
	await captureScreen(page, 'requests-deadline');
	await tapButton(page, 'Close');
	await selectRowAction(page, 'March', 'Stop asking');
	await captureScreen(page, 'requests-deletion');
});

test('a request round that no longer exists', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/requests?roundId=unknown');
	await expect(page.getByText('No longer asking')).toBeVisible();
	await captureScreen(page, 'requests-not-found');
});

test('approval of a request that leaves too few members', async ({ page }) => {
	const group = await createOwnedGroup();
	const requester = await group.addSignedInMember('Dev Mehta');
	const dates = { startDate: `${NEXT_YEAR}-03-10`, endDate: `${NEXT_YEAR}-03-14` };
	await group.addVacation(group.memberId, dates.startDate, dates.endDate);
	await requester.account.sendRequest('POST', `/groups/${group.groupId}/time-off`, {
		type: 'vacation',
		...dates,
	});
	await openApp(page, group, '/more/time-off');
	await tapButton(page, /^Approve/);
	await expect(page.getByText('Too few people left')).toBeVisible();
	await captureScreen(page, 'time-off-shortage');
});
