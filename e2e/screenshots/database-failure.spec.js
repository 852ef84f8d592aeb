import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { test } from '../support/apiProcess';
import { captureScreen } from '../support/screenshots';

test.use({ hasDatabase: false });

test('public page without the database', async ({ page }) => {
	await page.goto(`${API_URL}/public/any-token`);
	await expect(page.getByRole('heading', { name: 'Schedule unavailable' })).toBeVisible();
	// A copy has no Refresh header, which would reload the page during the capture.
	const html = await page.content();
	await page.goto('about:blank');
	await page.setContent(html);
	await captureScreen(page, 'public-page-unavailable');
});
