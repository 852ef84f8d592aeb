import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MemberActionsResponse'][]>} */
export const fetchMemberActions = (groupId) => sendRequest('GET', `/groups/${groupId}/members`);

/**
 * @param {Schemas['NewMemberInput'][]} members
 * @returns {Promise<Schemas['AddedMembersResponse']>}
 */
export const addMembers = (groupId, members) =>
	sendRequest('POST', `/groups/${groupId}/members`, { data: { members } });

/** @param {{ memberId: string } & Schemas['MemberProfileInput']} input */
export const updateMemberProfile = (groupId, { memberId, ...data }) =>
	sendRequest('PUT', `/groups/${groupId}/members/${memberId}`, { data });

/** @param {{ memberId: string } & Schemas['MemberRoleInput']} input */
export const changeMemberRole = (groupId, { memberId, ...data }) =>
	sendRequest('PUT', `/groups/${groupId}/members/${memberId}/role`, { data });

/** @param {{ memberId: string } & Schemas['CallSharesInput']} input */
export const replaceCallShares = (groupId, { memberId, ...data }) =>
	sendRequest('PUT', `/groups/${groupId}/members/${memberId}/call-shares`, { data });

/** @returns {Promise<Schemas['RemovalImpactResponse']>} */
export const fetchRemovalImpact = (groupId, memberId) =>
	sendRequest('GET', `/groups/${groupId}/members/${memberId}/removal`);

export const removeMember = (groupId, memberId) =>
	sendRequest('DELETE', `/groups/${groupId}/members/${memberId}`);

export const leaveGroup = (groupId) => sendRequest('POST', `/groups/${groupId}/leave`);

/** @returns {Promise<Schemas['OwnershipTransferResponse']>} */
export const startOwnershipTransfer = (groupId, memberId) =>
	sendRequest('POST', `/groups/${groupId}/ownership-transfers`, { data: { memberId } });

export const confirmOwnershipTransfer = (groupId, transferId) =>
	sendRequest('POST', `/groups/${groupId}/ownership-transfers/${transferId}/confirm`);

/** @returns {Promise<Schemas['NameListResponse']>} */
export const readNameList = (groupId, text) =>
	sendRequest('POST', `/groups/${groupId}/name-lists`, { data: { text } });

const buildMergePath = (groupId, { keptId, mergedId }) =>
	`/groups/${groupId}/members/${keptId}/merges/${mergedId}`;

/** @returns {Promise<Schemas['MergePlanResponse']>} */
export const fetchMergePlan = (groupId, ids) => sendRequest('GET', buildMergePath(groupId, ids));

/** @param {{ keptId: string, mergedId: string } & Schemas['MergeInput']} input */
export const mergeMembers = (groupId, { seen, ...ids }) =>
	sendRequest('POST', buildMergePath(groupId, ids), { data: { seen } });
