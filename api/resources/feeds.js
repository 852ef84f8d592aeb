import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** Without `groupId`, the feed is that of the user's own calls. */
const getFeedPath = (groupId) => (groupId ? `/groups/${groupId}/feed` : '/me/feed');

/** @returns {Promise<Schemas['FeedResponse']>} */
export const fetchFeed = (groupId) => sendRequest('GET', getFeedPath(groupId));

/** @returns {Promise<Schemas['FeedResponse']>} */
export const createFeed = (groupId) => sendRequest('PUT', getFeedPath(groupId));

/** @param {Schemas['FeedInput']} data */
export const updateFeed = (groupId, data) => sendRequest('PATCH', getFeedPath(groupId), { data });

export const revokeFeed = (groupId) => sendRequest('DELETE', getFeedPath(groupId));
