import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MyScheduleResponse']>} */
export const fetchMySchedule = () => sendRequest('GET', '/me/schedule');

/** @param {Schemas['SeenChangesInput']} data */
export const markChangesSeen = (data) => sendRequest('POST', '/me/schedule/seen', { data });
