import { expect } from '@playwright/test';

import { addDaysToDate } from '../../lib/dates';
import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';
import { buildTabSeparatedFile, chooseFile } from '../support/imports';
import { DEPARTMENT_NAMES, LONG_NAME, POSITION_NAMES } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';

const FILE_NAMES = [LONG_NAME, 'Okafor', 'Doe, Jane', 'Roe, Richard', ...DEPARTMENT_NAMES];
const DEPARTMENT_FILE = buildTabSeparatedFile([
	['Date', 'Primary call', POSITION_NAMES[2], 'Clinic'],
	['2025-01-03', 'C. Ruiz'],
	...FILE_NAMES.map((name, index) => [addDaysToDate('2025-01-01', index), name, 'Dr. Tran', 'EP']),
]);
const HAND_MADE_FILE = buildTabSeparatedFile([
	['Cardiology call'],
	['Date', 'Doctor', 'Task', 'Start', 'End', 'Notes'],
	['11/3/2025', 'Doe / Chen (from 12:00)', 'Call', '', '', 'Traded with Chen'],
	['11/4/2025', 'Chen', 'Call'],
	['11/5/2025', '#N/A', 'Call'],
	['11/6/2025', 'Doe*', 'Call'],
	['11/13/2025', 'Chen', 'Vacation'],
	['11/14/2025', 'Chen', 'Night', '1900', '0700'],
	['11/31/2025', 'Doe', 'Call'],
]);

test('Import', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: DEPARTMENT_NAMES });
	await group.addPositions(POSITION_NAMES);
	await group.assignDay('2025-01-01', group.memberId);
	await group.assignDay('2025-02-01', group.memberId);
	await group.completeMonth('2025-02');
	await openApp(page, group, '/more/import');
	await expect(page.getByText('Bring your schedule in')).toBeVisible();
	await captureScreen(page, 'import');

	await chooseFile(page, DEPARTMENT_FILE);
	await expect(page.getByText('3 names to decide')).toBeVisible();
	await captureScreen(page, 'import-undecided');
	await tapButton(page, /^Okafor/);
	await captureScreen(page, 'import-name');
	await page.getByRole('radio', { name: /^Ada Okafor/ }).tap();
	await tapButton(page, 'All past');
	await captureScreen(page, 'import-preview', page.getByText('What will change'));

	await tapButton(page, /already assigned/);
	await captureScreen(page, 'import-overwrites');
	await tapButton(page, 'Close');
	await tapButton(page, /several names/);
	await captureScreen(page, 'import-duplicates');
	await tapButton(page, 'Close');

	await tapButton(page, /^Import \d+ calls/);
	await expect(page.getByText(/calls imported/)).toBeVisible();
	await captureScreen(page, 'import-result');
});

test('Import reading', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Jane Doe', 'Wei Chen'] });
	await openApp(page, group, '/more/import');
	await chooseFile(page, HAND_MADE_FILE);
	await expect(page.getByText(/will be left out/)).toBeVisible();
	await captureScreen(page, 'import-summary');
	await captureScreen(page, 'import-checks', page.getByText('1 day still open'));

	await tapButton(page, /^How it was read/);
	await captureScreen(page, 'import-reading');
	await captureScreen(page, 'import-first-rows', page.getByText('Nov 4, 2025 · Call · Chen'));
	await tapButton(page, 'Done');
	await tapButton(page, /cells not used/);
	await captureScreen(page, 'import-unused');
	await tapButton(page, 'Close');
	await tapButton(page, /^Night/);
	await page.getByRole('radio', { name: 'A new position' }).tap();
	await captureScreen(page, 'import-new-position');
});

test('Import states', async ({ page }) => {
	const openPreview = () => chooseFile(page, buildTabSeparatedFile([['3/4/2025', 'Okafor']]));
	await openApp(page, await createOwnedGroup(), '/more/import');
	await chooseFile(page, buildTabSeparatedFile([]));
	await expect(page.getByText('This file is empty.')).toBeVisible();
	await captureScreen(page, 'import-refused');
	await tapButton(page, 'Close');

	await chooseFile(page, 'server/tests/imports/samples/error-no-year.csv');
	await expect(page.getByText('Year of the first date')).toBeVisible();
	await captureScreen(page, 'import-year');
	await tapButton(page, 'Close');

	await openPreview();
	await expect(page.getByText('Import 1 day')).toBeVisible();
	await captureLoadStates(page, 'import-preview', /\/preview$/, openPreview);
});

test('Import while the file is read', async ({ page }) => {
	await page.route(/\/groups\/[\w-]+\/imports(\/[\w-]+)?$/, async (route) => {
		const response = await route.fetch();
		const progress = { status: 'pending', progressPercent: 40, sheets: [], rowCount: 0 };
		await route.fulfill({ response, json: { ...(await response.json()), ...progress } });
	});
	await openApp(page, await createOwnedGroup(), '/more/import');
	await chooseFile(page, HAND_MADE_FILE);
	await expect(page.getByText('Reading the file…')).toBeVisible();
	await captureScreen(page, 'import-progress');
	await page.unrouteAll({ behavior: 'ignoreErrors' });
});
