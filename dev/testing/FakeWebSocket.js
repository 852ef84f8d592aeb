/** A WebSocket whose server side is driven by the test. */
export class FakeWebSocket {
	sentFrames = [];
	isClosed = false;

	constructor(url) {
		this.url = url;
	}

	send(text) {
		this.sentFrames.push(JSON.parse(text));
	}

	close() {
		this.isClosed = true;
		this.onclose?.();
	}

	acceptConnection() {
		this.onopen?.();
		this.emitFrame({ type: 'ready' });
	}

	emitFrame(frame) {
		this.onmessage?.({ data: JSON.stringify(frame) });
	}
}
