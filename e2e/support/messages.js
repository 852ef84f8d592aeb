import { randomUUID } from 'node:crypto';

export const postMessage = ({ account, groupId }, body) =>
	account.sendRequest('POST', `/groups/${groupId}/messages`, {
		body,
		idempotencyKey: randomUUID(),
	});

export async function sendMessageFromApp(page, body) {
	await page.getByRole('textbox', { name: 'Message' }).fill(body);
	await page.getByRole('button', { name: 'Send', exact: true }).tap();
}
