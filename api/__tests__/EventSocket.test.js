import { FakeWebSocket } from '@/dev/testing/FakeWebSocket';

import { setBearerToken } from '../client';
import {
	EventSocket,
	FIRST_RECONNECT_DELAY_MS,
	HEARTBEAT_INTERVAL_MS,
	RESPONSE_TIMEOUT_MS,
} from '../EventSocket';

let webSockets;
let eventSocket;

beforeEach(() => {
	jest.useFakeTimers();
	setBearerToken('test-token');
	webSockets = [];
	eventSocket = new EventSocket({
		apiUrl: 'https://evencall.test',
		createWebSocket(url) {
			webSockets.push(new FakeWebSocket(url));
			return webSockets.at(-1);
		},
		onConnect() {},
		onEvent() {},
	});
	eventSocket.ensureConnection();
});

afterEach(() => eventSocket.close());

/** Closes the latest WebSocket and returns the delay until the next one is opened. */
function failConnection() {
	const closeTime = Date.now();
	webSockets.at(-1).close();
	jest.advanceTimersToNextTimer();
	return Date.now() - closeTime;
}

it('sends the bearer token in the first frame and not in the URL', () => {
	webSockets[0].acceptConnection();

	expect(webSockets[0]).toMatchObject({
		url: 'wss://evencall.test/events',
		sentFrames: [{ type: 'authenticate', bearerToken: 'test-token' }],
	});
});

it('closes a connection that does not become ready', () => {
	jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

	expect(webSockets[0].isClosed).toBe(true);
});

it('reconnects when a heartbeat is not answered', () => {
	webSockets[0].acceptConnection();

	jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + FIRST_RECONNECT_DELAY_MS);

	expect(webSockets).toHaveLength(2);
});

it('stays connected when a heartbeat is answered', () => {
	webSockets[0].acceptConnection();
	jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

	webSockets[0].emitFrame({ type: 'pong' });
	jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

	expect(eventSocket.isConnected).toBe(true);
});

it('backs off to a delay between 15 and 30 seconds', () => {
	const lastDelayMs = Array.from({ length: 10 }, failConnection).at(-1);

	expect(lastDelayMs).toBeGreaterThanOrEqual(15_000);
	expect(lastDelayMs).toBeLessThanOrEqual(30_000);
});

it('skips the reconnect delay when ensureConnection is called', () => {
	webSockets[0].close();

	eventSocket.ensureConnection();

	expect(webSockets).toHaveLength(2);
});

it('does not reconnect after close', () => {
	eventSocket.close();

	expect(jest.getTimerCount()).toBe(0);
});
