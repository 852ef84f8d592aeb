import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {{ startDate: string, endDate: string, memberId?: string }} params
 * @returns {Promise<Schemas['ReportResponse']>}
 */
export const fetchReport = (groupId, params) =>
	sendRequest('GET', `/groups/${groupId}/report`, { params });
