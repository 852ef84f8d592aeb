import { expect, request } from '@playwright/test';

import { API_URL, APP_URL, PORTS } from './addresses';

const STARTUP_TIMEOUT_MS = 600_000;

/** Waits for the servers and Metro's first build, so that none counts toward a test's timeout. */
export default async function waitForServers() {
	const client = await request.newContext({ baseURL: APP_URL, timeout: STARTUP_TIMEOUT_MS });
	const html = await (await client.get('/')).text();
	const [, bundlePath] = html.match(/<script src="([^"]+)"/);
	await expect(await client.get(bundlePath)).toBeOK();
	await expect(() => client.get(`${API_URL}/health`)).toPass({ timeout: 60_000 });
	await expect(() => client.get(`http://127.0.0.1:${PORTS.model}/health`)).toPass({
		timeout: 60_000,
	});
	await client.dispose();
}
