import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PreferencesResponse']>} */
export const fetchPreferences = (groupId, memberId) =>
	sendRequest('GET', `/groups/${groupId}/members/${memberId}/preferences`);

/**
 * @param {Schemas['PreferencesInput']} data
 * @returns {Promise<Schemas['PreferencesResponse']>}
 */
export const updatePreferences = (groupId, memberId, data) =>
	sendRequest('PATCH', `/groups/${groupId}/members/${memberId}/preferences`, { data });
