import { expect } from '@playwright/test';

/** Runs auto-fill for `month` in a group from `createSwapGroup`, and applies the proposal. */
export async function applyAutofill({ sendOwnerRequest }, month) {
	const { id } = await sendOwnerRequest('POST', '/autofill', { month });
	await expect
		.poll(() => sendOwnerRequest('GET', `/autofill/${id}`))
		.toMatchObject({ status: 'proposed' });
	await sendOwnerRequest('POST', `/autofill/${id}/apply`);
}
