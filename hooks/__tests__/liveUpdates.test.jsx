import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FakePushService } from '@/dev/FakePushService';
import { FakeWebSocket } from '@/dev/testing/FakeWebSocket';
import { GROUP_PATH, buildGroup } from '@/dev/testing/groups';
import { buildNotice, createNoticeApi } from '@/dev/testing/notices';
import { advanceTime, renderScreen } from '@/dev/testing/rendering';

import { useGroupMutation } from '../groupMutation';
import { useGroup } from '../groups';
import {
	CONNECTED_POLL_INTERVAL_MS,
	DISCONNECTED_POLL_INTERVAL_MS,
	useLiveUpdates,
} from '../liveUpdates';

const GROUP_CHANGED = { type: 'group_changed', groupId: 'cardiology', data: {} };

let api;
let pendingNotices;
let pushService;
let webSocket;

function GroupName() {
	useLiveUpdates();
	const { mutate } = useGroupMutation((_groupId, response) => response);
	return <Text onPress={mutate}>{useGroup('cardiology').data?.name}</Text>;
}

async function renderGroupName(groupResponse = buildGroup()) {
	pendingNotices = [];
	api = createNoticeApi(pendingNotices).setResponse('GET', GROUP_PATH, groupResponse);
	pushService = new FakePushService();
	const createWebSocket = (url) => (webSocket = new FakeWebSocket(url));
	await renderScreen(<GroupName />, { api, services: { createWebSocket, pushService } });
}

const renameGroup = () => api.setResponse('GET', GROUP_PATH, buildGroup({ name: 'Renamed' }));

async function acceptConnection() {
	webSocket.acceptConnection();
	await advanceTime(1);
}

async function emitFrame(frame) {
	await act(async () => webSocket.emitFrame(frame));
	await advanceTime(1);
}

async function advanceTimeWhileConnected(durationMs) {
	for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += DISCONNECTED_POLL_INTERVAL_MS) {
		await advanceTime(DISCONNECTED_POLL_INTERVAL_MS);
		await emitFrame({ type: 'pong' });
	}
}

it('refetches the group of an event', async () => {
	await renderGroupName();
	await acceptConnection();
	renameGroup();

	await emitFrame(GROUP_CHANGED);

	expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

it('refetches a query whose initial load was in progress when an event arrived', async () => {
	let resolveFirstLoad;
	await renderGroupName(() => new Promise((resolve) => (resolveFirstLoad = resolve)));
	renameGroup();
	await emitFrame(GROUP_CHANGED);

	resolveFirstLoad(buildGroup());
	await advanceTime(1);

	expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

describe('with a pending write', () => {
	let resolveWrite;
	let rejectWrite;

	beforeEach(async () => {
		await renderGroupName();
		await acceptConnection();
		const response = new Promise((resolve, reject) => {
			[resolveWrite, rejectWrite] = [resolve, reject];
		});
		await act(async () => fireEvent.press(screen.getByText('Cardiology'), response));
	});

	it('refetches once for the write and its event', async () => {
		const previousCount = api.listRequests('GET', GROUP_PATH).length;
		await emitFrame(GROUP_CHANGED);

		resolveWrite();
		await advanceTime(1);

		expect(api.listRequests('GET', GROUP_PATH)).toHaveLength(previousCount + 1);
	});

	it('shows the change of an event when the write fails', async () => {
		renameGroup();
		await emitFrame(GROUP_CHANGED);

		rejectWrite(new Error('status=409'));
		await advanceTime(1);

		expect(screen.getByText('Renamed')).toBeOnTheScreen();
	});

	it('refetches for an event that follows the response', async () => {
		resolveWrite();
		await advanceTime(1);
		renameGroup();

		await emitFrame(GROUP_CHANGED);

		expect(screen.getByText('Renamed')).toBeOnTheScreen();
	});
});

it('refetches after a reconnect', async () => {
	await renderGroupName();
	await acceptConnection();
	webSocket.close();
	renameGroup();

	await advanceTime(1000);
	await acceptConnection();

	expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

it('polls over HTTP while disconnected', async () => {
	await renderGroupName();
	renameGroup();

	await advanceTime(DISCONNECTED_POLL_INTERVAL_MS + 10);

	expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

it('does not poll at the short interval while connected', async () => {
	await renderGroupName();
	await acceptConnection();
	renameGroup();

	await advanceTimeWhileConnected(CONNECTED_POLL_INTERVAL_MS / 2);

	expect(screen.getByText('Cardiology')).toBeOnTheScreen();
});

it('recovers from a lost event while connected', async () => {
	await renderGroupName();
	await acceptConnection();
	renameGroup();

	await advanceTimeWhileConnected(CONNECTED_POLL_INTERVAL_MS + DISCONNECTED_POLL_INTERVAL_MS);

	expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

it('shows a toast for an overwritten assignment', async () => {
	await renderGroupName();
	await acceptConnection();
	const data = { date: '2027-11-25', positionId: 'primary', memberId: null, actorMemberId: 'ben' };

	await emitFrame({ type: 'assignment_overwritten', groupId: 'cardiology', data });

	expect(screen.getByText(/Ben Lindqvist left Thu, Nov 25 open/)).toBeOnTheScreen();
});

it('presents the notice that an event announces', async () => {
	await renderGroupName();
	await acceptConnection();
	pendingNotices.push(buildNotice());

	await emitFrame({ type: 'notice_created', groupId: null, data: {} });

	expect(pushService.presentedNotices).toEqual([buildNotice()]);
});
