import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

// The token comes from a link that anyone can write, so it must not add path segments.
const buildTokenPath = (token) => `/invites/${encodeURIComponent(token)}`;

/** @returns {Promise<Schemas['InviteResponse'][]>} */
export const fetchInvites = (groupId) => sendRequest('GET', `/groups/${groupId}/invites`);

/**
 * @param {Schemas['InvitesInput']} data
 * @returns {Promise<Schemas['CreatedInvitesResponse']>}
 */
export const createInvites = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/invites`, { data });

/**
 * @param {Schemas['RecipientInput'][]} recipients
 * @returns {Promise<Schemas['InviteLink'][]>}
 */
export const fetchInviteSuggestions = (groupId, recipients) =>
	sendRequest('POST', `/groups/${groupId}/invite-suggestions`, { data: { recipients } });

export const resendInvite = (groupId, inviteId) =>
	sendRequest('POST', `/groups/${groupId}/invites/${inviteId}/resend`);

export const revokeInvite = (groupId, inviteId) =>
	sendRequest('DELETE', `/groups/${groupId}/invites/${inviteId}`);

/** @returns {Promise<Schemas['InvitePreviewResponse']>} */
export const fetchInvitePreview = (token) => sendRequest('GET', `${buildTokenPath(token)}/preview`);

/** @returns {Promise<Schemas['AcceptedInviteResponse']>} */
export const acceptInvite = (token) => sendRequest('POST', `${buildTokenPath(token)}/accept`);
