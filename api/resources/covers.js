import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {Omit<Schemas['CoverInput'], 'memberId'>} params
 * @returns {Promise<Schemas['CoverOptionsResponse']>}
 */
export const fetchCoverOptions = (groupId, params) =>
	sendRequest('GET', `/groups/${groupId}/cover-options`, { params });

/**
 * @param {Schemas['CoverInput']} data
 * @returns {Promise<Schemas['CoveredCallResponse']>}
 */
export const assignCover = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/covers`, { data });

export const endCover = (groupId, coverId) =>
	sendRequest('POST', `/groups/${groupId}/covers/${coverId}/end`);

export const removeCover = (groupId, coverId) =>
	sendRequest('DELETE', `/groups/${groupId}/covers/${coverId}`);
