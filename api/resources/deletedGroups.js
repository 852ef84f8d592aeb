import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DeletedGroupResponse'][]>} */
export const fetchDeletedGroups = () => sendRequest('GET', '/deleted-groups');

export const restoreGroup = (groupId) => sendRequest('POST', `/deleted-groups/${groupId}/restore`);
