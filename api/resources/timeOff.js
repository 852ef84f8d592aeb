import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TimeOffListResponse']>} */
export const fetchTimeOffPage = (groupId, params) =>
	sendRequest('GET', `/groups/${groupId}/time-off`, { params });

/** @returns {Promise<Schemas['PendingRequestCountResponse']>} */
export const fetchPendingTimeOffCount = (groupId) =>
	sendRequest('GET', `/groups/${groupId}/time-off/pending-count`);

/** @returns {Promise<Schemas['ShortageResponse']>} */
export const fetchShortage = (groupId, ids) =>
	sendRequest('GET', `/groups/${groupId}/time-off/shortage`, {
		params: { id: ids },
		// Repeats `id` without brackets.
		paramsSerializer: { indexes: null },
	});

/** @returns {Promise<Schemas['WishOutcomesResponse']>} */
export const fetchWishOutcomes = (groupId, memberId) =>
	sendRequest('GET', `/groups/${groupId}/members/${memberId}/wishes`);

/** @returns {Promise<Schemas['CopyableAbsenceResponse'][]>} */
export const fetchCopyableAbsences = (groupId) =>
	sendRequest('GET', `/groups/${groupId}/time-off/copyable`);

/** @returns {Promise<Schemas['TimeOffCopiesResponse']>} */
export const copyAbsences = (groupId, timeOffIds) =>
	sendRequest('POST', `/groups/${groupId}/time-off/copies`, { data: { timeOffIds } });

/**
 * @param {Schemas['CreateTimeOffInput']} data
 * @returns {Promise<Schemas['TimeOffResponse']>}
 */
export const createTimeOff = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/time-off`, { data });

/**
 * @param {Schemas['TimeOffInput'] & { id: string }} entry
 * @returns {Promise<Schemas['TimeOffResponse']>}
 */
export const updateTimeOff = (groupId, { id, ...data }) =>
	sendRequest('PUT', `/groups/${groupId}/time-off/${id}`, { data });

/** @param {Schemas['TimeOffDecisionsInput']} data */
export const decideTimeOff = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/time-off/decisions`, { data });

export const deleteTimeOff = (groupId, id) =>
	sendRequest('DELETE', `/groups/${groupId}/time-off/${id}`);
