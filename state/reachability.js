import { onlineManager } from '@tanstack/react-query';

import { checkHealth } from '@/api/resources/health';

const PROBE_TIMEOUT_MS = 5000;

let isProbing = false;

/**
 * Sets the online status from a request to /health. No other request sets it: going online refetches
 * every query, so one route that fails while the others succeed would cause a loop of refetches.
 */
export async function probeServer() {
	if (isProbing) {
		return;
	}
	isProbing = true;
	const isReachable = await checkHealth(PROBE_TIMEOUT_MS).then(
		() => true,
		(error) => error.code !== 'network_error',
	);
	isProbing = false;
	onlineManager.setOnline(isReachable);
}
