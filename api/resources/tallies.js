import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TalliesResponse']>} */
export const fetchTallies = (groupId, year) =>
	sendRequest('GET', `/groups/${groupId}/tallies`, { params: { year } });

/** @param {Schemas['PriorHolidayInput'] & { memberId: string, holidayKey: string }} priorHoliday */
export const setPriorHoliday = (groupId, { memberId, holidayKey, ...data }) =>
	sendRequest('PUT', `/groups/${groupId}/members/${memberId}/prior-holidays/${holidayKey}`, {
		data,
	});
