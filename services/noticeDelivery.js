import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { configureApiClient, getBearerToken, setBearerToken } from '@/api/client';
import { acknowledgeNotice, fetchPendingNotices, registerDevice } from '@/api/resources/notices';
import { visibleThreadGroupId$ } from '@/state/messages';
import { refreshReminders } from '@/state/reminders';
import { readCredentials } from '@/state/session';
import { showToast } from '@/state/toasts';

const INSTALLATION_ID_KEY = 'evencall.installationId';
// The server returns a notice again if its acknowledgement was lost.
const PRESENTED_IDS_KEY = 'evencall.presentedNoticeIds';
const MAX_PRESENTED_ID_COUNT = 100;

let latestDelivery = Promise.resolve();

async function getInstallationId() {
	const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
	await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
	return installationId;
}

async function presentNotice(pushService, notice, hasPermission) {
	if (notice.kind === 'message_created' && notice.groupId === visibleThreadGroupId$.get()) {
		return;
	}
	if (hasPermission) {
		await pushService.presentNotice(notice);
	} else {
		showToast(`${notice.title}: ${notice.body}`, 'info');
	}
}

async function fetchAndPresentNotices(pushService) {
	const bearerToken = getBearerToken();
	const { granted: hasPermission } = await pushService.getPermission();
	if (!bearerToken || (!hasPermission && AppState.currentState === 'background')) {
		return;
	}
	const { isDeviceRegistered, notices } = await fetchPendingNotices();
	if (!isDeviceRegistered) {
		await registerDevice({ installationId: await getInstallationId(), platform: Platform.OS });
	}
	let presentedIds = JSON.parse(await AsyncStorage.getItem(PRESENTED_IDS_KEY)) ?? [];
	for (const notice of notices) {
		const hasSignedOut = getBearerToken() !== bearerToken;
		if (hasSignedOut) {
			return;
		}
		if (!presentedIds.includes(notice.id)) {
			await presentNotice(pushService, notice, hasPermission);
			presentedIds = [...presentedIds, notice.id].slice(-MAX_PRESENTED_ID_COUNT);
			await AsyncStorage.setItem(PRESENTED_IDS_KEY, JSON.stringify(presentedIds));
		}
		await acknowledgeNotice(notice.id);
	}
}

/** After a failed request the notices stay pending, and the next delivery fetches them again. */
function logUnexpectedError(error) {
	if (!(error instanceof ApiError)) {
		console.error(error);
	}
}

/** Presents this device's pending notices. Calls run in sequence, so no two present the same one. */
export function deliverPendingNotices(pushService) {
	latestDelivery = latestDelivery
		.then(() => fetchAndPresentNotices(pushService))
		.catch(logUnexpectedError);
	return latestDelivery;
}

/** Call at the top level of an entry point: the system can run the task without mounting the app. */
export function defineNoticeTask({ apiUrl, httpAdapter, pushService, secretStore }) {
	configureApiClient({ apiUrl, httpAdapter });
	pushService.defineBackgroundTask(async () => {
		if (!getBearerToken()) {
			setBearerToken((await readCredentials(secretStore))?.bearerToken ?? null);
		}
		await deliverPendingNotices(pushService);
		await refreshReminders(pushService);
	});
}
