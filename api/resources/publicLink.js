import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PublicLinkResponse']>} */
export const fetchPublicLink = (groupId) => sendRequest('GET', `/groups/${groupId}/public-link`);

/** @returns {Promise<Schemas['PublicLinkResponse']>} */
export const regeneratePublicLink = (groupId) =>
	sendRequest('POST', `/groups/${groupId}/public-link/regenerate`);

/** @param {{ positionId?: string } & Schemas['CallInLineInput']} variables */
export function updateCallInLine(groupId, { positionId, ...data }) {
	const path = positionId ? `/groups/${groupId}/positions/${positionId}` : `/groups/${groupId}`;
	return sendRequest('PUT', `${path}/call-in-line`, { data });
}
