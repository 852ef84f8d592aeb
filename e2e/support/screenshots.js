import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { API_URL } from './addresses';
import { disconnectApi } from './app';

const VIEWPORTS = [
	{ width: 360, height: 640 },
	{ width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 350;
// react-native-web removes the dialog role from a Modal while another one covers it.
const COVERED_SHEET_SELECTOR = '[aria-modal]:not([role])';

export async function listSeriousViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.options({ resultTypes: ['violations'] })
		.exclude(COVERED_SHEET_SELECTOR)
		.setLegacyMode()
		.analyze();
	return violations
		.filter(({ impact }) => ['serious', 'critical'].includes(impact))
		.map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/**
 * Saves the page in both color schemes at both phone sizes, and checks its accessibility.
 * The locator `subject` is scrolled into view at each size.
 */
export async function captureScreen(page, name, subject) {
	for (const colorScheme of ['dark', 'light']) {
		await page.emulateMedia({ colorScheme });
		for (const viewport of VIEWPORTS) {
			await page.setViewportSize(viewport);
			await subject?.scrollIntoViewIfNeeded();
			await page.waitForTimeout(LAYOUT_DELAY_MS);
			await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${viewport.width}.png` });
		}
		expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
	}
}

/**
 * Captures the offline, loading and error states of the loaded screen. `pathPattern` matches the API
 * path of its main query. `openSheet` repeats the taps that lead to it after a reload.
 */
export async function captureLoadStates(page, name, pathPattern, openSheet = async () => {}) {
	const reconnectApi = await disconnectApi(page);
	await page.evaluate(() => window.dispatchEvent(new Event('offline')));
	await expect(
		page.getByText('Offline', { exact: true }).filter({ visible: true }).last(),
	).toBeVisible();
	await captureScreen(page, `${name}-offline`);
	await reconnectApi();

	let failRequests;
	const failure = new Promise((resolve) => (failRequests = resolve));
	await page.route(
		(url) => url.origin === API_URL && pathPattern.test(url.pathname),
		(route) => failure.then(() => route.fulfill({ status: 500 })),
	);
	await page.addInitScript(() => localStorage.removeItem('evencall.queries'));
	await page.reload();
	await openSheet();
	await expect(page.getByRole('progressbar').last()).toBeVisible();
	await captureScreen(page, `${name}-loading`);

	failRequests();
	await expect(page.getByRole('button', { name: 'Try again' }).last()).toBeVisible();
	await captureScreen(page, `${name}-error`);
}
