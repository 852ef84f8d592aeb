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

/** @returns {Promise<Schemas['CommitmentResponse'][]>} */
export const fetchCommitments = (groupId, date) =>
	sendRequest('GET', `/groups/${groupId}/commitments`, { params: { date } });

/** @returns {Promise<Schemas['OpenDaysResponse']>} */
export const fetchOpenDays = (groupId) => sendRequest('GET', `/groups/${groupId}/open-days`);

/** @param {Schemas['AssignmentInput'][]} assignments */
export const updateAssignments = (groupId, assignments) =>
	sendRequest('PATCH', `/groups/${groupId}/assignments`, { data: { assignments } });

/** @returns {Promise<Schemas['CompletionResponse']>} */
export const completeMonths = (groupId, months) =>
	sendRequest('POST', `/groups/${groupId}/months/complete`, { data: { months } });

export const unlockMonth = (groupId, month) =>
	sendRequest('POST', `/groups/${groupId}/months/${month}/unlock`);
