import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserResponse']>} */
export const fetchAccount = () => sendRequest('GET', '/me');

/** @returns {Promise<Schemas['DeletionResponse']>} */
export const fetchDeletion = () => sendRequest('GET', '/me/deletion');

/** @returns {Promise<Schemas['DeletionResponse']>} */
export const requestDeletion = () => sendRequest('POST', '/me/deletion');

/** @returns {Promise<Schemas['DeletionResponse']>} */
export const cancelDeletion = () => sendRequest('DELETE', '/me/deletion');
