import { expect } from '@playwright/test';
import ICAL from 'ical.js';
import { readFile } from 'node:fs/promises';

import { openApp, test } from '../support/app';
import { pickNextMonthDays, tapButton } from '../support/controls';
import { NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';

const ESCAPED_NAME = 'Fernández-Villalobos, María de los Ángeles; MD \\ 李明李明李明';
const CALL_DATE = `${NEXT_YEAR}-02-10`;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function createAndCopyLink(page) {
	await tapButton(page, 'Create my link');
	await tapButton(page, 'Copy link');
	await expect(page.getByText('Link copied')).toBeVisible();
	return page.evaluate(() => navigator.clipboard.readText());
}

/** Parses the feed with ical.js, which shares no code with the server. */
async function fetchEvents(url) {
	const calendar = new ICAL.Component(ICAL.parse(await (await fetch(url)).text()));
	return calendar.getAllSubcomponents('vevent').map((event) => ({
		summary: event.getFirstPropertyValue('summary'),
		status: event.getFirstPropertyValue('status'),
		startsAt: event.getFirstPropertyValue('dtstart').toString(),
		endsAt: event.getFirstPropertyValue('dtend').toString(),
	}));
}

async function downloadFile(page, buttonName) {
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		tapButton(page, buttonName),
	]);
	return {
		name: download.suggestedFilename(),
		text: await readFile(await download.path(), 'utf8'),
	};
}

test('an independent parser reads the feed of a group', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: [ESCAPED_NAME] });
	await group.assignDay(CALL_DATE, group.colleagueIds[0]);
	await group.completeMonth(`${NEXT_YEAR}-02`);
	await group.assignDay(`${NEXT_YEAR}-07-10`, group.memberId);
	await openApp(page, group, '/more/export');

	await tapButton(page, 'Add to your calendar');
	await tapButton(page, 'Everyone’s call');

	expect(await fetchEvents(await createAndCopyLink(page))).toEqual([
		{
			summary: `${ESCAPED_NAME} on call`,
			status: 'CONFIRMED',
			startsAt: `${CALL_DATE}T13:00:00Z`,
			endsAt: `${NEXT_YEAR}-02-11T13:00:00Z`,
		},
		{
			summary: 'Amara Okafor on call (draft)',
			status: 'TENTATIVE',
			startsAt: `${NEXT_YEAR}-07-10T12:00:00Z`,
			endsAt: `${NEXT_YEAR}-07-11T12:00:00Z`,
		},
	]);
});

test('a user with no selected group creates and revokes the feed of their calls', async ({
	page,
}) => {
	const group = await createOwnedGroup();
	await group.assignDay(CALL_DATE, group.memberId);
	await openApp(page, { account: group.account }, '/groups/my-schedule');
	await tapButton(page, 'Add to your calendar');
	const url = await createAndCopyLink(page);
	expect(await fetchEvents(url)).toMatchObject([{ summary: 'On call: Cardiology (draft)' }]);

	await tapButton(page, 'Turn off this link');
	await tapButton(page.getByRole('alertdialog'), 'Turn off');

	await expect(page.getByRole('button', { name: 'Create my link' })).toBeVisible();
	expect((await fetch(url)).status).toBe(404);
});

test('a member shares the poster', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/export');

	expect(await downloadFile(page, 'QR code poster')).toEqual({
		name: 'Cardiology on-call poster.pdf',
		text: expect.stringMatching(/^%PDF/),
	});
});

test('a member shares the PDF of a month', async ({ page }) => {
	await openApp(page, await createOwnedGroup(), '/more/export');

	await tapButton(page, 'Month on one page');
	await tapButton(page, 'Next year');
	await page.getByRole('radio', { name: 'February' }).tap();

	expect(await downloadFile(page, 'Print or share')).toEqual({
		name: `Cardiology call ${NEXT_YEAR}-02.pdf`,
		text: expect.stringMatching(/^%PDF/),
	});
});

test('a member shares a date range as a workbook and as CSV', async ({ page }) => {
	const group = await createOwnedGroup({ colleagueNames: ['José Núñez'] });
	await group.assignDay(CALL_DATE, group.colleagueIds[0]);
	await openApp(page, group, '/more/export');
	await tapButton(page, 'Spreadsheet');
	await tapButton(page, /^Period/);
	await page.getByRole('radio', { name: 'Next year' }).tap();
	await expect(page.getByRole('dialog', { name: 'Period' })).toBeHidden();
	await pickNextMonthDays(page, 10, 12);

	const workbook = await downloadFile(page, 'Share Excel file');
	await page.getByRole('radio', { name: 'CSV' }).tap();
	const csvFile = await downloadFile(page, 'Share CSV file');

	expect(workbook.name).toBe(`Cardiology call ${CALL_DATE} to ${NEXT_YEAR}-02-12.xlsx`);
	expect(csvFile.text).toMatch(new RegExp(`${CALL_DATE},\\w+,,José Núñez`));
});
