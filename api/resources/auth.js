import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {Schemas['StartSignInInput']} data
 * @returns {Promise<Schemas['StartSignInResponse']>}
 */
export const startSignIn = (data) => sendRequest('POST', '/auth/microsoft', { data });

/**
 * @param {Schemas['RedeemCodeInput']} data
 * @returns {Promise<Schemas['CredentialsResponse']>}
 */
export const redeemSignInCode = (data) => sendRequest('POST', '/auth/session', { data });

export const revokeLoginSession = () => sendRequest('DELETE', '/auth/session');

export const revokeAllLoginSessions = () => sendRequest('DELETE', '/auth/sessions');
