import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { FakePushService } from '@/dev/FakePushService';
import { GROUP_PATH, buildGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { buildNotice } from '@/dev/testing/notices';
import { renderApp } from '@/dev/testing/rendering';
import { choices$, selectGroup } from '@/state/choices';
import { endSession, startSession } from '@/state/session';

let api;
let pushService;

beforeEach(() => {
	api = new InMemoryApi().setResponse('GET', GROUP_PATH, buildGroup());
	pushService = new FakePushService();
});

const renderRoot = (options) => renderApp({ api, services: { pushService }, ...options });

it.each([
	['month_completed', '/?month=2028-03'],
	['cover_needed', '/more/open-days'],
	['message_created', '/messages'],
	['time_off_declined', '/more/time-off'],
	['swap_requested', '/more/swaps'],
	['calls_changed', '/my-schedule'],
	['requests_asked', '/my-schedule'],
	['erasure_pending', '/more/members'],
	['member_removed', '/groups'],
])('opens a tapped %s notice at %s', async (kind, href) => {
	await renderRoot();

	await act(async () => pushService.tapNotice(buildNotice({ kind })));

	await waitFor(() => expect(screen.getPathnameWithParams()).toContain(href));
});

it('selects the group of the notice that launched the app', async () => {
	api.setResponse('GET', '/groups/heart-center', buildGroup({ id: 'heart-center' }));
	pushService.tapNotice(buildNotice({ groupId: 'heart-center' }));

	await renderRoot();

	await waitFor(() => expect(choices$.selectedGroupId.get()).toBe('heart-center'));
});

it('shows an error for a tapped notice of a group that the user has left', async () => {
	api.setError('GET', GROUP_PATH, 404, 'group_not_found');
	await renderRoot();

	await act(async () => pushService.tapNotice(buildNotice()));

	expect(await screen.findByText(/no longer a member/)).toBeOnTheScreen();
});

it('does not request the permission before a group is open', async () => {
	await renderRoot({ isSignedIn: false });

	await act(() => startSession(AsyncStorage, { bearerToken: 'token', userId: 'user' }));

	expect(pushService.permissionRequestCount).toBe(0);
});

it('requests the permission once', async () => {
	await renderRoot();

	await act(async () => selectGroup(null));
	await act(async () => selectGroup('cardiology'));

	expect(pushService.permissionRequestCount).toBe(1);
});

it('stops the background task and dismisses notices at sign-out', async () => {
	await renderRoot();
	await pushService.presentNotice(buildNotice());

	await act(() => endSession(AsyncStorage));

	expect(pushService).toMatchObject({ isBackgroundTaskStarted: false, presentedNotices: [] });
});

it('keeps the background task when the app unmounts while signed in', async () => {
	await renderRoot();

	screen.unmount();

	expect(pushService.isBackgroundTaskStarted).toBe(true);
});
