import { expect } from '@playwright/test';

import { addDaysToDate, formatDate } from '../../lib/dates';
import { createGroup } from '../support/accounts';
import { openApp, test } from '../support/app';
import { addSignedInMember } from '../support/members';
import { captureLoadStates, captureScreen } from '../support/screenshots';
import { createSwapGroup, getDateFromToday } from '../support/swaps';

const LONG_NAME = 'Maximiliana Alexandrovna Featherstonehaugh Wolfeschlegelstei';

test('Swaps', async ({ page }) => {
	const group = await createSwapGroup();
	const { groupId, owner, ben, carmen, createSwap, decideSwap } = group;
	const longNameMember = await addSignedInMember(owner.account, groupId, LONG_NAME);
	const holders = [owner, owner, ben, longNameMember, carmen, ben, owner, owner, owner];
	const dates = holders.map((_, index) => getDateFromToday(10 + index));
	for (const [index, holder] of holders.entries()) {
		await group.assignDay(dates[index], holder);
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
	await page.getByText('Declined', { exact: true }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'swaps-closed');
	await captureLoadStates(page, 'swaps', /\/swaps$/);
});

test('Call sheet', async ({ page }) => {
	const { groupId, owner, ben, carmen, assignDay, sendOwnerRequest } = await createSwapGroup();
	const longNameMember = await addSignedInMember(owner.account, groupId, LONG_NAME);
	const saturday = Array.from({ length: 7 }, (_, index) => getDateFromToday(3 + index)).find(
		(date) => formatDate(date, 'EEE') === 'Sat',
	);
	await sendOwnerRequest('PUT', '/rules', { weekendBlock: 'saturday_to_sunday' });
	await sendOwnerRequest('POST', '/positions', { name: 'Interventional backup' });
	const holders = [ben, ben, carmen, owner, carmen, ben, ben, carmen, carmen];
	for (const [index, holder] of holders.entries()) {
		await assignDay(addDaysToDate(saturday, index), holder);
	}
	await sendOwnerRequest('POST', '/time-off', {
		memberId: longNameMember.memberId,
		startDate: saturday,
		endDate: addDaysToDate(saturday, 4),
		type: 'vacation',
	});
	const openSheet = () =>
		page
			.getByRole('button', { name: /Cardiology/ })
			.first()
			.tap();

	await openApp(page, { ...ben, groupId }, '/my-schedule');
	await openSheet();
	await expect(page.getByText('Available')).toBeVisible();
	await captureScreen(page, 'call-sheet');
	await page.getByRole('button', { name: /Offer to everyone/ }).tap();
	await captureScreen(page, 'call-sheet-offer');
	await page.getByRole('button', { name: 'Back to colleagues' }).tap();
	await page.getByRole('button', { name: /Carmen Ruiz/ }).tap();
	await expect(page.getByText(/^Whole weekend/)).toBeVisible();
	await captureScreen(page, 'call-sheet-trade');
	await page.getByRole('button', { name: /^Trade for Sat – Sun/ }).tap();
	await expect(page.getByRole('dialog')).toBeHidden();
	await openSheet();
	await expect(page.getByRole('button', { name: /^Withdraw/ })).toBeVisible();
	await captureScreen(page, 'call-sheet-requested');
	await captureLoadStates(page, 'call-sheet', /\/swap-options$/, openSheet);
});
