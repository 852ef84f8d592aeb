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
