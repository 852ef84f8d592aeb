import { expect } from '@playwright/test';

import { getMonthOfDate } from '../../lib/dates';
import { openApp, test } from '../support/app';
import { assignRotation, getDayCell } from '../support/calendar';
import { getDateFromToday, getRelativeMonth } from '../support/dates';
import { swipeHorizontally } from '../support/gestures';
import { createOwnedGroup } from '../support/groups';
import { LONG_NAME } from '../support/names';

// The status bar and the home indicator, which the browser does not have.
const SAFE_AREA_HEIGHT = 47 + 34;

async function openAsRole(page, group, role, path) {
	await openApp(page, await group.addSignedInMember('Ben Lindqvist', role), path);
}

test('acceptance 5: a day of a complete month opens no sheet', async ({ page }) => {
	const group = await createOwnedGroup();
	await group.completeMonth('2027-03');
	await openAsRole(page, group, 'schedule_editor', '/?month=2027-03');

	await getDayCell(page, '2027-03-10').tap();

	await expect(page.getByText('Month is locked')).toBeVisible();
	await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance 6: View Only has no auto-fill, edit or complete control', async ({ page }) => {
	await openAsRole(page, await createOwnedGroup(), 'view_only', '/?month=2027-03');
	await expect(getDayCell(page, '2027-03-10')).toBeVisible();
	await expect(page.getByRole('button', { name: /Auto-fill|complete|Unlock/ })).toHaveCount(0);

	await getDayCell(page, '2027-03-10').tap();

	await expect(page.getByRole('heading', { name: 'Mar 7 – 13' })).toBeVisible();
	await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the Owner completes a month', async ({ page }) => {
	await openApp(page, await createOwnedGroup());

	await page.getByRole('button', { name: 'Mark complete' }).tap();
	await page.getByRole('button', { name: 'Complete anyway' }).tap();

	await expect(page.getByText('Final', { exact: true })).toBeVisible();
});

test('the Owner unlocks a month', async ({ page }) => {
	const group = await createOwnedGroup();
	await group.completeMonth('2027-03');
	await openApp(page, group, '/?month=2027-03');

	await page.getByRole('button', { name: 'Unlock' }).tap();
	await page.getByRole('alertdialog').getByRole('button', { name: 'Unlock' }).tap();

	await expect(page.getByText('Draft', { exact: true })).toBeVisible();
});

test('a swipe to the left shows the next month', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/?month=2027-12');
	await expect(getDayCell(page, '2027-12-15')).toBeVisible();

	await swipeHorizontally(page, 330, 80);

	await expect(getDayCell(page, '2028-01-15')).toBeInViewport({ ratio: 1 });
});

test('a six-week month with three positions fits between the safe areas', async ({ page }) => {
	const group = await createOwnedGroup({ site: 'Riverside Medical Center' });
	await group.addPositions(['Backup', 'Echo'], { startDate: '2027-05-01' });
	await page.setViewportSize({ width: 390, height: 844 - SAFE_AREA_HEIGHT });

	await openApp(page, group, '/?month=2027-05');

	await expect(getDayCell(page, '2027-05-31')).toBeInViewport({ ratio: 0.99 });
});

test('a six-week month with two positions and an open day fits 360 x 640', async ({ page }) => {
	const group = await createOwnedGroup({ site: 'Riverside Medical Center' });
	await group.addPositions(['Backup'], { startDate: '2027-05-01' });
	await group.assignDay('2027-05-31', group.memberId);
	await page.setViewportSize({ width: 360, height: 640 });

	await openApp(page, group, '/?month=2027-05');

	await expect(page.getByRole('button', { name: /open days/ })).toBeVisible();
	await expect(getDayCell(page, '2027-05-31')).toBeInViewport({ ratio: 0.99 });
});

test('a six-week month fits 360 x 640 while a member with a long name is on call', async ({
	page,
}) => {
	const group = await createOwnedGroup({
		site: 'Riverside Medical Center',
		colleagueNames: [LONG_NAME],
	});
	const { positions } = await group.sendRequest('POST', '/positions', {
		name: 'Backup',
		startDate: getDateFromToday(-1),
	});
	for (const date of [getDateFromToday(-1), getDateFromToday(0)]) {
		await group.assignDay(date, group.colleagueIds[0]);
		await group.assignDay(date, group.memberId, positions[1].id);
	}
	await group.sendRequest('PUT', `/positions/${group.positionId}/call-in-line`, {
		callInLine: '555-0100',
	});
	await group.assignDay('2032-05-31', group.memberId);
	await page.setViewportSize({ width: 360, height: 640 });

	await openApp(page, group, '/?month=2032-05');

	await expect(page.getByRole('button', { name: /On call now/ })).toContainText(LONG_NAME);
	await expect(page.getByRole('button', { name: /open days/ })).toBeVisible();
	await expect(getDayCell(page, '2032-05-31')).toBeInViewport({ ratio: 0.99 });
});

test('a Schedule Editor covers a sick call of a final month in 4 taps', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['Carmen Ruiz'] });
	const dates = [getDateFromToday(-1), getDateFromToday(0), getDateFromToday(1)];
	for (const date of dates) {
		await group.assignDay(date, group.memberId);
	}
	await group.sendRequest('POST', '/months/complete', { months: dates.map(getMonthOfDate) });
	await openAsRole(page, group, 'schedule_editor');

	await page.getByRole('button', { name: 'On call now' }).tap();
	await page.getByRole('button', { name: 'Get cover' }).tap();
	await page.getByRole('radio', { name: 'Carmen Ruiz' }).tap();
	await page.getByRole('button', { name: 'Assign cover' }).tap();

	await expect(page.getByText('Covering for Amara Okafor', { exact: true })).toBeVisible();
});

test('the banner lists the final days of a removed member, which cover then fills', async ({
	page,
}) => {
	const group = await createOwnedGroup({ colleagueNames: ['Ben Lindqvist', 'Carmen Ruiz'] });
	const month = getRelativeMonth(2);
	await assignRotation(group, month, [group.memberId]);
	await group.assignDay(`${month}-10`, group.colleagueIds[0]);
	await group.completeMonth(month);
	await group.sendRequest('DELETE', `/members/${group.colleagueIds[0]}`);
	await openApp(page, group);

	await page.getByRole('button', { name: '1 open day' }).tap();
	await page.getByRole('button', { name: 'Get cover' }).tap();
	await page.getByRole('radio', { name: 'Carmen Ruiz' }).tap();
	await page.getByRole('button', { name: 'Assign cover' }).tap();

	await expect(page.getByText('No open days')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
	test.describe(`on a phone in ${timezoneId}`, () => {
		test.use({ timezoneId });

		test('a tap on March 28 saves and shows March 28', async ({ page }) => {
			await openApp(page, await createOwnedGroup(), '/?month=2027-03');
			await getDayCell(page, '2027-03-28').tap();
			await page.getByRole('radio', { name: 'Amara Okafor' }).tap();
			const saveRequest = page.waitForRequest((request) => request.method() === 'PATCH');

			await page.getByRole('button', { name: 'Save' }).tap();

			expect((await saveRequest).postDataJSON().assignments[0].date).toBe('2027-03-28');
			await expect(getDayCell(page, '2027-03-28')).toHaveText('28AO');
		});

		test('2027-12-01 is under Wednesday', async ({ page }) => {
			await openApp(page, await createOwnedGroup(), '/?month=2027-12');

			const { x, width } = await getDayCell(page, '2027-12-01').boundingBox();

			// Wednesday is the middle column.
			expect(x + width / 2).toBeCloseTo(page.viewportSize().width / 2, 0);
		});
	});
}
