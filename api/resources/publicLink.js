import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PublicLinkResponse']>} */
export const fetchPublicLink = (groupId) => sendRequest('GET', `/groups/${groupId}/public-link`);

/** @returns {Promise<Schemas['PublicLinkResponse']>} */
export const regeneratePublicLink = (groupId) =>
	sendRequest('POST', `/groups/${groupId}/public-link/regenerate`);

/** @param {Schemas['CallInLineInput']} data */
export const updateCallInLine = (groupId, data) =>
	sendRequest('PUT', `/groups/${groupId}/call-in-line`, { data });
