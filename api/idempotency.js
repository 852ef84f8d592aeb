import { randomUUID } from 'expo-crypto';

// The key of each write whose outcome is unknown, by its serialized request.
const keysByRequest = new Map();

/**
 * A PUT or PATCH sets a value, so it is applied again: a stored reply would report it as saved after
 * someone else has replaced it. It needs a key only if its own first save would make its `seen`
 * stale. An upload cannot be serialized, and stores only a temporary copy.
 */
function needsKey({ method, data }) {
	const setsValue = ['PUT', 'PATCH'].includes(method);
	return setsValue ? Boolean(data?.seen) : method !== 'GET' && !(data instanceof FormData);
}

// A 429 refuses a retry before the server looks up its key.
const isOutcomeUnknown = ({ status }) => status === null || status === 429 || status >= 500;

/** Calls `send(config)`. An equal write reuses the Idempotency-Key until the server has answered. */
export async function sendIdempotently(config, send) {
	if (!needsKey(config)) {
		return send(config);
	}
	const request = JSON.stringify([config.method, config.url, config.params, config.data]);
	const key = keysByRequest.get(request) ?? randomUUID();
	keysByRequest.delete(request);
	try {
		return await send({ ...config, headers: { ...config.headers, 'Idempotency-Key': key } });
	} catch (error) {
		if (isOutcomeUnknown(error)) {
			keysByRequest.set(request, key);
		}
		throw error;
	}
}

export function clearIdempotencyKeys() {
	keysByRequest.clear();
}
