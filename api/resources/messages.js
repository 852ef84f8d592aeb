import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MessagePageResponse']>} */
export const fetchMessages = (groupId, before) =>
	sendRequest('GET', `/groups/${groupId}/messages`, { params: { before } });

/**
 * @param {Schemas['MessageInput']} data
 * @returns {Promise<Schemas['MessageResponse']>}
 */
export const sendMessage = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/messages`, { data });

/** @returns {Promise<Schemas['UnreadCountResponse']>} */
export const fetchUnreadCount = (groupId) =>
	sendRequest('GET', `/groups/${groupId}/messages/unread-count`);

/** @param {Schemas['ReadMarkerInput']} data */
export const advanceReadMarker = (groupId, data) =>
	sendRequest('PUT', `/groups/${groupId}/messages/read-marker`, { data });
