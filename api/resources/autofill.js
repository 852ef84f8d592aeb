import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

// Covers a year of twelve positions on a busy server.
const APPLY_TIMEOUT_MS = 60_000;

/**
 * @param {Schemas['AutofillOptions']} data
 * @returns {Promise<Schemas['AutofillRunResponse']>}
 */
export const createAutofillRun = (groupId, data) =>
	sendRequest('POST', `/groups/${groupId}/autofill`, { data });

/** @returns {Promise<Schemas['AutofillRunResponse']>} */
export const fetchAutofillRun = (groupId, runId) =>
	sendRequest('GET', `/groups/${groupId}/autofill/${runId}`);

/** @returns {Promise<Schemas['AppliedRunResponse']>} */
export const applyAutofillRun = (groupId, runId) =>
	sendRequest('POST', `/groups/${groupId}/autofill/${runId}/apply`, { timeout: APPLY_TIMEOUT_MS });

export const discardAutofillRun = (groupId, runId) =>
	sendRequest('DELETE', `/groups/${groupId}/autofill/${runId}`);
