import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import AddMembersSheet from '../AddMembersSheet';

const MEMBERS_PATH = `${GROUP_PATH}/members`;

const createApi = (readNames = (text) => text.split('\n')) =>
	new InMemoryApi().setResponse('POST', `${GROUP_PATH}/name-lists`, ({ body }) => ({
		names: readNames(body.text),
	}));

function saveNames(text) {
	fireEvent.changeText(screen.getByLabelText('Names'), text);
	fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('sends the chosen call share with each name', async () => {
	const api = createApi().setResponse('POST', MEMBERS_PATH, { memberIds: ['dev', 'elena'] });
	const onClose = jest.fn();
	await renderScreen(<AddMembersSheet onClose={onClose} />, { api });
	fireEvent(screen.getByLabelText('Takes call?'), 'valueChange', false);

	saveNames('Dev Mehta\nElena Petrov');

	await waitFor(() => expect(onClose).toHaveBeenCalled());
	expect(api.listRequests('POST', MEMBERS_PATH)[0].body.members).toMatchObject([
		{ displayName: 'Dev Mehta', callSharePercent: 0 },
		{ displayName: 'Elena Petrov', callSharePercent: 0 },
	]);
});

it.each([
	['', 'Enter at least one name.'],
	['Dev Mehta\ndev mehta', 'dev mehta is in the list twice.'],
	['x'.repeat(61), /is longer than 60 characters/],
])('shows a field error for the names %j', async (text, expected) => {
	await renderScreen(<AddMembersSheet onClose={jest.fn()} />, { api: createApi() });

	saveNames(text);

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the names when the server refuses one', async () => {
	const api = createApi().setError('POST', MEMBERS_PATH, 409, 'member_name_taken', {
		displayName: 'Carmen Ruiz',
	});
	await renderScreen(<AddMembersSheet onClose={jest.fn()} />, { api });

	saveNames('Carmen Ruiz');

	expect(await screen.findByText(/Carmen Ruiz is already in this group/)).toBeOnTheScreen();
	expect(screen.getByLabelText('Names')).toHaveDisplayValue('Carmen Ruiz');
});

it('shows the names as read before it saves a list with commas', async () => {
	const api = createApi(() => ['Amy Lee', 'Bob Ray']);
	await renderScreen(<AddMembersSheet onClose={jest.fn()} />, { api });

	saveNames('Amy Lee, Bob Ray');

	expect(await screen.findByText('Read as 2 people', {}, { timeout: 3000 })).toBeOnTheScreen();
	expect(api.listRequests('POST', MEMBERS_PATH)).toEqual([]);
});
