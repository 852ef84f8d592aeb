import { sendRequest } from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @param {Schemas['DeviceInput']} data */
export const registerDevice = (data) => sendRequest('PUT', '/me/device', { data });

/** @returns {Promise<Schemas['PendingNoticesResponse']>} */
export const fetchPendingNotices = () => sendRequest('GET', '/me/notices');

export const acknowledgeNotice = (noticeId) => sendRequest('DELETE', `/me/notices/${noticeId}`);

/** @returns {Promise<Schemas['NoticeSettingsResponse']>} */
export const fetchNoticeSettings = () => sendRequest('GET', '/me/notice-settings');

/**
 * @param {Schemas['NoticeSwitch']} switchName
 * @param {Schemas['NoticeSwitchInput']} data
 */
export const setNoticeSwitch = (switchName, data) =>
	sendRequest('PUT', `/me/notice-settings/${switchName}`, { data });
