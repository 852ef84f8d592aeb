import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @param {Schemas['LimitInput']} data */
export const createLimit = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/limits`, { data });

/** @param {Schemas['LimitInput'] & { limitId: string }} input */
export const updateLimit = (groupId, { limitId, ...data }) =>
	sendRequest('PUT', `/groups/${groupId}/limits/${limitId}`, { data });

export const deleteLimit = (groupId, limitId) =>
	sendRequest('DELETE', `/groups/${groupId}/limits/${limitId}`);
