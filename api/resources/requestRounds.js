import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RequestRoundResponse'][]>} */
export const fetchUnansweredRounds = () => sendRequest('GET', '/me/request-rounds');

/** @returns {Promise<Schemas['RequestRoundResponse'][]>} */
export const fetchRequestRounds = (groupId) =>
	sendRequest('GET', `/groups/${groupId}/request-rounds`);

/** @returns {Promise<Schemas['RoundDayResponse'][]>} */
export const fetchRoundDays = (groupId, id) =>
	sendRequest('GET', `/groups/${groupId}/request-rounds/${id}/days`);

/**
 * @param {Schemas['RequestRoundInput']} data
 * @returns {Promise<Schemas['RequestRoundResponse']>}
 */
export const createRequestRound = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/request-rounds`, { data });

/** @param {Schemas['DeadlineInput'] & { id: string }} round */
export const updateRoundDeadline = (groupId, { id, ...data }) =>
	sendRequest('PUT', `/groups/${groupId}/request-rounds/${id}/deadline`, { data });

export const answerRequestRound = (groupId, id) =>
	sendRequest('POST', `/groups/${groupId}/request-rounds/${id}/answer`);

export const deleteRequestRound = (groupId, id) =>
	sendRequest('DELETE', `/groups/${groupId}/request-rounds/${id}`);
