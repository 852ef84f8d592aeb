import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';
import { endSession } from '@/state/session';

import MessagesScreen from '../MessagesScreen';

const PATH = `${GROUP_PATH}/messages`;

const buildMessage = (id, fields) => ({
	id,
	idempotencyKey: `key-${id}`,
	senderMemberId: 'ben',
	body: `Message ${id}`,
	sentAt: '2027-11-09T17:00:00Z',
	...fields,
});

let api;
let storedMessages;

function storeMessage({ body }) {
	storedMessages = [buildMessage(100, { ...body, senderMemberId: 'amara' }), ...storedMessages];
	return storedMessages[0];
}

beforeEach(() => {
	storedMessages = [buildMessage(2)];
	api = new InMemoryApi()
		.setResponse('GET', PATH, () => ({ messages: storedMessages, nextCursor: null }))
		.setResponse('GET', `${PATH}/unread-count`, { unreadCount: 0 })
		.setResponse('POST', PATH, storeMessage);
});

async function renderThread() {
	await renderScreen(<MessagesScreen />, { api });
	await screen.findByLabelText('Message');
}

const typeMessage = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function renderFailedMessage() {
	api.setError('POST', PATH, 503, 'service_unavailable');
	await renderThread();
	typeMessage('On my way');
	await pressButton('Send');
	await screen.findByText('Not sent');
}

it('shows the empty state for a thread without messages', async () => {
	storedMessages = [];

	await renderThread();

	expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

it('shows a message before the server has stored it', async () => {
	api.setResponse('POST', PATH, () => new Promise(() => {}));
	await renderThread();
	typeMessage('On my way');

	await pressButton('Send');

	expect(await screen.findByLabelText('You: On my way, Sending…')).toBeOnTheScreen();
});

it('resends a failed message with the same idempotency key', async () => {
	await renderFailedMessage();
	api.setResponse('POST', PATH, storeMessage);

	await pressButton('Resend');

	await screen.findByLabelText(/You: On my way, \d/);
	const [firstRequest, secondRequest] = api.listRequests('POST', PATH);
	expect(secondRequest.body).toEqual(firstRequest.body);
});

it('shows a message once when only its response was lost', async () => {
	await renderFailedMessage();
	storeMessage(api.listRequests('POST', PATH)[0]);

	setIsOnline(false);
	setIsOnline(true);

	await screen.findByLabelText(/You: On my way, \d/);
	expect(screen.getAllByText('On my way')).toHaveLength(1);
});

it('discards a failed message after confirmation', async () => {
	await renderFailedMessage();

	await pressButton('Discard');
	await pressButton('Discard message');

	await waitFor(() => expect(screen.queryByText('On my way')).not.toBeOnTheScreen());
});

it.each([
	['blank', ' \n'],
	['longer than 1000 characters', 'a'.repeat(1001)],
])('disables Send when the text is %s', async (_, text) => {
	await renderThread();

	typeMessage(text);

	expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('disables Send while offline', async () => {
	await renderThread();
	typeMessage('On my way');

	setIsOnline(false);

	expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('erases the draft and unsent messages at sign-out', async () => {
	await renderFailedMessage();
	typeMessage('Draft');

	await act(() => endSession(AsyncStorage));

	expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
	expect(screen.queryByText('On my way')).not.toBeOnTheScreen();
});

it('loads the page before the oldest loaded message', async () => {
	api.setResponse('GET', PATH, ({ params }) =>
		params.before === 2
			? { messages: [buildMessage(1)], nextCursor: null }
			: { messages: [buildMessage(2)], nextCursor: 2 },
	);
	await renderThread();

	await pressButton('Earlier messages');

	expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

it('advances the read marker to the newest message', async () => {
	api.setResponse('GET', `${PATH}/unread-count`, { unreadCount: 1 });

	await renderThread();

	await waitFor(() =>
		expect(api.listRequests('PUT', `${PATH}/read-marker`)[0].body).toEqual({ messageId: 2 }),
	);
});

it('leaves a new message unread while the reader is scrolled back', async () => {
	const markerPath = `${PATH}/read-marker`;
	api.setResponse('PUT', markerPath, null);
	await renderThread();
	const scrollTo = (y) =>
		fireEvent.scroll(screen.getByText('Message 2'), {
			nativeEvent: {
				contentOffset: { y },
				contentSize: { height: 2000 },
				layoutMeasurement: { height: 600 },
			},
		});
	scrollTo(500);
	storedMessages = [buildMessage(3), ...storedMessages];
	api.setResponse('GET', `${PATH}/unread-count`, { unreadCount: 1 });
	await setIsOnline(false);
	await setIsOnline(true);
	await screen.findByText('Message 3');
	expect(api.listRequests('PUT', markerPath)).toEqual([]);

	scrollTo(0);

	await waitFor(() => expect(api.listRequests('PUT', markerPath)).not.toEqual([]));
});
