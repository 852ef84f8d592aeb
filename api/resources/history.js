import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

// Undoing ten imported years writes more than 20,000 assignments.
const UNDO_TIMEOUT_MS = 60_000;

/** @returns {Promise<Schemas['HistoryPageResponse']>} */
export const fetchHistoryPage = (groupId, before) =>
	sendRequest('GET', `/groups/${groupId}/history`, { params: { before } });

/** @returns {Promise<Schemas['ChangePageResponse']>} */
export const fetchChangePage = (groupId, changeSetId, offset) =>
	sendRequest('GET', `/groups/${groupId}/history/${changeSetId}/changes`, { params: { offset } });

/** @returns {Promise<Schemas['UndoResponse']>} */
export const fetchUndoPreview = (groupId, changeSetId) =>
	sendRequest('GET', `/groups/${groupId}/history/${changeSetId}/undo`);

/** @returns {Promise<Schemas['UndoResponse']>} */
export const undoChangeSet = (groupId, { changeSetId, planHash }) =>
	sendRequest('POST', `/groups/${groupId}/history/${changeSetId}/undo`, {
		data: { planHash },
		timeout: UNDO_TIMEOUT_MS,
	});
