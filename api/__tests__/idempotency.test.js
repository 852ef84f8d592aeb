import { createQueryClient } from '@/state/queryCache';

import { configureApiClient, sendRequest, setBearerToken } from '../client';

const httpAdapter = jest.fn();

beforeEach(() => {
	httpAdapter.mockReset().mockResolvedValue({ status: 201, headers: {} });
	configureApiClient({ apiUrl: 'https://evencall.test', httpAdapter });
	setBearerToken('token');
});

/** Resolves with the Idempotency-Key header of the request, whatever its outcome. */
async function sendWrite(data = { name: 'Urology' }, method = 'POST') {
	await sendRequest(method, '/groups', { data }).catch(() => {});
	return httpAdapter.mock.lastCall[0].headers.get('Idempotency-Key');
}

function sendFailingWrite(status) {
	httpAdapter.mockRejectedValueOnce({ response: status && { status, headers: {}, data: {} } });
	return sendWrite();
}

it.each([undefined, 429, 500, 503])(
	'reuses the key after a response of status %s',
	async (status) => {
		const key = await sendFailingWrite(status);

		expect(key).toEqual(expect.any(String));
		expect(await sendWrite()).toBe(key);
	},
);

it('uses a new key after a refusal', async () => {
	expect(await sendFailingWrite(409)).not.toBe(await sendWrite());
});

it('uses a new key after a successful retry', async () => {
	await sendFailingWrite();

	expect(await sendWrite()).not.toBe(await sendWrite());
});

it('uses a new key for another body', async () => {
	expect(await sendFailingWrite()).not.toBe(await sendWrite({ name: 'Renal' }));
});

it('uses a new key after another mutation has succeeded', async () => {
	const key = await sendFailingWrite();
	const queryClient = createQueryClient();
	const options = { mutationFn: async () => {} };

	await queryClient.getMutationCache().build(queryClient, options).execute();

	expect(await sendWrite()).not.toBe(key);
});

it.each(['PUT', 'PATCH'])('sends a %s with a key only if its body has seen', async (method) => {
	expect(await sendWrite({ name: 'Renal' }, method)).toBeUndefined();
	expect(await sendWrite({ name: 'Renal', seen: {} }, method)).toEqual(expect.any(String));
});
