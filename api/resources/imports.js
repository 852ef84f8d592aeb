import { ApiError } from '../ApiError';
import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

const MAX_FILE_SIZE = 10 * 1024 * 1024;
// Covers the upload, the preview and Apply of the largest file.
const IMPORT_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['ImportUploadResponse']>} */
export async function uploadScheduleFile(groupId, file) {
	// The server can refuse a file only after receiving it.
	if (file.size > MAX_FILE_SIZE) {
		throw new ApiError({
			code: 'import_limit_exceeded',
			detail: `size=${file.size} exceeds MAX_FILE_SIZE=${MAX_FILE_SIZE}`,
			parameters: { name: 'file_size', limit: MAX_FILE_SIZE },
		});
	}
	const data = new FormData();
	data.append('file', file);
	return sendRequest('POST', `/groups/${groupId}/imports`, {
		data,
		headers: { 'Content-Type': 'multipart/form-data' },
		timeout: IMPORT_TIMEOUT_MS,
	});
}

/** @returns {Promise<Schemas['ImportUploadResponse']>} */
export const fetchImportUpload = (groupId, uploadId) =>
	sendRequest('GET', `/groups/${groupId}/imports/${uploadId}`);

/**
 * @param {Schemas['ReadingOptions']} data
 * @returns {Promise<Schemas['ImportUploadResponse']>}
 */
export const correctImportReading = (groupId, uploadId, data) =>
	sendRequest('PUT', `/groups/${groupId}/imports/${uploadId}/options`, { data });

/**
 * @param {Schemas['ImportChoices']} data
 * @returns {Promise<Schemas['ImportPreviewResponse']>}
 */
export const fetchImportPreview = (groupId, uploadId, data) =>
	sendRequest('POST', `/groups/${groupId}/imports/${uploadId}/preview`, {
		data,
		timeout: IMPORT_TIMEOUT_MS,
	});

/** @returns {Promise<Schemas['AppliedImportResponse']>} */
export const applyImport = (groupId, { uploadId, ...data }) =>
	sendRequest('POST', `/groups/${groupId}/imports/${uploadId}/apply`, {
		data,
		timeout: IMPORT_TIMEOUT_MS,
	});

export const discardImport = (groupId, uploadId) =>
	sendRequest('DELETE', `/groups/${groupId}/imports/${uploadId}`);
