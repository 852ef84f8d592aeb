import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MonthResponse']>} */
export const fetchMonth = (groupId, month) =>
	sendRequest('GET', `/groups/${groupId}/assignments`, { params: { month } });

/**
 * @param {{ positionId: string, date: string, includesBlock: boolean }} params
 * @returns {Promise<Schemas['DayCandidatesResponse']>}
 */
export const fetchCandidates = (groupId, params) =>
	sendRequest('GET', `/groups/${groupId}/candidates`, { params });

/** @param {Schemas['AssignmentInput']} data */
export const updateAssignment = (groupId, data) =>
	sendRequest('PUT', `/groups/${groupId}/assignments`, { data });

export const completeMonth = (groupId, month) =>
	sendRequest('POST', `/groups/${groupId}/months/${month}/complete`);

export const unlockMonth = (groupId, month) =>
	sendRequest('POST', `/groups/${groupId}/months/${month}/unlock`);
