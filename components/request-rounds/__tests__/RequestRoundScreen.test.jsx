import { fireEvent, screen } from 'expo-router/testing-library';

import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { buildRequestRound } from '@/dev/testing/timeOff';

import RequestRoundScreen from '../RequestRoundScreen';

const ROUNDS_PATH = `${GROUP_PATH}/request-rounds`;
const DAYS = [{ date: '2027-12-10', outCount: 2, hasViewerEntry: false }];

async function renderRound(rounds) {
	const api = new InMemoryApi()
		.setResponse('GET', ROUNDS_PATH, rounds)
		.setResponse('GET', `${ROUNDS_PATH}/winter/days`, DAYS)
		.setResponse('GET', `${GROUP_PATH}/time-off`, { entries: [], nextOffset: null })
		.setResponse('POST', `${ROUNDS_PATH}/winter/answer`, null);
	await renderScreen(<RequestRoundScreen />, { api, url: '/?roundId=winter' });
	return api;
}

it('offers to add a tapped date that shows the colleagues who are out', async () => {
	await renderRound([buildRequestRound()]);

	fireEvent.press(await screen.findByLabelText('Friday, December 10, 2027, 2 colleagues out'));

	expect(screen.getByRole('button', { name: 'Add Dec 10' })).toBeOnTheScreen();
});

it('does not page beyond the months of the round', async () => {
	await renderRound([buildRequestRound()]);

	expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('sends the answer on Done', async () => {
	const api = await renderRound([buildRequestRound()]);

	fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

	await screen.findByText('Schedulers can see that you’re done');
	expect(api.listRequests('POST', `${ROUNDS_PATH}/winter/answer`)).toHaveLength(1);
});

it('lists the members who have not answered', async () => {
	const answers = [
		{ memberId: 'amara', status: 'answered' },
		{ memberId: 'ben', status: 'waiting' },
	];
	await renderRound([buildRequestRound({ answers })]);

	fireEvent.press(await screen.findByText('1 of 2 answered'));

	expect(screen.getByText('Not answered yet')).toBeOnTheScreen();
	expect(screen.getByText('Ben Lindqvist')).toBeOnTheScreen();
});

it('shows a deleted round as closed', async () => {
	await renderRound([]);

	expect(await screen.findByText('No longer asking')).toBeOnTheScreen();
});
