import { expect } from '@playwright/test';

import { disconnectApi, openApp, test } from '../support/app';
import { createScheduledGroup } from '../support/publicPage';

const NAMES = ['Carmen Ruiz', 'Ben Lindqvist'];

const getLink = (page) => page.getByRole('button', { name: /\/public\// });
const readPublicUrl = async (page) => `http://${await getLink(page).innerText()}`;

test.beforeEach(async ({ page }) => {
	await openApp(page, await createScheduledGroup(NAMES), '/more/public-share');
});

test('acceptance 8: the public link shows today and the next 14 days without a login', async ({
	page,
	browser,
}) => {
	const visitorPage = await browser.newPage();
	const requestedUrls = [];
	visitorPage.on('request', (request) => requestedUrls.push(request.url()));

	await visitorPage.goto(await readPublicUrl(page));

	await expect(visitorPage.locator('section').first()).toContainText(/On call now\s+Carmen Ruiz/);
	await expect(visitorPage.getByRole('listitem')).toContainText(
		Array.from({ length: 15 }, (_, dayIndex) => NAMES[dayIndex % NAMES.length]),
	);
	expect(requestedUrls).toHaveLength(1);
	await visitorPage.close();
});

test('acceptance 9: the old link shows "Schedule not found" after Regenerate', async ({ page }) => {
	const oldUrl = await readPublicUrl(page);

	await page.getByRole('button', { name: 'Regenerate' }).tap();
	await page.getByRole('alertdialog').getByRole('button', { name: 'Regenerate' }).tap();
	await expect.poll(() => readPublicUrl(page)).not.toBe(oldUrl);
	await page.goto(oldUrl);

	await expect(page.getByRole('heading', { name: 'Schedule not found' })).toBeVisible();
});

test('a saved call-in line becomes a call button on the public page', async ({ page }) => {
	await page.getByRole('button', { name: 'Call-in line' }).tap();
	await page.getByLabel('Phone number').fill('(555) 010-0142');
	await page.getByRole('button', { name: 'Save', exact: true }).tap();
	await expect(page.getByRole('button', { name: '(555) 010-0142' })).toBeVisible();

	await page.goto(await readPublicUrl(page));

	await expect(page.getByRole('link', { name: 'Call' })).toHaveAttribute('href', 'tel:5550100142');
});

test('Save image works after a cold start without the network', async ({ page }, testInfo) => {
	await page.waitForFunction(() => localStorage.getItem('evencall.queries')?.includes('/public/'));
	await disconnectApi(page);
	await page.reload();
	await expect(page.getByRole('button', { name: 'Regenerate' })).toBeDisabled();

	const download = page.waitForEvent('download');
	await page.getByRole('button', { name: 'Save image' }).tap();

	await (await download).saveAs(testInfo.outputPath('qr-code.png'));
	await expect(page.getByText('Saved to your photos')).toBeVisible();
});
