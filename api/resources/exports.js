import { sendRequest } from '../client';

const EXPORT_TIMEOUT_MS = 60_000;

/**
 * @param {'schedule.pdf' | 'schedule.xlsx' | 'schedule.csv' | 'poster.pdf'} exportName
 * @returns {Promise<ArrayBuffer>}
 */
export const fetchExport = (groupId, exportName, params) =>
	sendRequest('GET', `/groups/${groupId}/exports/${exportName}`, {
		params,
		responseType: 'arraybuffer',
		timeout: EXPORT_TIMEOUT_MS,
	});
