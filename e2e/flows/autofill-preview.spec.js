import { expect } from '@playwright/test';

import { test } from '../support/app';
import {
	NEXT_NOVEMBER,
	applyPreview,
	createAlternatingGroup,
	createContestedHolidayGroup,
	openPreviewDay,
	startAutofill,
	waitForPreview,
} from '../support/autofill';
import { tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';

const createThreeMemberGroup = () =>
	createOwnedGroup({ colleagueNames: ['Ben Lindqvist', 'Carmen Ruiz'] });

test('the preview says that one of two doctors takes two weeks in a row', async ({ page }) => {
	await startAutofill(page, await createAlternatingGroup());

	await expect(
		page.getByText('Blocks back to back, to avoid an open day: Amara Okafor'),
	).toBeVisible();
});

test('a changed day is pinned, filled around and applied', async ({ page }) => {
	const group = await createThreeMemberGroup();
	await group.addVacation(group.colleagueIds[0], `${NEXT_NOVEMBER}-10`, `${NEXT_NOVEMBER}-10`);
	await startAutofill(page, group);
	await waitForPreview(page);

	await tapButton(await openPreviewDay(page, 10), /Ben Lindqvist/);

	await expect(page.getByText('Pinned, but has time out: Ben Lindqvist (Nov 10)')).toBeVisible();
	await expect(page.getByText('All 30 days covered, 10 calls each')).toBeVisible();
	await applyPreview(page);
	await expect(page.getByText('30 days filled in November')).toBeVisible();
	await expect(page.getByLabel('November 10, Ben Lindqvist')).toBeVisible();
});

test('declining the first request in the rotation fills the holiday', async ({ page }) => {
	await startAutofill(page, await createContestedHolidayGroup());
	const firstButton = page.getByRole('button', { name: /^Decline / }).first();
	await expect(firstButton).toHaveAccessibleName(/Carmen Ruiz/);

	await firstButton.tap();

	await expect(page.getByText('Thanksgiving: Carmen Ruiz')).toBeVisible();
	await expect(page.getByText('All 30 days covered')).toBeVisible();
});

test('Replace all names the manual day that it overwrites', async ({ page }) => {
	const group = await createThreeMemberGroup();
	const date = `${NEXT_NOVEMBER}-10`;
	await group.assignDay(date, group.colleagueIds[0]);
	await group.addVacation(group.colleagueIds[0], date, date);
	await startAutofill(page, group);
	await page.getByRole('checkbox', { name: 'Replace all' }).tap();

	await tapButton(page, 'Apply');

	await expect(page.getByRole('alertdialog')).toContainText('Apply overwrites 1 day set by hand');
	await tapButton(page, 'Overwrite');
	await expect(page.getByText('30 days filled in November')).toBeVisible();
});

test('Apply is disabled when no day can be filled', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Ben Lindqvist'] });
	for (const memberId of [group.memberId, ...group.colleagueIds]) {
		await group.addVacation(memberId, `${NEXT_NOVEMBER}-01`, `${NEXT_NOVEMBER}-30`);
	}

	await startAutofill(page, group);

	await expect(page.getByText('0 of 30 days covered')).toBeVisible();
	await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
});
