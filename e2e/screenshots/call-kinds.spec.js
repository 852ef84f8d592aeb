import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { openApp, test } from '../support/app';
import { selectCallKind } from '../support/callKinds';
import { tapButton } from '../support/controls';
import { CURRENT_YEAR, NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { captureScreen } from '../support/screenshots';

const COLLEAGUE_NAMES = ['Ben Lindqvist', 'Maximiliana Wolfeschlegel-Santangelo'];

test('kinds of call in Create group', async ({ page }) => {
	await openApp(page, { account: await createAccount('Ada Park') });
	await tapButton(page, 'Create group');
	await tapButton(page, 'How do you take call?');
	await captureScreen(page, 'call-kinds');
	await page.getByRole('radio', { name: /^Nights and weekends/ }).tap();
	await captureScreen(page, 'call-kind-nights');
	await tapButton(page, /^Mon to Fri/);
	await captureScreen(page, 'shift-hours');
	await tapButton(page, 'Close');
	await selectCallKind(page, 'Day and night');
	await captureScreen(page, 'call-kind-day-and-night');
	await selectCallKind(page, 'With long weekends');
	await captureScreen(page, 'call-kind-long-weekends');
	await tapButton(page, 'Fri to Sun together');
	await captureScreen(page, 'block');
});

test('points and the tally of a new position', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/group-settings');
	await tapButton(page, 'Add position');
	await selectCallKind(page, 'Nights and weekends');
	await captureScreen(page, 'add-position-nights');
	await page.getByRole('radio', { name: 'Together with Primary' }).tap();
	await captureScreen(page, 'position-tally', page.getByText(/^Counted together/));
	await tapButton(page, /^Points/);
	await tapButton(page, 'Increase Saturday');
	await captureScreen(page, 'position-points');
});

test('review of a dated change', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: COLLEAGUE_NAMES });
	for (const date of [`${CURRENT_YEAR - 1}-12-01`, `${NEXT_YEAR}-03-01`, `${NEXT_YEAR}-03-09`]) {
		await group.assignDay(date, group.colleagueIds[0]);
	}
	await group.completeMonth(`${NEXT_YEAR}-03`);
	await openApp(page, group, '/more/group-settings');
	await tapButton(page, 'Details and holidays');
	await tapButton(page, 'Shift start');
	await page.getByRole('radio', { name: '5 PM', exact: true }).tap();
	await tapButton(page, 'Done');
	await tapButton(page, 'Save');
	await expect(page.getByText('Changes the hours of 2 calls')).toBeVisible();
	await captureScreen(page, 'settings-review');
});

test('limits and a change that starts later', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: COLLEAGUE_NAMES });
	await group.sendRequest('PUT', `/positions/${group.positionId}`, {
		name: 'Primary',
		blocks: [{ days: ['sat', 'sun'] }],
		effectiveDate: `${NEXT_YEAR}-03-01`,
	});
	const limit = { maxCount: 7, unit: 'calls', period: 'month' };
	await group.sendRequest('POST', '/limits', { ...limit, memberIds: [group.colleagueIds[1]] });
	await openApp(page, group, '/more/group-settings');
	await expect(page.getByText('Starting later')).toBeVisible();
	await captureScreen(page, 'group-settings-upcoming');
	await tapButton(page, 'Add limit');
	await captureScreen(page, 'common-limits');
	await tapButton(page, '3 calls in 14 days');
	await captureScreen(page, 'limit');
});

test('Tallies with points and totals', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: COLLEAGUE_NAMES });
	const [benId] = group.colleagueIds;
	const { positions } = await group.sendRequest('POST', '/positions', {
		name: 'Cath lab',
		points: { sat: 1.5, sun: 1.5 },
		eligibleMemberIds: [benId],
	});
	for (let day = 10; day < 19; day += 1) {
		const date = `${CURRENT_YEAR}-03-${day}`;
		await group.assignDay(date, [group.memberId, ...group.colleagueIds][day % 3]);
		await group.assignDay(date, benId, positions[1].id);
	}
	await openApp(page, group, '/tallies');
	await expect(page.getByText('Points against fair share')).toBeVisible();
	await captureScreen(page, 'tallies-totals');
	await tapButton(page, 'Ben Lindqvist');
	await captureScreen(page, 'tallies-member-points');
});
