import { expect } from '@playwright/test';

import { test } from '../support/apiProcess';
import {
	NEXT_NOVEMBER,
	applyPreview,
	selectMonthCount,
	startAutofill,
	waitForPreview,
} from '../support/autofill';
import { tapButton } from '../support/controls';
import { CURRENT_YEAR, NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';

const COLLEAGUE_NAMES = ['Ben Lindqvist', 'Carmen Ruiz', 'Dev Mehta'];
const MEMBER_NAMES = ['Amara Okafor', ...COLLEAGUE_NAMES];

const createFourMemberGroup = () => createOwnedGroup({ colleagueNames: COLLEAGUE_NAMES });

/** Waits until every day of the month grid in `scope` has a member, and returns their names. */
async function readAssigneeNames(scope, monthName = 'November') {
	const cells = scope.getByLabel(new RegExp(`^\\w+day, ${monthName} \\d+, `));
	await expect(cells.first()).toBeAttached();
	await expect(cells.and(scope.getByLabel(/, Open/))).toHaveCount(0);
	const labels = await cells.evaluateAll((elements) => elements.map((cell) => cell.ariaLabel));
	return labels.map((label) => MEMBER_NAMES.find((name) => label.includes(name)));
}

test.beforeEach(({ apiProcess }) => apiProcess.setIsModelFailing(false));

test('an applied month survives a server restart', async ({ page, apiProcess }) => {
	test.slow();
	await startAutofill(page, await createFourMemberGroup());
	const previewedNames = await readAssigneeNames(page.getByRole('dialog'));
	await applyPreview(page);

	await apiProcess.killServer();
	await page.reload();
	await expect(page.getByText(/offline/i).first()).toBeVisible();
	await apiProcess.startServer();
	await page.addInitScript(() => localStorage.removeItem('evencall.queries'));
	await page.reload();

	expect(await readAssigneeNames(page)).toEqual(previewedNames);
});

for (const engineLabel of ['Optimized', 'Fallback']) {
	test.describe(`engine ${engineLabel}`, () => {
		test.beforeEach(({ apiProcess }) => apiProcess.setIsModelFailing(engineLabel === 'Fallback'));

		async function fillNovember(page, group) {
			await startAutofill(page, group);
			await expect(page.getByText(`Preview · ${engineLabel}`)).toBeVisible();
			await applyPreview(page);
			return readAssigneeNames(page);
		}

		test('acceptance 2: auto-fill respects the limits', async ({ page }) => {
			const names = await fillNovember(page, await createFourMemberGroup());

			const totals = MEMBER_NAMES.map((name) => names.filter((other) => other === name).length);
			const isThirdInRun = (name, index) => name === names[index - 1] && name === names[index - 2];
			expect(totals.sort()).toEqual([7, 7, 8, 8]);
			expect(names.filter(isThirdInRun)).toEqual([]);
		});

		test('acceptance 3: time off excludes a member', async ({ page }) => {
			const group = await createFourMemberGroup();
			await group.addVacation(group.colleagueIds[0], `${NEXT_NOVEMBER}-10`, `${NEXT_NOVEMBER}-14`);

			const names = await fillNovember(page, group);

			expect(names.slice(9, 14)).not.toContain('Ben Lindqvist');
		});

		test('acceptance 4: Thanksgiving goes to the member who never had it', async ({ page }) => {
			const group = await createOwnedGroup({ colleagueNames: ['Ben Lindqvist'] });
			const { days } = await group.sendRequest('GET', `/assignments?month=${CURRENT_YEAR}-11`);
			const thanksgiving = days.find((day) => day.holidayLabels.includes('Thanksgiving'));
			await group.assignDay(thanksgiving.date, group.memberId);

			await fillNovember(page, group);

			await expect(page.getByLabel('Thanksgiving, Ben Lindqvist')).toBeVisible();
		});
	});
}

test('acceptance 11: a model failure shows a fallback preview', async ({ page, apiProcess }) => {
	await apiProcess.setIsModelFailing(true);

	await startAutofill(page, await createFourMemberGroup());

	await expect(page.getByText('Preview · Fallback')).toBeVisible();
	await expect(page.getByText('All 30 days covered, 7 or 8 calls each')).toBeVisible();
});

test('an edit after the preview leads to a new preview that keeps it', async ({ page }) => {
	const group = await createFourMemberGroup();
	await startAutofill(page, group);
	await waitForPreview(page);
	await group.assignDay(`${NEXT_NOVEMBER}-10`, group.colleagueIds[2]);

	await tapButton(page, 'Apply');

	await expect(page.getByText('Something changed since the last preview')).toBeVisible();
	await expect(page.getByLabel('November 10, Already assigned, Dev Mehta')).toBeVisible();
});

test('one Apply fills three months across a year end', async ({ page }) => {
	await startAutofill(page, await createFourMemberGroup());
	await selectMonthCount(page, 3);
	const sheet = page.getByRole('dialog');
	await tapButton(sheet, 'Next month');
	await tapButton(sheet, 'Next month');
	const previewedNames = await readAssigneeNames(sheet, 'January');

	await applyPreview(page);

	await page.goto(`/?month=${NEXT_YEAR + 1}-01`);
	expect(await readAssigneeNames(page, 'January')).toEqual(previewedNames);
});
