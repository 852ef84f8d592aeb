import { getBearerToken } from './client';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
export const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * The connection to /events. It reconnects until `close` is called. The server keeps no events for a
 * disconnected client, so `onConnect` must refetch.
 */
export class EventSocket {
	isConnected = false;
	#options;
	#socket = null;
	#failureCount = 0;
	// The pending reconnect, heartbeat or response timeout; they never overlap.
	#timer = null;

	/** @param {{ apiUrl: string, createWebSocket: Function, onConnect: Function, onEvent: Function }} options */
	constructor(options) {
		this.#options = options;
	}

	/** Connects at once, or checks with a heartbeat that the open connection still works. */
	ensureConnection() {
		if (this.isConnected) {
			this.#sendHeartbeat();
		} else if (!this.#socket) {
			this.#openSocket();
		}
	}

	close() {
		clearTimeout(this.#timer);
		if (this.#socket) {
			Object.assign(this.#socket, { onopen: null, onmessage: null, onclose: null });
			this.#socket.close();
		}
		this.#socket = null;
		this.isConnected = false;
	}

	#openSocket() {
		const { apiUrl, createWebSocket } = this.#options;
		this.#socket = Object.assign(createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`), {
			onopen: () => this.#sendFrame({ type: 'authenticate', bearerToken: getBearerToken() }),
			onmessage: ({ data }) => this.#handleFrame(JSON.parse(data)),
			onclose: () => this.#scheduleReconnect(),
		});
		this.#setTimer(() => this.#scheduleReconnect(), RESPONSE_TIMEOUT_MS);
	}

	#handleFrame(frame) {
		if (frame.type === 'ready') {
			this.isConnected = true;
			this.#setTimer(() => this.#sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
			this.#options.onConnect();
		} else if (frame.type === 'pong') {
			// Not reset on `ready`: a server that accepts and then closes must still be backed off from.
			this.#failureCount = 0;
			this.#setTimer(() => this.#sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
		} else {
			this.#options.onEvent(frame);
		}
	}

	#sendHeartbeat() {
		this.#setTimer(() => this.#scheduleReconnect(), RESPONSE_TIMEOUT_MS);
		this.#sendFrame({ type: 'ping' });
	}

	#sendFrame(frame) {
		this.#socket.send(JSON.stringify(frame));
	}

	#scheduleReconnect() {
		this.close();
		const delayMs = FIRST_RECONNECT_DELAY_MS * 2 ** this.#failureCount;
		// The jitter spreads out the clients that a server restart disconnected together.
		const jitterFactor = 0.5 + Math.random() / 2;
		this.#failureCount += 1;
		this.#setTimer(
			() => this.#openSocket(),
			Math.min(delayMs, MAX_RECONNECT_DELAY_MS) * jitterFactor,
		);
	}

	#setTimer(callback, delayMs) {
		clearTimeout(this.#timer);
		this.#timer = setTimeout(callback, delayMs);
	}
}
