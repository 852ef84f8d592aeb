import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { GROUP_PATH, buildGroup, buildPosition } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import PositionsSection from '../PositionsSection';

const pressButton = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));

function renderPositions(names, api) {
	const group = buildGroup({ positions: names.map((name) => buildPosition(name)) });
	return renderScreen(<PositionsSection />, { api, group });
}

it('does not name the position of a group that has only one', async () => {
	await renderPositions(['Primary']);

	expect(screen.queryByText('Primary')).toBeNull();
});

it('does not offer a seventh position', async () => {
	await renderPositions([...'ABCDEF']);

	expect(screen.queryByRole('button', { name: 'Add position' })).toBeNull();
});

it('creates a position for the checked members', async () => {
	const api = new InMemoryApi().setResponse('POST', `${GROUP_PATH}/positions`, buildGroup());
	await renderPositions(['Primary'], api);

	await pressButton('Add position');
	fireEvent.changeText(screen.getByLabelText('Position name'), 'Backup');
	fireEvent.press(screen.getByRole('checkbox', { name: /Ben Lindqvist/ }));
	await pressButton('Save');

	await waitFor(() =>
		expect(api.listRequests('POST', `${GROUP_PATH}/positions`)).toMatchObject([
			{ body: { name: 'Backup', startDate: null, eligibleMemberIds: ['amara', 'carmen'] } },
		]),
	);
});

it('sends the new order when a position moves up', async () => {
	const api = new InMemoryApi().setResponse('PUT', `${GROUP_PATH}/position-order`);
	await renderPositions(['Primary', 'Backup', 'Echo'], api);

	await pressButton('Actions for Echo');
	await pressButton('Move up');

	await waitFor(() =>
		expect(api.listRequests('PUT', `${GROUP_PATH}/position-order`)).toMatchObject([
			{ body: { positionIds: ['primary', 'echo', 'backup'] } },
		]),
	);
});

it('states the kept and removed calls before a position is retired', async () => {
	const preview = { endDate: '2027-11-30', keptCallCount: 21, removedCallCount: 31 };
	const api = new InMemoryApi().setResponse('GET', `${GROUP_PATH}/positions/backup/retirement`, preview);
	await renderPositions(['Primary', 'Backup'], api);

	await pressButton('Actions for Backup');
	await pressButton('Retire');

	expect(await screen.findByText(/Nov 30, 2027 and keeps 21 upcoming calls\. 31 later calls/)).toBeOnTheScreen();
});
