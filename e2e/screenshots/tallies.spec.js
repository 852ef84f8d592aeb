import { expect } from '@playwright/test';

import { signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { CURRENT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { DEPARTMENT_NAMES, POSITION_NAMES } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';

test('Tallies', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/tallies');
	await page.getByRole('button', { name: 'Previous year' }).tap();
	await expect(page.getByText('Calls against fair share')).toBeVisible();
	await captureScreen(page, 'tallies');

	await page.getByRole('button', { name: 'Ben Lindqvist' }).tap();
	await captureScreen(page, 'tallies-member');
	await page.getByRole('button', { name: 'Set Thanksgiving before Evencall' }).tap();
	await captureScreen(page, 'tallies-prior-holiday');
});

test('Tallies without calls', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/tallies');
	await expect(page.getByText('No calls in')).toBeVisible();
	await captureScreen(page, 'tallies-empty');
	await captureLoadStates(page, 'tallies', /\/tallies$/);
});

test('Tallies with 40 members and six positions', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: DEPARTMENT_NAMES });
	await group.addPositions(POSITION_NAMES, { startDate: `${CURRENT_YEAR}-01-01` });
	for (const [dayIndex, memberIndex] of [0, 1, 0, 1, 2, 1, 3, 1].entries()) {
		await group.assignDay(`${CURRENT_YEAR}-01-0${dayIndex + 1}`, group.colleagueIds[memberIndex]);
	}
	await openApp(page, group, '/tallies');
	await expect(page.getByRole('button', { name: 'Show all 40' })).toBeVisible();
	await captureScreen(page, 'tallies-large-group');
});
