import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';
import { buildTabSeparatedFile, chooseFile } from '../support/imports';

async function listAssigneeIds(group, month) {
	const { days } = await group.sendRequest('GET', `/assignments?month=${month}`);
	return days.flatMap((day) => day.assignments).flatMap(({ memberId }) => memberId ?? []);
}

test('a QGenda export is imported with a new position and new members', async ({ page }) => {
	const group = await createOwnedGroup();
	await openApp(page, group, '/more/import');

	await chooseFile(page, 'server/tests/imports/samples/qgenda.xlsx');
	await tapButton(page, /^Backup/);
	await page.getByRole('radio', { name: 'A new position' }).tap();
	await tapButton(page, 'Add position');
	await expect(page.getByRole('button', { name: /^Backup.*Backup/ })).toBeVisible();
	await tapButton(page, 'All new');
	await tapButton(page, 'Import 122 calls');
	await expect(page.getByText('122 calls imported')).toBeVisible();
	expect(await listAssigneeIds(group, '2026-11')).toHaveLength(60);
});

test('an import is undone from its result screen', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Jane Doe'] });
	await openApp(page, group, '/more/import');
	await chooseFile(page, buildTabSeparatedFile([['2025-04-03', 'Jane Doe']]));
	await tapButton(page, 'Import 1 day');

	await tapButton(page, 'Undo import');
	await tapButton(page, /^Undo$/);
	await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
	expect(await listAssigneeIds(group, '2025-04')).toEqual([]);
});

test('the editor decides an ambiguous date order', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Jane Doe'] });
	await openApp(page, group, '/more/import');

	await chooseFile(page, buildTabSeparatedFile([['3/4/2025', 'Dr. Doe']]));
	await page.getByRole('switch', { name: 'Day comes first' }).tap();

	await expect(page.getByText('Apr 3, 2025')).toBeVisible();
});

test('the editor decides an ambiguous name', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Jane Doe', 'John Doe'] });
	await openApp(page, group, '/more/import');

	await chooseFile(page, buildTabSeparatedFile([['2025-04-03', 'Dr. Doe']]));
	await tapButton(page, /^Dr. Doe/);
	await page.getByRole('radio', { name: /^John Doe/ }).tap();
	await tapButton(page, 'Import 1 day');

	await expect(page.getByText('1 day imported')).toBeVisible();
	expect(await listAssigneeIds(group, '2025-04')).toEqual([group.colleagueIds[1]]);
});

test('the editor overwrites an assigned day', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Jane Doe'] });
	await group.assignDay('2025-04-03', group.memberId);
	await openApp(page, group, '/more/import');

	await chooseFile(page, buildTabSeparatedFile([['2025-04-03', 'Jane Doe']]));
	await page.getByRole('switch', { name: /^Overwrite/ }).tap();
	await tapButton(page, 'Import 1 day');

	await expect(page.getByText('1 day imported')).toBeVisible();
	expect(await listAssigneeIds(group, '2025-04')).toEqual(group.colleagueIds);
});

test('the editor supplies the year and corrects a column', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Jane Doe'] });
	await openApp(page, group, '/more/import');
	const rows = [
		['Date', 'Status'],
		['Apr 3', 'Doe'],
	];

	await chooseFile(page, buildTabSeparatedFile(rows));
	await tapButton(page, /^Year of the first date/);
	await page.getByRole('radio', { name: '2025' }).tap();
	await expect(page.getByText(/No calls were found yet/)).toBeVisible();
	await tapButton(page, /^How it was read/);
	await tapButton(page, /^B · Status/);
	await page.getByRole('radio', { name: /^Name/ }).tap();
	await expect(page.getByText('Apr 3, 2025 · Doe')).toBeVisible();
	await tapButton(page, 'Done');
	await tapButton(page, 'Import 1 day');

	await expect(page.getByText('1 day imported')).toBeVisible();
	expect(await listAssigneeIds(group, '2025-04')).toEqual(group.colleagueIds);
});
