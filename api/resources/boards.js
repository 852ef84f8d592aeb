import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BoardResponse'][]>} */
export const fetchBoards = () => sendRequest('GET', '/me/boards');

/** @param {Schemas['BoardCreationInput']} data */
export const createBoard = (data) => sendRequest('POST', '/me/boards', { data });

/** @param {{ boardId: string } & Schemas['BoardNameInput']} variables */
export const renameBoard = ({ boardId, ...data }) =>
	sendRequest('PUT', `/me/boards/${boardId}`, { data });

export const deleteBoard = (boardId) => sendRequest('DELETE', `/me/boards/${boardId}`);

export const regenerateBoardLink = (boardId) =>
	sendRequest('POST', `/me/boards/${boardId}/regenerate`);

/** @param {{ boardId: string } & Schemas['BoardEntriesInput']} variables */
export const addBoardEntries = ({ boardId, ...data }) =>
	sendRequest('POST', `/me/boards/${boardId}/entries`, { data });

export const removeBoardEntry = ({ boardId, entryId }) =>
	sendRequest('DELETE', `/me/boards/${boardId}/entries/${entryId}`);
