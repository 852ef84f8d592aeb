import { findOperation, validateRequestBody, validateResponseBody } from './contract';

// The app catches whatever a request throws, so a contract violation is reported after the test.
const contractErrors = [];

afterEach(() => expect(contractErrors.splice(0)).toEqual([]));

class HttpError extends Error {
	constructor(status, code, parameters = {}, fields = {}) {
		super(`status=${status} code=${code}`);
		this.response = { status, headers: {}, data: { code, detail: code, parameters, ...fields } };
	}
}

/**
 * An axios adapter that serves stored responses and has no business rules. Requests and responses
 * are validated against openapi.json. A path without a stored response returns 404.
 */
export class InMemoryApi {
	isReachable = true;
	#responses = new Map();
	#requests = [];

	/** `response` is a body, or a function from the request's `{ body, params }` to a body. */
	setResponse(method, path, response) {
		this.#responses.set(`${method} ${path}`, response);
		return this;
	}

	setError(method, path, status, code, parameters) {
		return this.setResponse(method, path, () =>
			Promise.reject(new HttpError(status, code, parameters)),
		);
	}

	/** Refuses a form until its `seen` has `currentValues`, and then answers with `response`. */
	setStaleForm(method, path, currentValues, response) {
		const hasSeenValues = ({ seen }) =>
			JSON.stringify({ ...seen, ...currentValues }) === JSON.stringify(seen);
		return this.setResponse(method, path, ({ body }) =>
			hasSeenValues(body)
				? response
				: Promise.reject(new HttpError(409, 'form_stale', {}, { currentValues })),
		);
	}

	/** Returns the `{ body, params }` of each request received for `method` and `path`. */
	listRequests(method, path) {
		return this.#requests
			.filter(({ key }) => key === `${method} ${path}`)
			.map(({ request }) => request);
	}

	handleRequest = async (config) => {
		if (!this.isReachable) {
			throw new Error('Network Error');
		}
		try {
			return { status: 200, headers: {}, data: await this.#buildResponseBody(config) };
		} catch (error) {
			if (!(error instanceof HttpError)) {
				contractErrors.push(error.message);
			}
			throw error;
		}
	};

	async #buildResponseBody({ method, url, data, params }) {
		const key = `${method.toUpperCase()} ${url}`;
		const operation = findOperation(method, url);
		const request = { body: typeof data === 'string' ? JSON.parse(data) : data, params };
		validateRequestBody(operation, request.body);
		this.#requests.push({ key, request });
		if (!this.#responses.has(key)) {
			throw new HttpError(404, 'http_404');
		}
		const response = this.#responses.get(key);
		const body = typeof response === 'function' ? await response(request) : response;
		validateResponseBody(operation, body);
		return body;
	}
}
