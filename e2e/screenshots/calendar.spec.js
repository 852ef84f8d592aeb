import { expect } from '@playwright/test';

import { signInToSeededGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { assignRotation, getDayCell } from '../support/calendar';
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

// With POSITION_NAMES and Primary, the limit of 12.
const MORE_POSITION_NAMES = ['STEMI', 'Structural', 'Imaging', 'Consults', 'CCU', 'Fellow'];

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri'];

/**
 * Opens MONTH at 2 PM on the 11th, filled in rotation with one open day and one vacation.
 * `positions` are position inputs, of which the first changes the group's own.
 */
async function openFilledMonth(page, { positions: [first, ...others] = [], ...groupOptions }) {
	const group = await createOwnedGroup({ site: 'Riverside Medical Center', ...groupOptions });
	if (first) {
		await group.sendRequest('PUT', `/positions/${group.positionId}`, first);
	}
	for (const position of others) {
		await group.sendRequest('POST', '/positions', { startDate: `${MONTH}-01`, ...position });
	}
	const memberIds = [group.memberId, ...group.colleagueIds];
	await assignRotation(group, MONTH, memberIds, [`${MONTH}-18`]);
	await group.addVacation(memberIds[1], `${MONTH}-12`, `${MONTH}-16`);
	await page.clock.install({ time: `${MONTH}-11T14:00:00-05:00` });
	await openApp(page, group);
	await expect(getDayCell(page, `${MONTH}-31`)).toBeVisible();
	return group;
}

async function captureOnCallSheet(page, name) {
	await page.getByRole('button', { name: 'On call now' }).tap();
	await captureScreen(page, name);
	await page.getByRole('button', { name: 'Close' }).tap();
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
	const group = await openFilledMonth(page, { colleagueNames: PRACTICE_NAMES });
	await captureScreen(page, 'calendar');
	await group.assignDay('2027-06-01', group.memberId);
	await captureDaySheet(page, `${MONTH}-13`, 'day-sheet');
	await page.getByRole('button', { name: 'Mark complete' }).tap();
	await captureScreen(page, 'calendar-complete');
	await page.getByRole('button', { name: 'Complete anyway' }).tap();
	await expect(page.getByText('May is final')).toBeVisible();
	await captureScreen(page, 'calendar-unreached');
	await page.getByRole('button', { name: 'Close' }).tap();
	await page.getByRole('switch', { name: 'Highlight Ben Lindqvist' }).tap();
	await captureScreen(page, 'calendar-highlight');
	await captureWeek(page, 'calendar-week');
	await page.getByRole('button', { name: 'open days' }).tap();
	await expect(page.getByText('May 2027 · Final')).toBeVisible();
	await captureScreen(page, 'open-days');
});

test('Calendar of a filled draft', async ({ page }) => {
	const group = await openFilledMonth(page, { colleagueNames: PRACTICE_NAMES });
	await group.assignDay(`${MONTH}-18`, group.memberId);
	await expect(page.getByText('Open', { exact: true })).toHaveCount(0);
	await captureScreen(page, 'calendar-filled');
});

test('Calendar of a weekly group with a cover', async ({ page }) => {
	const group = await openFilledMonth(page, {
		colleagueNames: PRACTICE_NAMES,
		positions: [{ name: 'Call', blocks: [{ days: [...WEEKDAYS, 'sat', 'sun'] }] }],
	});
	const memberId = group.colleagueIds[1];
	const profile = { displayName: 'Carmen Ruiz', color: '#0F766E', isCovering: false };
	await group.sendRequest('PUT', `/members/${memberId}`, {
		...profile,
		phoneNumber: '312-555-0142',
	});
	const slot = { positionId: group.positionId, date: `${MONTH}-11` };
	await group.sendRequest('POST', '/covers', { ...slot, memberId, startTime: '13:00' });
	await expect(page.getByText(/^Covering for/)).toBeVisible();
	await captureScreen(page, 'calendar-weekly');
	await getDayCell(page, `${MONTH}-13`).tap();
	await page.getByRole('radio', { name: 'Felix Tran' }).tap();
	await expect(page.getByText(/^The cover by Carmen Ruiz/)).toBeVisible();
	await captureScreen(page, 'day-sheet-block');
	await page.getByRole('button', { name: 'Close' }).tap();
	await captureWeek(page, 'calendar-week-cover');
});

test('Calendar of a day and night group', async ({ page }) => {
	const everyDay = [...WEEKDAYS, 'sat', 'sun'];
	await openFilledMonth(page, {
		colleagueNames: PRACTICE_NAMES,
		positions: [
			{ name: 'Day', shifts: [{ days: WEEKDAYS, startTime: '07:00', endTime: '19:00' }] },
			{ name: 'Night', shifts: [{ days: everyDay, startTime: '19:00', endTime: '07:00' }] },
		],
	});
	await captureScreen(page, 'calendar-day-night');
	await captureOnCallSheet(page, 'on-call-day-night');
});

test('Calendar of a department', async ({ page }) => {
	await openFilledMonth(page, {
		colleagueNames: DEPARTMENT_NAMES,
		positions: ['Primary', ...POSITION_NAMES, ...MORE_POSITION_NAMES].map((name) => ({
			name,
			blocks: [{ days: ['sat', 'sun'] }],
		})),
		name: LONG_GROUP_NAME,
	});
	await captureScreen(page, 'calendar-department');
	await captureOnCallSheet(page, 'on-call-department');
	await captureDaySheet(page, `${MONTH}-22`, 'day-sheet-department');
	await captureWeek(page, 'calendar-week-department');
});

test('Calendar of a new group', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/?month=2040-09');
	await expect(page.getByText('Who takes call?')).toBeVisible();
	await captureScreen(page, 'calendar-empty');
	await page.getByRole('button', { name: 'Set up your group' }).tap();
	await captureScreen(page, 'setup-checklist');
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

test('Open days when empty, and its load states', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/open-days');
	await expect(page.getByText(/No open days|has no calls yet/)).toBeVisible();
	await captureScreen(page, 'open-days-empty');
	await captureLoadStates(page, 'open-days', /\/open-days$/);
});
