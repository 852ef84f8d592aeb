import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserResponse']>} */
export const fetchAccount = () => sendRequest('GET', '/me');
