import { create } from 'axios';

import { ApiError } from './ApiError';
import { clearIdempotencyKeys, sendIdempotently } from './idempotency';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });
let bearerToken = null;
let listeners = {};

/** `httpAdapter` replaces the network. `onNetworkError` and `onUnauthenticated` are optional. */
export function configureApiClient({ apiUrl, httpAdapter, ...newListeners }) {
	httpClient.defaults.baseURL = apiUrl;
	httpClient.defaults.adapter = httpAdapter ?? httpClient.defaults.adapter;
	listeners = newListeners;
}

export function setBearerToken(token) {
	bearerToken = token;
	clearIdempotencyKeys();
}

export function getBearerToken() {
	return bearerToken;
}

function readErrorBody({ data, headers }) {
	const isEncodedJson = data instanceof ArrayBuffer && /json/.test(headers['content-type']);
	return isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

function convertToApiError({ response, message }) {
	const body = response && readErrorBody(response);
	if (body?.code) {
		return new ApiError({ ...body, status: response.status });
	}
	if (!response || GATEWAY_STATUSES.includes(response.status)) {
		return new ApiError({ code: 'network_error', detail: message });
	}
	return new ApiError({
		status: response.status,
		code: `http_${response.status}`,
		detail: message,
	});
}

async function sendConfig(config) {
	const sentToken = bearerToken;
	const headers = { ...config.headers, Authorization: sentToken && `Bearer ${sentToken}` };
	try {
		const response = await httpClient.request({ ...config, headers });
		return response.data;
	} catch (axiosError) {
		const error = convertToApiError(axiosError);
		if (error.code === 'network_error') {
			listeners.onNetworkError?.();
		}
		// A late 401 for an earlier token must not end the current session.
		if (error.code === 'unauthenticated' && sentToken && sentToken === bearerToken) {
			listeners.onUnauthenticated?.();
		}
		throw error;
	}
}

/** Resolves with the response body, or rejects with an ApiError. `options` is an axios config. */
export function sendRequest(method, url, options = {}) {
	return sendIdempotently({ ...options, method, url }, sendConfig);
}
