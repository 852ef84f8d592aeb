import { expect } from '@playwright/test';

import { disconnectApi, openApp, test } from '../support/app';
import { getDayCell } from '../support/calendar';
import { NEXT_YEAR } from '../support/dates';
import { createOwnedGroup } from '../support/groups';

async function saveDay(page, date, memberName) {
	await getDayCell(page, date).tap();
	await page.getByRole('radio', { name: memberName }).tap();
	await page.getByRole('button', { name: 'Save' }).tap();
}

/** Restarts the app without a network at 06:30 on April 1, before Ben hands off to the viewer. */
async function restartOfflineBeforeHandOff(page) {
	const group = await createOwnedGroup({ colleagueNames: ['Ben Lindqvist'] });
	await group.assignDay(`${NEXT_YEAR}-03-31`, group.colleagueIds[0]);
	await group.assignDay(`${NEXT_YEAR}-04-01`, group.memberId);
	await page.clock.install({ time: `${NEXT_YEAR}-04-01T06:30:00-05:00` });
	await openApp(page, group);
	const readCache = () => page.evaluate(() => localStorage.getItem('evencall.queries') ?? '');
	for (const expectedText of [
		`"month":"${NEXT_YEAR}-03"`,
		`"month":"${NEXT_YEAR}-04"`,
		'"calls"',
	]) {
		await expect.poll(readCache).toContain(expectedText);
	}
	const reconnectApi = await disconnectApi(page);
	await page.reload();
	await expect(page.getByText('Offline', { exact: true })).toBeVisible();
	return { reconnectApi };
}

test('a second editor sees a save live, and overwriting it notifies the first', async ({
	page,
	browser,
}) => {
	const group = await createOwnedGroup();
	const editor = await group.addSignedInMember('Ben Lindqvist', 'schedule_editor');
	const editorPage = await browser.newPage();
	await openApp(editorPage, editor, '/?month=2027-03');
	await expect(getDayCell(editorPage, '2027-03-10')).toBeVisible();
	await openApp(page, group, '/?month=2027-03');

	await saveDay(page, '2027-03-10', 'Amara Okafor');
	await expect(getDayCell(editorPage, '2027-03-10')).toHaveAccessibleName(/Amara Okafor/);
	await saveDay(editorPage, '2027-03-10', 'Ben Lindqvist');

	await expect(page.getByText('Ben Lindqvist changed Wed, Mar 10 to Ben Lindqvist')).toBeVisible();
	await expect(getDayCell(page, '2027-03-10')).toHaveAccessibleName(/Ben Lindqvist/);
	await editorPage.close();
});

test.describe('after an offline cold start', () => {
	test('Calendar and My schedule show the last synced data', async ({ page }) => {
		await restartOfflineBeforeHandOff(page);
		await expect(getDayCell(page, `${NEXT_YEAR}-03-31`)).toHaveAccessibleName(/Now, Ben Lindqvist/);

		await page.getByRole('tab', { name: 'My schedule' }).tap();

		await expect(page.getByText('Your next call · today')).toBeVisible();
	});

	test('on call now changes at the hand-off across a month end', async ({ page }) => {
		await restartOfflineBeforeHandOff(page);
		const onCallCard = page.getByRole('button', { name: 'On call now' });
		await expect(onCallCard).toContainText('Ben Lindqvist');

		await page.clock.fastForward('30:00');

		await expect(onCallCard).toContainText('Amara Okafor');
	});

	test('edits are disabled until the network returns', async ({ page }) => {
		const { reconnectApi } = await restartOfflineBeforeHandOff(page);
		const autofillButton = page.getByRole('button', { name: 'Auto-fill month' });
		await expect(autofillButton).toBeDisabled();

		await reconnectApi();

		await expect(autofillButton).toBeEnabled();
	});
});
