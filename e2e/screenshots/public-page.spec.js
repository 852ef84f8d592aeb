import { expect } from '@playwright/test';

import { WEEKDAYS } from '../../lib/dayTypes';
import { signInToSeededGroup } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { openApp, test } from '../support/app';
import { LONG_NAME, POSITION_NAMES, PRACTICE_NAMES } from '../support/names';
import { captureWallDisplays, createScheduledGroup } from '../support/publicPage';
import { captureLoadStates, captureScreen } from '../support/screenshots';

async function capturePublicPage(page, name, { sendRequest, publicUrl }) {
	await sendRequest('PUT', '/call-in-line', { callInLine: '(555) 010-0142' });
	await page.goto(publicUrl);
	await captureScreen(page, name);
	await captureWallDisplays(page, name);
}

test('Public Share', async ({ page }) => {
	await openApp(page, await signInToSeededGroup(), '/more/public-share');
	await expect(page.getByText('Who is on call?')).toBeVisible();
	await captureScreen(page, 'public-share');
	await page.getByRole('button', { name: 'Call-in line' }).tap();
	await captureScreen(page, 'call-in-line');
	await page.getByRole('button', { name: 'Close' }).tap();
	await page.getByRole('button', { name: 'Regenerate' }).tap();
	await captureScreen(page, 'regenerate-code');
	await page.getByRole('button', { name: 'Cancel' }).tap();
	await captureLoadStates(page, 'public-share', /public-link$/);
});

test('public page with one position', async ({ page }) => {
	await capturePublicPage(page, 'public-page', await createScheduledGroup(PRACTICE_NAMES));
});

for (const positionCount of [1, 2, 3, 12]) {
	test(`public page with a 60-character name and positionCount=${positionCount}`, async ({
		page,
	}) => {
		const group = await createScheduledGroup(
			[LONG_NAME, ...PRACTICE_NAMES],
			[
				...POSITION_NAMES,
				...POSITION_NAMES.map((name) => `2nd ${name}`.slice(0, 24)),
				'Cath lab',
			].slice(0, positionCount - 1),
		);
		await capturePublicPage(page, `public-page-long-name-${positionCount}`, group);
	});
}

test('public page with a day position, a night position and a cover', async ({ page }) => {
	const group = await createScheduledGroup(PRACTICE_NAMES, ['Night']);
	const { positions } = await group.sendRequest('GET', '');
	const hours = [
		['Day', '07:00', '19:00'],
		['Night', '19:00', '07:00'],
	];
	for (const [index, [name, startTime, endTime]] of hours.entries()) {
		const shifts = [{ days: WEEKDAYS, startTime, endTime }];
		await group.sendRequest('PUT', `/positions/${positions[index].id}`, {
			name,
			shifts,
			effectiveDate: group.today,
		});
	}
	await group.sendRequest('POST', '/covers', {
		positionId: group.positionId,
		date: group.today,
		memberId: group.memberId,
		startTime: '10:00',
	});
	await group.sendRequest('PUT', `/positions/${group.positionId}/call-in-line`, {
		callInLine: '555-0177 x204',
	});
	await capturePublicPage(page, 'public-page-cover', group);
});

test('public page with nobody on call', async ({ page }) => {
	const group = await createScheduledGroup(PRACTICE_NAMES);
	await group.assignDay(group.today, null);
	await capturePublicPage(page, 'public-page-open', group);
});

test('public page of an unknown link', async ({ page }) => {
	await page.goto(`${API_URL}/public/unknown`);
	await expect(page.getByRole('heading', { name: 'Schedule not found' })).toBeVisible();
	await captureScreen(page, 'public-page-not-found');
});
