import { test as baseTest, expect } from '@playwright/test';

import { API_URL } from './addresses';

// Chromium logs each failed request, and Reanimated notes the tests' reduced-motion setting.
const EXPECTED_CONSOLE_TEXT =
	/Failed to load resource|WebSocket connection to|Reduced motion setting/;

/** Playwright's `test`, which also fails when the page logs a warning or an error. */
export const test = baseTest.extend({
	page: async ({ page }, runTest) => {
		const problems = [];
		page.on('pageerror', (error) => problems.push(error.stack));
		page.on('console', (message) => {
			const isProblem = ['warning', 'error'].includes(message.type());
			if (isProblem && !EXPECTED_CONSOLE_TEXT.test(message.text())) {
				problems.push(message.text());
			}
		});
		await runTest(page);
		expect(problems).toEqual([]);
	},
});

function storeInitialState({ credentials, groupId }) {
	if (window.location.hostname === 'localhost' && !localStorage.getItem('evencall.choices')) {
		localStorage.setItem('evencall.credentials', JSON.stringify(credentials));
		localStorage.setItem('evencall.choices', JSON.stringify({ selectedGroupId: groupId }));
	}
}

/** Opens `path` as a signed-in `account`, with `groupId` selected if given. */
export async function openApp(page, { account, groupId = null }, path = '/') {
	await page.addInitScript(storeInitialState, { credentials: account.credentials, groupId });
	await page.goto(path);
}

/** Makes the API unreachable until the returned function is called. The app itself still loads. */
export async function disconnectApi(page) {
	const pattern = `${API_URL}/**`;
	const abortRequest = (route) => route.abort('internetdisconnected');
	await page.route(pattern, abortRequest);
	return () => page.unroute(pattern, abortRequest);
}
