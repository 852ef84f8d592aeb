import { expect } from '@playwright/test';

import { openApp, test } from '../support/app';
import { applyPreview, selectMonthCount, startAutofill } from '../support/autofill';
import { getDayCell } from '../support/calendar';
import { tapButton } from '../support/controls';
import { NEXT_YEAR } from '../support/dates';
import { createSwapGroup } from '../support/swaps';

const FIRST_MONTH = `${NEXT_YEAR}-04`;
const QUARTER_DAY_COUNT = 91;
const ROUND_TITLE = `Apr – Jun ${NEXT_YEAR} requests`;
const MEMBER_NAMES = ['Amara Okafor', 'Ben Lindqvist', 'Carmen Ruiz', 'Dev Mehta'];

const tapRadio = (page, name) => page.getByRole('radio', { name }).tap();
const waitForText = (page, text) => expect(page.getByText(text).first()).toBeVisible();

async function askForRequests(page, group) {
	await openApp(page, group, '/more/time-off');
	await tapButton(page, 'Actions for Time Out');
	await tapButton(page, 'Ask for requests');
	await tapButton(page, 'First month');
	await page.getByRole('dialog').last().getByRole('textbox').fill(`April ${NEXT_YEAR}`);
	await tapRadio(page, `April ${NEXT_YEAR}`);
	await tapButton(page, 'Increase Months');
	await tapButton(page, 'Increase Months');
	await tapButton(page, /^Ask$/);
	await waitForText(page, ROUND_TITLE);
}

/** Requests April `firstDay` to `lastDay` off. */
async function answerRound(page, member, firstDay, lastDay) {
	await openApp(page, member, '/my-schedule');
	await tapButton(page, ROUND_TITLE);
	for (const day of [firstDay, lastDay]) {
		await page.getByRole('checkbox', { name: `April ${day}, ${NEXT_YEAR}` }).tap();
	}
	await tapButton(page, `Add Apr ${firstDay} – ${lastDay}`);
	await tapButton(page, 'Save');
	await expect(page.getByRole('dialog')).toBeHidden();
	await waitForText(page, 'Waiting for approval');
	await tapButton(page, /^Done$/);
	await waitForText(page, 'You’re done, and can still add days');
}

async function approveRequests(page) {
	await tapButton(page, 'Actions for Time Out');
	await tapButton(page, 'Decide several');
	await page.getByRole('checkbox', { name: 'Select all' }).tap();
	await tapButton(page, 'Approve 2 requests');
	await waitForText(page, '2 requests approved');
}

async function fillQuarter(page, group) {
	await startAutofill(page, group, FIRST_MONTH);
	await selectMonthCount(page, 3);
	await waitForText(page, `Apr – Jun ${NEXT_YEAR}`);
	await applyPreview(page);
	await waitForText(page, `${QUARTER_DAY_COUNT} days filled`);
}

async function publishQuarter(page) {
	await tapButton(page, 'Mark complete');
	await page.getByRole('checkbox', { name: 'May too' }).tap();
	await page.getByRole('checkbox', { name: 'June too' }).tap();
	await tapButton(page.getByRole('alertdialog'), 'Mark complete');
	await waitForText(page, /^Final$/);
}

/** Asks Carmen to cover the second half of the member's first call. */
async function requestCover(page) {
	await page.goto('/my-schedule');
	await page
		.getByRole('button', { name: /7:00 AM/ })
		.first()
		.tap();
	await tapButton(page, /Get cover/);
	await tapRadio(page, 'Set times');
	await tapButton(page, /^From/);
	await page.getByRole('dialog').last().getByRole('textbox').fill('7:00 PM');
	await tapRadio(page, / 7:00 PM/);
	await tapRadio(page, /Carmen Ruiz/);
	await tapButton(page, 'Send request');
	await waitForText(page, 'Request sent');
}

async function decideCover(page, actionName) {
	await page.goto('/more/swaps');
	await tapButton(page, actionName);
	await expect(page.getByRole('button', { name: actionName })).toBeHidden();
}

/** Returns the calls and weekend days in each member's row, on Tallies or on the report. */
async function readMemberCounts(page) {
	const counts = {};
	for (const name of MEMBER_NAMES) {
		const row = page.getByRole('button', { name: new RegExp(`${name}.*\\d calls`) });
		const label = await row.ariaSnapshot();
		const parseAmount = (unit) => Number(label.match(new RegExp(`([\\d.]+) ${unit}`))[1]);
		counts[name] = { callCount: parseAmount('calls'), weekendCount: parseAmount('weekend days') };
	}
	return counts;
}

async function readReport(page) {
	await page.goto('/more/export');
	await tapButton(page, 'Call report');
	await waitForText(page, 'No calls on these dates');
	await tapButton(page, /^Dates/);
	await tapButton(page, /^Period/);
	await tapRadio(page, 'Next year');
	await tapButton(page, 'Show report');
	return readMemberCounts(page);
}

async function readTallies(page) {
	await page.getByRole('tab', { name: 'Tallies' }).tap();
	await tapButton(page, 'Next year');
	await waitForText(page, 'Calls against fair share');
	return readMemberCounts(page);
}

test('the report equals the tallies after a quarter’s whole cycle', async ({ page, browser }) => {
	test.slow();
	const group = await createSwapGroup();
	await group.addSignedInMember('Dev Mehta');
	const [benPage, carmenPage] = [await browser.newPage(), await browser.newPage()];

	await test.step('ask', () => askForRequests(page, group));
	await test.step('answer', async () => {
		await answerRound(benPage, group.ben, 10, 12);
		await answerRound(carmenPage, group.carmen, 20, 22);
		await waitForText(page, '2 of 4');
	});
	await test.step('decide', () => approveRequests(page));
	await test.step('fill', async () => {
		await fillQuarter(page, group);
		for (const day of [10, 11, 12]) {
			await expect(getDayCell(page, `${FIRST_MONTH}-${day}`)).not.toHaveAccessibleName(/Ben/);
		}
	});
	await test.step('publish', () => publishQuarter(page));
	await test.step('cover', async () => {
		await requestCover(benPage);
		await decideCover(carmenPage, /^Accept/);
		await decideCover(page, /^Approve/);
	});
	await Promise.all([benPage.close(), carmenPage.close()]);

	const reportCounts = await test.step('report', () => readReport(page));

	const callCounts = MEMBER_NAMES.map((name) => reportCounts[name].callCount);
	expect(callCounts.map((count) => count % 1)).toEqual([0, 0.5, 0.5, 0]);
	expect(callCounts.reduce((sum, count) => sum + count)).toBe(QUARTER_DAY_COUNT);
	await expect(page.getByText('not final yet')).toBeHidden();
	expect(await readTallies(page)).toEqual(reportCounts);
});
