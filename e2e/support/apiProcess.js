import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { E2E_PORT_OFFSET, PORTS } from './addresses';
import { test as appTest } from './app';
import { PYTHON_PATH, ROOT_DIRECTORY, buildEnvironment, getPorts } from '../../dev/environment';

// The first offset at which neither the API port nor the SMTP port is used by the shared servers.
const FIRST_SPARE_PORT_OFFSET = E2E_PORT_OFFSET + 2;
const STARTUP_TIMEOUT_MS = 90_000;

/** An API process on its own port. It shares the model service and, if `hasDatabase`, the database. */
class ApiProcess {
	#env;
	#output;
	#child;
	#exitEvent;

	constructor(portOffset, hasDatabase) {
		const { api, smtp } = getPorts(portOffset);
		this.port = api;
		// Without a database, every scheduled job logs a traceback.
		this.#output = hasDatabase ? 'inherit' : 'ignore';
		this.#env = {
			...buildEnvironment({ ...PORTS, api, smtp }),
			DEV_DATABASE_SUFFIX: hasDatabase ? '_e2e' : '_missing',
		};
	}

	async startServer() {
		const args = ['-m', 'uvicorn', 'dev_server.main:create_dev_app', '--factory'];
		this.#child = spawn(PYTHON_PATH, [...args, `--port=${this.port}`, '--log-level=warning'], {
			cwd: ROOT_DIRECTORY,
			env: this.#env,
			stdio: ['ignore', this.#output, this.#output],
		});
		this.#exitEvent = once(this.#child, 'exit');
		const checkHealth = () => fetch(`${this.#env.DEV_API_URL}/health`);
		await expect(checkHealth).toPass({ timeout: STARTUP_TIMEOUT_MS });
	}

	/** Ends the process without a graceful shutdown, as a crash would. */
	async killServer() {
		this.#child.kill('SIGKILL');
		await this.#exitEvent;
	}

	async setIsModelFailing(isFailing) {
		const body = new URLSearchParams({ is_failing: isFailing });
		await fetch(`${this.#env.DEV_API_URL}/dev/model`, { method: 'POST', body });
	}
}

/**
 * A `test` whose browser reaches `apiProcess` at the shared API's address, so that a restart or a
 * model failure affects no other test.
 */
export const test = appTest.extend({
	hasDatabase: [true, { scope: 'worker', option: true }],
	apiProcess: [
		async ({ hasDatabase }, runTests, { parallelIndex }) => {
			const apiProcess = new ApiProcess(FIRST_SPARE_PORT_OFFSET + parallelIndex, hasDatabase);
			try {
				await apiProcess.startServer();
				await runTests(apiProcess);
			} finally {
				await apiProcess.killServer();
			}
		},
		{ scope: 'worker' },
	],
	launchOptions: [
		({ launchOptions, apiProcess }, runTests) => {
			const rule = `MAP 127.0.0.1:${PORTS.api} 127.0.0.1:${apiProcess.port}`;
			const args = [...launchOptions.args, `--host-resolver-rules=${rule}`];
			return runTests({ ...launchOptions, args });
		},
		{ scope: 'worker' },
	],
});
