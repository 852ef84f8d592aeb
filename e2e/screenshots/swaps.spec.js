import { expect } from '@playwright/test';

import { addDaysToDate, formatDate } from '../../lib/dates';
import { createGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { getDateFromToday, getRelativeMonth } from '../support/dates';
import { DEPARTMENT_NAMES, LONG_GROUP_NAME, LONG_NAME, POSITION_NAMES } from '../support/names';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { createSwapGroup } from '../support/swaps';

test('Swaps', async ({ page }) => {
	const group = await createSwapGroup();
	const { owner, ben, carmen, createSwap, decideSwap } = group;
	const longNameMember = await group.addSignedInMember(LONG_NAME);
	const holders = [owner, owner, ben, longNameMember, carmen, ben, owner, owner, owner];
	const dates = holders.map((_, index) => getDateFromToday(10 + index));
	for (const [index, holder] of holders.entries()) {
		await group.assignDay(dates[index], holder.memberId);
	}
	await decideSwap(carmen, await createSwap(owner, dates[8]), 'accept');
	await decideSwap(ben, await createSwap(owner, dates[7], ben, dates[5]), 'decline');
	await createSwap(ben, dates[2], owner, dates[6]);
	await decideSwap(carmen, await createSwap(longNameMember, dates[3], carmen), 'accept');
	await createSwap(carmen, dates[4]);
	await createSwap(owner, dates[7], longNameMember);
	const otherGroup = await createGroup(owner.account, { name: 'Heart Center' });

	await openApp(page, { ...owner, groupId: otherGroup.id }, '/more/swaps');
	await expect(page.getByText('In your other groups')).toBeVisible();
	await captureScreen(page, 'swaps-empty');
	await page.getByRole('button', { name: 'Cardiology 3 waiting' }).tap();
	await expect(page.getByText('Asked of you')).toBeVisible();
	await captureScreen(page, 'swaps');
	await captureScreen(page, 'swaps-closed', page.getByText('Declined', { exact: true }));
	await captureLoadStates(page, 'swaps', /\/swaps$/);
});

test('Call sheet', async ({ page }) => {
	const group = await createSwapGroup();
	const { owner, ben, carmen } = group;
	const longNameMember = await group.addSignedInMember(LONG_NAME);
	const saturday = Array.from({ length: 7 }, (_, index) => getDateFromToday(3 + index)).find(
		(date) => formatDate(date, 'EEE') === 'Sat',
	);
	await group.setPattern({ blocks: [{ days: ['sat', 'sun'] }] });
	await group.addPositions(['Interventional backup']);
	const holders = [ben, ben, carmen, owner, carmen, ben, ben, carmen, carmen];
	for (const [index, holder] of holders.entries()) {
		await group.assignDay(addDaysToDate(saturday, index), holder.memberId);
	}
	await group.addVacation(longNameMember.memberId, saturday, addDaysToDate(saturday, 4));
	const openSheet = () =>
		page
			.getByRole('button', { name: /Sat – Sun/ })
			.first()
			.tap();

	await openApp(page, ben, '/my-schedule');
	await openSheet();
	await expect(page.getByText('Available')).toBeVisible();
	await captureScreen(page, 'call-sheet');
	await page.getByRole('radio', { name: 'One day' }).tap();
	await captureScreen(page, 'call-sheet-one-day');
	await page.getByRole('radio', { name: 'Whole block' }).tap();
	await page.getByRole('button', { name: /Offer to everyone/ }).tap();
	await captureScreen(page, 'call-sheet-offer');
	await page.getByRole('button', { name: 'Back to colleagues' }).tap();
	await page.getByRole('button', { name: /Carmen Ruiz/ }).tap();
	await expect(page.getByText(/^Whole block/)).toBeVisible();
	await captureScreen(page, 'call-sheet-trade');
	await page.getByRole('button', { name: /^Trade for Sat – Sun/ }).tap();
	await expect(page.getByRole('dialog')).toBeHidden();
	await openSheet();
	await expect(page.getByRole('button', { name: /^Withdraw/ })).toBeVisible();
	await captureScreen(page, 'call-sheet-requested');
	await captureLoadStates(page, 'call-sheet', /\/swap-options$/, openSheet);
});

test('Swaps, Call sheet and History of a department', async ({ page }) => {
	// The first 7 names sign in below, and createSwapGroup adds the next 2.
	const colleagueNames = DEPARTMENT_NAMES.slice(9);
	const group = await createSwapGroup({ name: LONG_GROUP_NAME, colleagueNames });
	const { owner, ben } = group;
	const month = getRelativeMonth(2);
	const colleagues = [];
	for (const name of DEPARTMENT_NAMES.slice(0, 7)) {
		colleagues.push(await group.addSignedInMember(name));
	}
	await group.addPositions(POSITION_NAMES);
	const holdersByDay = { '01': owner, 10: owner, 15: colleagues[0], 20: ben };
	for (const [day, holder] of Object.entries(holdersByDay)) {
		await group.assignDay(`${month}-${day}`, holder.memberId);
	}
	await group.applyAutofill(month);
	await group.createSwap(colleagues[0], `${month}-15`, owner, `${month}-10`);
	await group.createSwap(ben, `${month}-20`);

	await openApp(page, owner, '/more/swaps');
	await expect(page.getByText('Asked of you')).toBeVisible();
	await captureScreen(page, 'swaps-department');

	await page.getByRole('tab', { name: 'My schedule' }).tap();
	await tapButton(page, new RegExp(`^${formatDate(`${month}-01`, 'EEEE, MMMM d')} `));
	await expect(page.getByText('Offer to everyone')).toBeVisible();
	await captureScreen(page, 'call-sheet-department');

	await page.goto('/more/history');
	await expect(page.getByText('Auto-fill', { exact: true })).toBeVisible();
	await captureScreen(page, 'history-department');
	await tapButton(page, /^Auto-fill By/);
	await expect(
		page
			.getByRole('dialog')
			.getByText(/^Open →/)
			.first(),
	).toBeVisible();
	await captureScreen(page, 'history-changes-department');
});
