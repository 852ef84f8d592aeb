import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { GROUP_PATH, buildGroup, buildMember, buildPosition } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import PositionsSection from '../PositionsSection';

const pressButton = async (name) =>
	fireEventAsync.press(await screen.findByRole('button', { name }));

async function renderPositions(names, api) {
	const group = buildGroup({
		members: ['Amara Okafor', 'Ben Lindqvist'].map((name) =>
			buildMember(name, { id: randomUUID() }),
		),
		positions: names.map((name) => buildPosition(name, { id: randomUUID() })),
	});
	await renderScreen(<PositionsSection />, { api, group });
	return group;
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
	const { members } = await renderPositions(['Primary'], api);

	await pressButton('Add position');
	fireEvent.changeText(screen.getByLabelText('Position name'), 'Backup');
	await pressButton(/Who takes it/);
	fireEvent.press(screen.getByRole('checkbox', { name: /Ben Lindqvist/ }));
	await pressButton('Done');
	await pressButton('Save');

	await waitFor(() =>
		expect(api.listRequests('POST', `${GROUP_PATH}/positions`)).toMatchObject([
			{ body: { name: 'Backup', startDate: null, eligibleMemberIds: [members[0].id] } },
		]),
	);
});

it('sends the new order when a position moves up', async () => {
	const api = new InMemoryApi().setResponse('PUT', `${GROUP_PATH}/position-order`);
	const { positions } = await renderPositions(['Primary', 'Backup', 'Echo'], api);
	const [primary, backup, echo] = positions;

	await pressButton('Actions for Echo');
	await pressButton('Move up');

	await waitFor(() =>
		expect(api.listRequests('PUT', `${GROUP_PATH}/position-order`)).toMatchObject([
			{ body: { positionIds: [primary.id, echo.id, backup.id] } },
		]),
	);
});

it('states the kept and removed calls before a position is retired', async () => {
	const preview = { endDate: '2027-11-30', keptCallCount: 21, removedCallCount: 31 };
	const api = new InMemoryApi();
	const { positions } = await renderPositions(['Primary', 'Backup'], api);
	api.setResponse('GET', `${GROUP_PATH}/positions/${positions[1].id}/retirement`, preview);

	await pressButton('Actions for Backup');
	await pressButton('Retire');

	expect(
		await screen.findByText(/Nov 30, 2027 and keeps 21 upcoming calls\. 31 later calls/),
	).toBeOnTheScreen();
});
