import { configureApiClient, sendRequest, setBearerToken } from '../client';

const httpAdapter = jest.fn();
const onNetworkError = jest.fn();
const onUnauthenticated = jest.fn();

beforeEach(() => {
	jest.clearAllMocks();
	configureApiClient({
		apiUrl: 'https://evencall.test',
		httpAdapter,
		onNetworkError,
		onUnauthenticated,
	});
	setBearerToken('token');
});

/** Resolves with the error of a request that the server answers with `response`, or not at all. */
function sendFailingRequest(response) {
	httpAdapter.mockRejectedValue({
		message: 'failed',
		response: response && { headers: {}, ...response },
	});
	return sendRequest('GET', '/me').catch((error) => error);
}

it.each([
	['token', 'Bearer token'],
	[null, undefined],
])('sends the token %s as the Authorization header %s', async (token, expectedHeader) => {
	httpAdapter.mockResolvedValue({ status: 204, headers: {} });
	setBearerToken(token);

	await sendRequest('GET', '/me');

	expect(httpAdapter.mock.calls[0][0].headers.toJSON().Authorization).toBe(expectedHeader);
});

it('rejects with the code and parameters of an error body', async () => {
	const data = { code: 'month_locked', parameters: { month: '2027-11' } };

	expect(await sendFailingRequest({ status: 403, data })).toMatchObject({ status: 403, ...data });
});

it('decodes the error body of a file download', async () => {
	const { buffer } = Uint8Array.from(new TextEncoder().encode('{"code":"group_not_found"}'));
	const headers = { 'content-type': 'application/json' };

	const error = await sendFailingRequest({ status: 404, headers, data: buffer });

	expect(error.code).toBe('group_not_found');
});

it.each([
	[502, 'network_error'],
	[500, 'http_500'],
])('reports status %d without an error body as %s', async (status, expectedCode) => {
	expect((await sendFailingRequest({ status, data: '<html>' })).code).toBe(expectedCode);
});

it('calls onNetworkError for a request without a response', async () => {
	await sendFailingRequest();

	expect(onNetworkError).toHaveBeenCalledTimes(1);
});

it.each([
	[401, 'unauthenticated', 1],
	[403, 'month_locked', 0],
])('calls onUnauthenticated for %d %s %d times', async (status, code, expectedCount) => {
	await sendFailingRequest({ status, data: { code } });

	expect(onUnauthenticated).toHaveBeenCalledTimes(expectedCount);
});

it('ignores a 401 for the token of an earlier session', async () => {
	const request = sendFailingRequest({ status: 401, data: { code: 'unauthenticated' } });

	setBearerToken('new-token');
	await request;

	expect(onUnauthenticated).not.toHaveBeenCalled();
});
