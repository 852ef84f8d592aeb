import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PositionDefaultsResponse']>} */
export const fetchPositionDefaults = (groupId) =>
	sendRequest('GET', `/groups/${groupId}/position-defaults`);

/**
 * @param {Schemas['CreatePositionInput']} data
 * @returns {Promise<Schemas['GroupResponse']>}
 */
export const createPosition = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/positions`, { data });

/**
 * @param {Schemas['PositionInput'] & { positionId: string }} input
 * @returns {Promise<Schemas['GroupResponse']>}
 */
export const updatePosition = (groupId, { positionId, ...data }) =>
	sendRequest('PUT', `/groups/${groupId}/positions/${positionId}`, { data });

/** @param {Schemas['PositionOrderInput']} data */
export const reorderPositions = (groupId, data) =>
	sendRequest('PUT', `/groups/${groupId}/position-order`, { data });

/** @returns {Promise<Schemas['RetirementPreviewResponse']>} */
export const fetchRetirementPreview = (groupId, positionId) =>
	sendRequest('GET', `/groups/${groupId}/positions/${positionId}/retirement`);

/** `seen` is the preview that the user confirmed. */
export const retirePosition = (groupId, { positionId, seen }) =>
	sendRequest('POST', `/groups/${groupId}/positions/${positionId}/retirement`, { data: { seen } });
