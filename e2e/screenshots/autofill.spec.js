import { expect } from '@playwright/test';

import { test } from '../support/apiProcess';
import {
	NEXT_NOVEMBER,
	createCallGroup,
	selectMonthCount,
	startAutofill,
	waitForPreview,
} from '../support/autofill';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { CURRENT_YEAR, NEXT_YEAR } from '../support/timeOff';

const COLLEAGUE_NAMES = ['Ben Lindqvist', 'Carmen Ruiz', 'Dev Mehta', 'Elena Petrov', 'Felix Tran'];
const DEPARTMENT_NAMES = [
	'Anastasia-Wilhelmina Oyelaran-Featherstonehaugh Ortz, MD PhD',
	'Amos Olsen',
	...Array.from({ length: 37 }, (_, index) => `Resident ${index + 1}`),
];
const RUN_PATH_PATTERN = /\/autofill\/[\w-]+$/;

async function fillMonths(group, month, monthCount) {
	const { id } = await group.sendRequest('POST', '/autofill', { month, monthCount });
	await expect(() => group.sendRequest('POST', `/autofill/${id}/apply`)).toPass();
}

test.beforeEach(({ apiProcess }) => apiProcess.setIsModelFailing(false));

test('Auto-fill Preview and its load states', async ({ page }) => {
	const group = await createCallGroup(COLLEAGUE_NAMES);
	for (const [index, memberId] of group.memberIds.entries()) {
		const weekdayRank = [...[0, 1, 2, 3, 4].map((weekday) => ((weekday + index) % 5) + 1), 6, 7];
		await group.sendRequest('PATCH', `/members/${memberId}/preferences`, { weekdayRank });
	}
	await fillMonths(group, `${NEXT_YEAR}-01`, 10);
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
	const group = await createCallGroup(COLLEAGUE_NAMES);
	await apiProcess.setIsModelFailing(true);
	await startAutofill(page, group, pastMonth);
	await waitForPreview(page);
	await captureScreen(page, 'autofill-fallback');

	await group.assignDay(group.memberIds[1], `${pastMonth}-10`);
	await page.getByRole('button', { name: 'Apply' }).tap();
	await expect(page.getByLabel('May 10, Already assigned')).toBeVisible();
	await captureScreen(page, 'autofill-stale');
});

test('Auto-fill Preview of a full month', async ({ page }) => {
	const group = await createCallGroup(COLLEAGUE_NAMES);
	await fillMonths(group, NEXT_NOVEMBER, 1);
	await startAutofill(page, group);
	await waitForPreview(page);

	await captureScreen(page, 'autofill-empty');
});

test('Auto-fill Preview of several months for a department', async ({ page }) => {
	const group = await createCallGroup(DEPARTMENT_NAMES);
	const [, firstId, secondId, absentId] = group.memberIds;
	for (const name of ['Backup', 'Electrophysiology', 'Heart failure', 'Imaging']) {
		await group.sendRequest('POST', '/positions', { name });
	}
	const eligibleMemberIds = [firstId, secondId];
	await group.sendRequest('POST', '/positions', { name: 'Transplant', eligibleMemberIds });
	await group.sendRequest('PUT', '/rules', { minDaysBetweenCalls: 3 });
	await group.addVacation(secondId, `${NEXT_NOVEMBER}-08`, `${NEXT_NOVEMBER}-21`);
	await group.addVacation(absentId, `${NEXT_NOVEMBER}-01`, `${NEXT_NOVEMBER}-30`);
	await startAutofill(page, group);
	await selectMonthCount(page, 2);
	await page.getByRole('radio', { name: 'Backup' }).tap({ timeout: 120_000 });
	await captureScreen(page, 'autofill-department');

	await page.getByLabel('Resident 5, Total').scrollIntoViewIfNeeded();
	await captureScreen(page, 'autofill-department-counts');
});

test('Auto-fill month picker and progress', async ({ page }) => {
	await page.route(RUN_PATH_PATTERN, (route) =>
		route.fulfill({ json: { status: 'pending', solvedMonthCount: 2 } }),
	);
	await startAutofill(page, await createCallGroup(COLLEAGUE_NAMES));
	await selectMonthCount(page, 6);
	await expect(page.getByText('Month 3 of 6')).toBeVisible();
	await captureScreen(page, 'autofill-progress');

	await page.getByRole('button', { name: 'Months to fill' }).tap();
	await captureScreen(page, 'autofill-months');
});
