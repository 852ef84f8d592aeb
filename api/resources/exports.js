import { sendRequest } from '../client';

const EXPORT_TIMEOUT_MS = 60_000;

/**
 * @param {`${'schedule' | 'report'}.${'xlsx' | 'csv'}` | `${'schedule' | 'poster'}.pdf`} exportName
 * @returns {Promise<ArrayBuffer>}
 */
export const fetchExport = (groupId, exportName, params) =>
	sendRequest('GET', `/groups/${groupId}/exports/${exportName}`, {
		params,
		responseType: 'arraybuffer',
		timeout: EXPORT_TIMEOUT_MS,
	});
