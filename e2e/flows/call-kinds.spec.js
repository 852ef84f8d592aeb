import { expect } from '@playwright/test';

import { generateEmail } from '../support/accounts';
import { openApp, test } from '../support/app';
import { waitForPreview } from '../support/autofill';
import { selectCallKind, setShiftHours, toggleDays } from '../support/callKinds';
import { tapButton } from '../support/controls';
import { getDateFromToday } from '../support/dates';
import { createOwnedGroup } from '../support/groups';

const COLLEAGUE_NAMES = ['Ben Lindqvist', 'Carmen Ruiz', 'Dev Mehta'];

/** Goes from the sign-in screen to an applied month, and returns the number of taps. */
async function fillFirstMonth(page, kindLabel) {
	let tapCount = 0;
	await page.exposeFunction('countTap', () => (tapCount += 1));
	await page.addInitScript(() =>
		window.addEventListener('pointerdown', () => window.countTap(), true),
	);
	async function typeIntoFocusedField(label, text) {
		await expect(page.getByLabel(label, { exact: true })).toBeFocused();
		await page.keyboard.insertText(text);
	}

	await page.goto('/');
	await tapButton(page, 'Continue with Microsoft organization account');
	await page.getByLabel('Any other address').tap();
	await page.keyboard.insertText(generateEmail('Amara Okafor'));
	await tapButton(page, 'Sign in');
	await tapButton(page, 'Create group');
	await typeIntoFocusedField('Group name', 'Cardiology');
	if (kindLabel) {
		await selectCallKind(page, kindLabel);
	}
	await tapButton(page, 'Save');
	await tapButton(page, 'Add colleagues');
	await typeIntoFocusedField('Names', COLLEAGUE_NAMES.join('\n'));
	await tapButton(page, 'Save');
	await tapButton(page, 'Auto-fill month');
	await waitForPreview(page);
	await tapButton(page, 'Apply');
	await expect(page.getByRole('dialog')).toHaveCount(0);
	await expect(page.getByText('On call now').first()).toBeVisible();
	return tapCount;
}

async function openGroupSettings(page, groupFields) {
	const group = await createOwnedGroup({ colleagueNames: COLLEAGUE_NAMES, ...groupFields });
	await openApp(page, group, '/more/group-settings');
	return async () => {
		await expect(page.getByRole('dialog')).toHaveCount(0);
		return group.sendRequest('GET', '');
	};
}

test('a daily group fills its first month in 9 taps and sees no position', async ({ page }) => {
	expect(await fillFirstMonth(page)).toBeLessThanOrEqual(9);
	await expect(page.getByText(/position|Primary/i)).toHaveCount(0);
});

test('a weekly group fills its first month in 11 taps', async ({ page }) => {
	expect(await fillFirstMonth(page, 'By the week')).toBeLessThanOrEqual(11);
});

test('the Owner changes to weeks from Friday', async ({ page }) => {
	const fetchGroup = await openGroupSettings(page);

	await tapButton(page, /^Primary/);
	await selectCallKind(page, 'By the week');
	await tapButton(page, 'Mon to Sun together');
	await tapButton(page, 'The week starts on');
	await page.getByRole('radio', { name: 'Friday' }).tap();
	await tapButton(page, 'Done');
	await tapButton(page, 'Save');

	expect((await fetchGroup()).positions[0].blocks).toMatchObject([
		{ days: ['fri', 'sat', 'sun', 'mon', 'tue', 'wed', 'thu'] },
	]);
});

test('the Owner confirms the start of a change in a group with a past call', async ({ page }) => {
	const group = await createOwnedGroup();
	await group.assignDay(getDateFromToday(-7), group.memberId);
	await openApp(page, group, '/more/group-settings');

	await tapButton(page, /^Primary/);
	await selectCallKind(page, 'By the week');
	await tapButton(page, 'Save');
	await tapButton(page, 'Confirm change');

	await expect(page.getByRole('dialog')).toHaveCount(0);
	expect((await group.sendRequest('GET', '')).positions[0].blocks).toHaveLength(1);
});

test('the Owner adds a position for Friday night with Sunday', async ({ page }) => {
	const fetchGroup = await openGroupSettings(page);

	await tapButton(page, 'Add position');
	await page.getByLabel('Position name').fill('Weekend');
	await selectCallKind(page, 'Custom');
	await tapButton(page, /^Every day/);
	await toggleDays(page, 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday');
	await tapButton(page, 'Done');
	await tapButton(page, 'Add hours');
	await toggleDays(page, 'Friday');
	await setShiftHours(page, 'From', '5 PM');
	await tapButton(page, 'Done');
	await tapButton(page, 'Add block');
	await tapButton(page, 'Done');
	await tapButton(page, 'Save');

	expect((await fetchGroup()).positions[1]).toMatchObject({
		shifts: [
			{ days: ['sun'], startTime: '07:00', endTime: '07:00' },
			{ days: ['fri'], startTime: '17:00', endTime: '07:00' },
		],
		blocks: [{ days: ['fri', 'sun'] }],
	});
});

test('the Owner adds a position with the hours and blocks of another', async ({ page }) => {
	const days = ['mon', 'tue', 'wed', 'thu', 'fri'];
	const pattern = {
		shifts: [{ days, startTime: '08:00', endTime: '08:00' }],
		blocks: [{ days, weekCount: 2, firstDate: '2028-01-03' }],
	};
	const fetchGroup = await openGroupSettings(page, {
		positions: [{ name: 'General', ...pattern }],
	});

	await tapButton(page, 'Add position');
	await page.getByLabel('Position name').fill('Specialty');
	await selectCallKind(page, 'Same as General');
	await tapButton(page, 'Save');

	expect((await fetchGroup()).positions[1]).toMatchObject(pattern);
});

test('the Owner limits the calls of one member', async ({ page }) => {
	await openGroupSettings(page);

	await tapButton(page, 'Add limit');
	await tapButton(page, 'for one member');
	await tapButton(page, /^Who/);
	await page.getByRole('checkbox', { name: 'Dev Mehta' }).tap();
	await tapButton(page, 'Done');
	await tapButton(page, 'Save');

	await expect(page.getByRole('dialog')).toHaveCount(0);
	await expect(page.getByText('Dev Mehta takes at most 7 calls a month')).toBeVisible();
});
