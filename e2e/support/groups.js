import { expect } from '@playwright/test';

import { createAccount, createGroup } from './accounts';
import { addMembers, addSignedInMember } from './members';

const AUTOFILL_TIMEOUT_MS = 120_000;

/**
 * Creates Amara Okafor, her Cardiology group and a member without an account for each of
 * `colleagueNames`. The result can be passed to `openApp`, and its functions act as the Owner.
 */
export async function createOwnedGroup({ colleagueNames = [], ...groupFields } = {}) {
	const account = await createAccount('Amara Okafor');
	const { id: groupId, viewerMemberId, positions } = await createGroup(account, groupFields);
	const sendRequest = (method, subpath, body) =>
		account.sendRequest(method, `/groups/${groupId}${subpath}`, body);

	async function addPositions(names, fields) {
		for (const name of names) {
			await sendRequest('POST', '/positions', { name, ...fields });
		}
	}

	async function applyAutofill(month, monthCount = 1) {
		const { id } = await sendRequest('POST', '/autofill', { month, monthCount });
		await expect
			.poll(() => sendRequest('GET', `/autofill/${id}`), { timeout: AUTOFILL_TIMEOUT_MS })
			.toMatchObject({ status: 'proposed' });
		await sendRequest('POST', `/autofill/${id}/apply`);
	}

	return {
		account,
		groupId,
		memberId: viewerMemberId,
		colleagueIds:
			colleagueNames.length > 0 ? await addMembers(account, groupId, colleagueNames) : [],
		positionId: positions[0].id,
		sendRequest,
		addPositions,
		applyAutofill,
		addSignedInMember: (displayName, role) =>
			addSignedInMember(account, groupId, displayName, role),
		addVacation: (memberId, startDate, endDate) =>
			sendRequest('POST', '/time-off', { memberId, startDate, endDate, type: 'vacation' }),
		assignDay: (date, memberId, positionId = positions[0].id) =>
			sendRequest('PUT', '/assignments', { positionId, date, memberId }),
		completeMonth: (month) => sendRequest('POST', `/months/${month}/complete`),
	};
}
