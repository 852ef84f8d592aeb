import { expect } from '@playwright/test';

import { createAccount, signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { getDayCell } from '../support/calendar';
import { tapButton } from '../support/controls';
import { createOwnedGroup } from '../support/groups';
import {
	DEPARTMENT_NAMES,
	LONG_GROUP_NAME,
	POSITION_NAMES,
	PRACTICE_NAMES,
} from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';

// Has six weeks and Memorial Day.
const MONTH = '2027-05';

/** Opens MONTH at noon on the 11th, filled in rotation with one open day and one vacation. */
async function openFilledMonth(page, { positionNames = [], rules = {}, ...groupOptions }) {
	const group = await createOwnedGroup({ site: 'Riverside Medical Center', ...groupOptions });
	await group.sendRequest('PUT', '/rules', rules);
	await group.addPositions(positionNames, { startDate: `${MONTH}-01` });
	const { members, positions } = await group.sendRequest('GET', '');
	const { days } = await group.sendRequest('GET', `/assignments?month=${MONTH}`);
	for (const [dayIndex, { date }] of days.filter((day) => day.date !== `${MONTH}-18`).entries()) {
		for (const [positionIndex, { id }] of positions.entries()) {
			await group.assignDay(date, members[(dayIndex + positionIndex * 3) % members.length].id, id);
		}
	}
	await group.addVacation(members[1].id, `${MONTH}-12`, `${MONTH}-16`);
	await page.clock.install({ time: `${MONTH}-11T12:00:00-05:00` });
	await openApp(page, group);
	await expect(getDayCell(page, `${MONTH}-31`)).toBeVisible();
}

async function captureWeek(page, name) {
	await page.getByRole('radio', { name: 'Week', exact: true }).tap();
	await expect(page.getByRole('button', { name: 'Next week' })).toBeVisible();
	await captureScreen(page, name);
}

async function captureDaySheet(page, date, name) {
	await getDayCell(page, date).tap();
	await expect(page.getByText('Available, best fit first')).toBeVisible();
	await captureScreen(page, name);
	await page.getByRole('button', { name: 'Close' }).tap();
}

test('Calendar of a practice', async ({ page }) => {
	await openFilledMonth(page, { colleagueNames: PRACTICE_NAMES });
	await captureScreen(page, 'calendar');
	await captureDaySheet(page, `${MONTH}-13`, 'day-sheet');
	await page.getByRole('button', { name: 'Mark complete' }).tap();
	await captureScreen(page, 'calendar-complete');
	await page.getByRole('button', { name: 'Cancel' }).tap();
	await captureWeek(page, 'calendar-week');
});

test('Calendar of a department', async ({ page }) => {
	await openFilledMonth(page, {
		colleagueNames: DEPARTMENT_NAMES,
		positionNames: POSITION_NAMES,
		rules: { weekendBlock: 'saturday_to_sunday' },
		name: LONG_GROUP_NAME,
	});
	await captureScreen(page, 'calendar-department');
	await captureDaySheet(page, `${MONTH}-22`, 'day-sheet-department');
	await captureWeek(page, 'calendar-week-department');
});

test('Calendar with two positions', async ({ page }) => {
	await openFilledMonth(page, { colleagueNames: PRACTICE_NAMES, positionNames: ['Backup'] });
	await captureScreen(page, 'calendar-two-positions');
});

test('Calendar of a new group', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/?month=2040-09');
	await expect(page.getByText('Who takes call?')).toBeVisible();
	await captureScreen(page, 'calendar-empty');
});

test('Calendar without calls, and the month picker', async ({ page }) => {
	await openApp(
		page,
		await createOwnedGroup({ colleagueNames: PRACTICE_NAMES }),
		'/?month=2040-10',
	);
	await expect(page.getByText('Nobody is on call now')).toBeVisible();
	await captureScreen(page, 'calendar-unscheduled');
	await tapButton(page, 'October 2040');
	await captureScreen(page, 'month-picker');
});

test('Calendar of a complete month', async ({ page }) => {
	await openApp(page, await signInToSeededGroup());
	await page.getByRole('button', { name: 'Unlock' }).tap();
	await captureScreen(page, 'calendar-unlock');
	await page.getByRole('button', { name: 'Cancel' }).tap();
	await captureLoadStates(page, 'calendar', /\/assignments$/);
});

test('Day Sheet load states', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), `/?month=${MONTH}`);
	const openSheet = () => getDayCell(page, `${MONTH}-31`).tap();
	await openSheet();
	await expect(page.getByText('Never had Memorial Day')).toBeVisible();
	await captureLoadStates(page, 'day-sheet', /\/candidates$/, openSheet);
});

test('My schedule', async ({ page }) => {
	await openApp(page, await signInToSeededGroup('covering'), '/my-schedule');
	await expect(
		page.getByText(/Your next call|You are on call now|No call coming up/),
	).toBeVisible();
	await captureScreen(page, 'my-schedule');
	await captureLoadStates(page, 'my-schedule', /^\/me\/schedule$/);
});

test('My schedule without calls', async ({ page }) => {
	await openApp(page, { account: await createAccount('Ada Park') }, '/groups/my-schedule');
	await expect(page.getByText('No call coming up')).toBeVisible();
	await captureScreen(page, 'my-schedule-empty');
});
