const { defineConfig } = require('@playwright/test');
const { existsSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const path = require('node:path');

const { APP_URL, E2E_PORT_OFFSET } = require('./e2e/support/addresses');

function findChromium() {
	// The headless shell opens a page with a quarter less CPU time than the full browser.
	const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
	const directories = process.env.PATH.split(path.delimiter);
	const executablePath = names
		.flatMap((name) => directories.map((directory) => path.join(directory, name)))
		.find(existsSync);
	if (!executablePath) {
		throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
	}
	return executablePath;
}

module.exports = defineConfig({
	projects: [
		{ name: 'flows', testDir: 'e2e/flows' },
		{ name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
	],
	globalSetup: require.resolve('./e2e/support/waitForServers'),
	timeout: 120_000,
	expect: { timeout: 20_000 },
	// The tests share one API process, which more workers would only queue for.
	workers: Math.min(availableParallelism(), 4),
	reporter: 'list',
	forbidOnly: Boolean(process.env.CI),
	use: {
		baseURL: APP_URL,
		viewport: { width: 390, height: 844 },
		isMobile: true,
		hasTouch: true,
		locale: 'en-US',
		timezoneId: 'America/Chicago',
		actionTimeout: 30_000,
		screenshot: 'only-on-failure',
		contextOptions: { reducedMotion: 'reduce' },
		launchOptions: {
			executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
			// A phone does not round letters to whole pixels.
			args: ['--font-render-hinting=none'],
		},
	},
	webServer: {
		command: 'node dev/start.js --reset',
		url: `${APP_URL}/status`,
		env: {
			DEV_PORT_OFFSET: String(E2E_PORT_OFFSET),
			DEV_DATABASE_SUFFIX: '_e2e',
			EXPO_OFFLINE: '1',
			EXPO_NO_TELEMETRY: '1',
			EXPO_UNSTABLE_HEADLESS: '1',
		},
		reuseExistingServer: !process.env.CI,
		timeout: 180_000,
		gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
	},
});
