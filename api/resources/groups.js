import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['GroupSummaryResponse'][]>} */
export const fetchGroups = () => sendRequest('GET', '/groups');

/** @returns {Promise<Schemas['GroupResponse']>} */
export const fetchGroup = (groupId) => sendRequest('GET', `/groups/${groupId}`);

/**
 * @param {Schemas['CreateGroupInput']} data
 * @returns {Promise<Schemas['GroupResponse']>}
 */
export const createGroup = (data) => sendRequest('POST', '/groups', { data });

/**
 * @param {Schemas['GroupInput']} data
 * @returns {Promise<Schemas['GroupResponse']>}
 */
export const updateGroup = (groupId, data) => sendRequest('PUT', `/groups/${groupId}`, { data });

/**
 * @param {Schemas['RulesInput']} data
 * @returns {Promise<Schemas['GroupResponse']>}
 */
export const updateRules = (groupId, data) =>
	sendRequest('PUT', `/groups/${groupId}/rules`, { data });

/**
 * @param {Schemas['SettingsPreviewInput']} data
 * @returns {Promise<Schemas['SettingsPreviewResponse']>}
 */
export const previewSettings = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/settings-preview`, { data });

export const deleteGroup = (groupId) => sendRequest('DELETE', `/groups/${groupId}`);

/** @returns {Promise<Schemas['GroupOptionsResponse']>} */
export const fetchGroupOptions = () => sendRequest('GET', '/group-options');
