import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { CURRENT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';

test.beforeEach(async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Felix Tran'] });
	for (const day of ['01', '08', '15']) {
		await group.assignDay(`${CURRENT_YEAR}-03-${day}`, group.colleagueIds[0]);
	}
	await openApp(page, group, '/tallies');
});

test('a row above fair share opens the detail of its member', async ({ page }) => {
	await page.getByRole('button', { name: 'Felix Tran · 3 calls · above fair share' }).tap();

	await expect(page.getByText('Fair share 1.5').first()).toBeVisible();
	await expect(page.getByRole('img', { name: /day: 3 calls/ })).toBeVisible();
});

test('the name column stays visible when the table scrolls to its last column', async ({
	page,
}) => {
	await page.getByText('Christmas').scrollIntoViewIfNeeded();

	await expect(page.getByText('Weekend', { exact: true })).not.toBeInViewport();
	await expect(page.getByRole('button', { name: 'Felix Tran' })).toBeInViewport({ ratio: 1 });
});

test('an editor enters the year in which a member last worked a holiday', async ({ page }) => {
	const priorYear = String(CURRENT_YEAR - 2);
	await page.getByRole('button', { name: 'Felix Tran' }).tap();

	await page.getByRole('button', { name: 'Set Thanksgiving before Evencall' }).tap();
	await page.getByRole('radio', { name: priorYear }).tap();

	await expect(page.getByText(`Last in ${priorYear} · before Evencall`)).toBeVisible();
});
