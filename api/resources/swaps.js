import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SwapCountResponse'][]>} */
export const fetchSwapCounts = () => sendRequest('GET', '/me/swap-counts');

/** @returns {Promise<Schemas['SwapResponse'][]>} */
export const fetchSwaps = (groupId) => sendRequest('GET', `/groups/${groupId}/swaps`);

/**
 * @param {{ positionId: string, date: string }} params
 * @returns {Promise<Schemas['SwapOptionsResponse']>}
 */
export const fetchSwapOptions = (groupId, params) =>
	sendRequest('GET', `/groups/${groupId}/swap-options`, { params });

/**
 * @param {Schemas['SwapCallInput'] & { memberId: string }} params
 * @returns {Promise<Schemas['TradeOptionResponse'][]>}
 */
export const fetchTradeOptions = (groupId, params) =>
	sendRequest('GET', `/groups/${groupId}/trade-options`, { params });

/**
 * @param {Schemas['SwapInput']} data
 * @returns {Promise<Schemas['SwapResponse']>}
 */
export const createSwap = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/swaps`, { data });

/**
 * @param {{ swapId: string, action: Schemas['SwapAction'], recipientMemberId: ?string }} decision
 * @returns {Promise<Schemas['SwapResponse']>}
 */
export const decideSwap = (groupId, { swapId, action, ...params }) =>
	sendRequest('POST', `/groups/${groupId}/swaps/${swapId}/${action}`, { params });
