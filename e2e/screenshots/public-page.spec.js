import { expect } from '@playwright/test';

import { signInToSeededGroup } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { openApp, test } from '../support/app';
import { createScheduledGroup } from '../support/publicPage';
import { captureLoadStates, captureScreen, listSeriousViolations } from '../support/screenshots';

const WALL_DISPLAY = { width: 1920, height: 1080 };
const NAMES = [
	'Carmen Ruiz',
	'Ben Lindqvist',
	'Elena Petrov',
	'Felix Tran',
	'Amara Okafor',
	'Dev Mehta',
];
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Ibarra';

async function capturePublicPage(page, name, { account, groupId, publicUrl }) {
	await account.sendRequest('PUT', `/groups/${groupId}/call-in-line`, {
		callInLine: '(555) 010-0142',
	});
	await page.goto(publicUrl);
	await captureScreen(page, name);

	await page.setViewportSize(WALL_DISPLAY);
	await page.reload();
	await page.screenshot({ path: `screenshots/${name}.light.${WALL_DISPLAY.width}.png` });
	expect.soft(await listSeriousViolations(page)).toEqual([]);
	await expect(page.getByText('Updated at')).toBeInViewport();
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
	await capturePublicPage(page, 'public-page', await createScheduledGroup(NAMES));
});

test('public page with two positions and a 60-character name', async ({ page }) => {
	const group = await createScheduledGroup([LONG_NAME, ...NAMES], ['Backup']);
	await capturePublicPage(page, 'public-page-long-name', group);
});

test('public page with six positions', async ({ page }) => {
	const group = await createScheduledGroup(NAMES, [
		'Backup',
		'STEMI',
		'Electrophysiology',
		'Echo',
		'Heart failure',
	]);
	await capturePublicPage(page, 'public-page-six-positions', group);
});

test('public page of an unknown link', async ({ page }) => {
	await page.goto(`${API_URL}/public/unknown`);
	await expect(page.getByRole('heading', { name: 'Schedule not found' })).toBeVisible();
	await captureScreen(page, 'public-page-not-found');
});
