export class FakeWebSocket {
	send() {}

	close() {}
}
