import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { setBearerToken } from '@/api/client';
import { FakePushService } from '@/dev/FakePushService';
import { buildNotice, createNoticeApi } from '@/dev/testing/notices';
import { renderScreen } from '@/dev/testing/rendering';
import { visibleThreadGroupId$ } from '@/state/messages';
import { endSession, startSession } from '@/state/session';

import { defineNoticeTask, deliverPendingNotices } from '../noticeDelivery';

let api;
let pushService;

beforeEach(async () => {
	api = createNoticeApi([buildNotice()]);
	pushService = new FakePushService();
	visibleThreadGroupId$.set(null);
	await AsyncStorage.clear();
	await startSession(AsyncStorage, { bearerToken: 'test-token', userId: 'test-user' });
	defineNoticeTask({
		apiUrl: 'https://evencall.test',
		httpAdapter: api.handleRequest,
		pushService,
		secretStore: AsyncStorage,
	});
});

it('registers an unregistered device under a stable installation id', async () => {
	api.setResponse('GET', '/me/notices', { isDeviceRegistered: false, notices: [] });

	await deliverPendingNotices(pushService);
	await deliverPendingNotices(pushService);

	const [firstRequest, secondRequest] = api.listRequests('PUT', '/me/device');
	expect(secondRequest.body.installationId).toBe(firstRequest.body.installationId);
});

it('acknowledges a presented notice', async () => {
	await deliverPendingNotices(pushService);

	expect(api.listRequests('DELETE', '/me/notices/notice')).toHaveLength(1);
});

it('presents a notice once when two deliveries fetch it', async () => {
	await Promise.all([deliverPendingNotices(pushService), pushService.backgroundTask()]);

	expect(pushService.presentedNotices).toEqual([buildNotice()]);
});

it('uses the stored credentials in a background task that runs without the app', async () => {
	setBearerToken(null);

	await pushService.backgroundTask();

	expect(pushService.presentedNotices).toEqual([buildNotice()]);
});

it('presents nothing in a background task after sign-out', async () => {
	await endSession(AsyncStorage);

	await pushService.backgroundTask();

	expect(pushService.presentedNotices).toEqual([]);
});

it('presents nothing when the user signs out during the request', async () => {
	api.setResponse('GET', '/me/notices', async () => {
		await endSession(AsyncStorage);
		return { isDeviceRegistered: true, notices: [buildNotice()] };
	});

	await deliverPendingNotices(pushService);

	expect(pushService.presentedNotices).toEqual([]);
});

it('skips a message notice for the thread on screen', async () => {
	const notices = [buildNotice({ kind: 'message_created' })];
	api.setResponse('GET', '/me/notices', { isDeviceRegistered: true, notices });
	visibleThreadGroupId$.set('cardiology');

	await deliverPendingNotices(pushService);

	expect(pushService.presentedNotices).toEqual([]);
});

it('shows a toast without the notification permission', async () => {
	pushService.permission = { granted: false, canAskAgain: false };
	await renderScreen(null, { api });

	await act(() => deliverPendingNotices(pushService));

	expect(screen.getByText('Cardiology: March schedule is final')).toBeOnTheScreen();
});
