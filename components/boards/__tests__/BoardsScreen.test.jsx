import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import BoardsScreen from '../BoardsScreen';

const ENTRY = { id: 'entry', groupName: 'Urology', site: '', isAvailable: true, groupId: null };
const BOARD = {
	id: 'riverside',
	name: 'Riverside',
	url: 'https://evencall.test/boards/old',
	entries: [ENTRY],
};
const BOARD_PATH = '/me/boards/riverside';
const LINKS = ['https://evencall.test/public/first', 'https://evencall.test/public/second'];

const pressButton = async (name) =>
	fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const getEncodedUrl = () => screen.UNSAFE_getByType(QRCode).props.value;

async function renderBoards(boards) {
	const api = new InMemoryApi().setResponse('GET', '/me/boards', boards);
	await renderScreen(<BoardsScreen />, { api });
	return api;
}

async function openBoard(board = BOARD) {
	const api = await renderBoards([board]);
	await pressButton(/Riverside/);
	return api;
}

async function submitLinks(text) {
	await pressButton('Add groups');
	fireEvent.changeText(screen.getByLabelText('Public links'), text);
	await pressButton('Save');
}

it('creates a board from the links in pasted text and shows its code', async () => {
	const api = (await renderBoards([])).setResponse('POST', '/me/boards', BOARD);

	await pressButton('Create a board');
	fireEvent.changeText(screen.getByLabelText('Board name'), 'Riverside');
	fireEvent.changeText(screen.getByLabelText('Public links'), `Urology: ${LINKS.join(',\n')}`);
	await pressButton('Save');

	await waitFor(() => expect(getEncodedUrl()).toBe(BOARD.url));
	const [{ body }] = api.listRequests('POST', '/me/boards');
	expect(body).toEqual({ name: 'Riverside', groupIds: [], links: LINKS });
});

it('refuses text without a public link', async () => {
	await openBoard();

	await submitLinks('the office');

	expect(await screen.findByText(/^Paste the link from/)).toBeOnTheScreen();
});

it('names the link that the server refused and keeps the input', async () => {
	const api = await openBoard();
	api.setError('POST', `${BOARD_PATH}/entries`, 422, 'board_link_invalid', { number: 2 });

	await submitLinks(LINKS.join('\n'));

	expect(await screen.findByText(/^Link 2 /)).toBeOnTheScreen();
	expect(screen.getByLabelText('Public links')).toHaveDisplayValue(LINKS.join('\n'));
});

it('marks an unavailable group', async () => {
	await openBoard({ ...BOARD, entries: [{ ...ENTRY, isAvailable: false }] });

	expect(screen.getByText(/^Unavailable\./)).toBeOnTheScreen();
});

it('removes a group after a confirmation', async () => {
	const api = await openBoard();
	api.setResponse('DELETE', `${BOARD_PATH}/entries/entry`, { ...BOARD, entries: [] });

	await pressButton('Remove Urology');
	await pressButton('Remove');

	await waitFor(() => expect(screen.queryByText('Urology')).toBeNull());
});

it('shows the regenerated code', async () => {
	const api = await openBoard();
	const url = 'https://evencall.test/boards/new';
	api.setResponse('POST', `${BOARD_PATH}/regenerate`, { ...BOARD, url });

	await pressButton('Actions for Riverside');
	await pressButton('Regenerate code');
	await pressButton('Regenerate');

	await waitFor(() => expect(getEncodedUrl()).toBe(url));
});

it('shows the empty state after the only board is deleted', async () => {
	const api = await openBoard();
	api.setResponse('DELETE', BOARD_PATH, null);

	await pressButton('Actions for Riverside');
	await pressButton('Delete board');
	await pressButton('Delete');

	expect(await screen.findByText('Every group on one page')).toBeOnTheScreen();
});
