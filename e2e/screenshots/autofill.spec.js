import { expect } from '@playwright/test';

import { test } from '../support/apiProcess';
import {
	NEXT_NOVEMBER,
	createAlternatingGroup,
	createContestedHolidayGroup,
	openPreviewDay,
	selectMonthCount,
	startAutofill,
	waitForPreview,
} from '../support/autofill';
import { tapButton } from '../support/controls';
import { CURRENT_YEAR, NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';
import { DEPARTMENT_NAMES, POSITION_NAMES, PRACTICE_NAMES } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';

const RUN_PATH_PATTERN = /\/autofill\/[\w-]+$/;

const createPractice = () => createOwnedGroup({ colleagueNames: PRACTICE_NAMES });

test.beforeEach(({ apiProcess }) => apiProcess.setIsModelFailing(false));

test('Auto-fill Preview and its load states', async ({ page }) => {
	const group = await createPractice();
	for (const [index, memberId] of [group.memberId, ...group.colleagueIds].entries()) {
		const weekdayRank = [...[0, 1, 2, 3, 4].map((weekday) => ((weekday + index) % 5) + 1), 6, 7];
		await group.sendRequest('PATCH', `/members/${memberId}/preferences`, { weekdayRank });
	}
	await group.applyAutofill(`${NEXT_YEAR}-01`, 10);
	await startAutofill(page, group);
	await waitForPreview(page);

	await captureScreen(page, 'autofill');
	await captureLoadStates(page, 'autofill', RUN_PATH_PATTERN, () => startAutofill(page, group));
});

test('Auto-fill Preview with the fallback, past days and a stale proposal', async ({
	page,
	apiProcess,
}) => {
	const pastMonth = `${CURRENT_YEAR - 1}-05`;
	const group = await createPractice();
	await apiProcess.setIsModelFailing(true);
	await startAutofill(page, group, pastMonth);
	await waitForPreview(page);
	await captureScreen(page, 'autofill-fallback');

	await group.assignDay(`${pastMonth}-10`, group.colleagueIds[0]);
	await page.getByRole('button', { name: 'Apply' }).tap();
	await expect(page.getByLabel('May 10, Already assigned')).toBeVisible();
	await captureScreen(page, 'autofill-stale');
});

test('Auto-fill Preview of a full month', async ({ page }) => {
	const group = await createPractice();
	await group.applyAutofill(NEXT_NOVEMBER);
	await startAutofill(page, group);
	await waitForPreview(page);

	await captureScreen(page, 'autofill-empty');
});

test('Auto-fill Preview of several months for a department', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: DEPARTMENT_NAMES });
	const [firstId, secondId, absentId] = group.colleagueIds;
	await group.addPositions(POSITION_NAMES.slice(0, -1));
	await group.addPositions(POSITION_NAMES.slice(-1), { eligibleMemberIds: [firstId, secondId] });
	await group.sendRequest('PUT', '/rules', { minDaysBetweenCalls: 3 });
	await group.addVacation(secondId, `${NEXT_NOVEMBER}-08`, `${NEXT_NOVEMBER}-21`);
	await group.addVacation(absentId, `${NEXT_NOVEMBER}-01`, `${NEXT_NOVEMBER}-30`);
	await startAutofill(page, group);
	await selectMonthCount(page, 2);
	await page.getByRole('radio', { name: 'Backup' }).tap({ timeout: 120_000 });
	await captureScreen(page, 'autofill-department');

	const daySheet = await openPreviewDay(page, 10);
	await expect(daySheet.getByText('Change to')).toBeVisible();
	await captureScreen(page, 'autofill-department-day');
	await tapButton(daySheet, 'Close');

	await captureScreen(page, 'autofill-department-counts', page.getByLabel('Ben Lindqvist, Total'));
});

test('Auto-fill Preview of weeks, with a pin', async ({ page }) => {
	await startAutofill(page, await createAlternatingGroup());
	await waitForPreview(page);
	const daySheet = await openPreviewDay(page, 10);
	await expect(daySheet.getByText('Change to')).toBeVisible();
	await captureScreen(page, 'autofill-day');

	await tapButton(daySheet, /Ben Lindqvist/);
	await expect(page.getByText('Pinned, but has time out')).toBeVisible();
	await captureScreen(page, 'autofill-pinned');
});

test('Auto-fill Preview with requests that leave a holiday open', async ({ page }) => {
	await startAutofill(page, await createContestedHolidayGroup());
	await waitForPreview(page);

	await captureScreen(page, 'autofill-requests');
});

test('Auto-fill Preview with points, wishes, a limit and Replace all', async ({ page }) => {
	const group = await createPractice();
	const date = `${NEXT_NOVEMBER}-10`;
	await group.addPositions(['Weeknights'], {
		shifts: [{ days: ['mon', 'tue', 'wed', 'thu', 'fri'], startTime: '17:00', endTime: '07:00' }],
		points: { fri: 1.5 },
	});
	await group.sendRequest('POST', '/limits', { maxCount: 8, unit: 'calls', period: 'month' });
	for (const memberId of group.colleagueIds.slice(0, 3)) {
		const wish = { memberId, type: 'prefer_on', startDate: date, endDate: date };
		await group.sendRequest('POST', '/time-off', wish);
	}
	for (const dayNumber of [15, 16, 17, 18]) {
		await group.assignDay(`${NEXT_NOVEMBER}-${dayNumber}`, group.memberId);
	}
	await startAutofill(page, group);
	await page.getByRole('checkbox', { name: 'Replace all' }).tap();
	await page.getByRole('radio', { name: 'Weeknights' }).tap();
	await tapButton(page, /See why/);
	await captureScreen(page, 'autofill-wishes');

	await captureScreen(page, 'autofill-points', page.getByLabel('Felix Tran, Total'));

	await tapButton(page, 'Apply');
	await captureScreen(page, 'autofill-overwrite');
});

test('Auto-fill month picker and progress', async ({ page }) => {
	await page.route(RUN_PATH_PATTERN, (route) =>
		route.fulfill({ json: { status: 'pending', progressPercent: 40 } }),
	);
	await startAutofill(page, await createPractice());
	await selectMonthCount(page, 6);
	await expect(page.getByText('Filling 6 months…')).toBeVisible();
	await captureScreen(page, 'autofill-progress');

	await page.getByRole('button', { name: 'Months to fill' }).tap();
	await captureScreen(page, 'autofill-months');
});
