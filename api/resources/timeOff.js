import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TimeOffListResponse']>} */
export const fetchTimeOff = (groupId, year) =>
	sendRequest('GET', `/groups/${groupId}/time-off`, { params: { year } });

/** @returns {Promise<Schemas['PendingRequestCountResponse']>} */
export const fetchPendingTimeOffCount = (groupId) =>
	sendRequest('GET', `/groups/${groupId}/time-off/pending-count`);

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

/** @param {Schemas['TimeOffDecisionInput'] & { id: string }} decision */
export const decideTimeOff = (groupId, { id, status, startDate, endDate }) =>
	sendRequest('POST', `/groups/${groupId}/time-off/${id}/decision`, {
		data: { status, startDate, endDate },
	});

export const deleteTimeOff = (groupId, id) =>
	sendRequest('DELETE', `/groups/${groupId}/time-off/${id}`);
