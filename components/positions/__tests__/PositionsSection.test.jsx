import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildMember, buildPosition } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import PositionsSection from '../PositionsSection';

async function renderPositions(names, api) {
	const members = ['Amara Okafor', 'Ben Lindqvist'].map((name) =>
		buildMember(name, { id: randomUUID() }),
	);
	const eligibleMemberIds = members.map(({ id }) => id);
	const positions = names.map((name) =>
		buildPosition(name, { id: randomUUID(), eligibleMemberIds }),
	);
	const group = buildGroup({ members, positions });
	await renderScreen(<PositionsSection />, { api, group });
	return group;
}

async function submitForm(api, method, path) {
	await pressButton('Save');
	await waitFor(() => expect(api.listRequests(method, path)).not.toHaveLength(0));
	return api.listRequests(method, path).at(-1).body;
}

it('renames the only position without asking for a date', async () => {
	const api = new InMemoryApi();
	const path = `${GROUP_PATH}/positions/${(await renderPositions(['Primary'], api)).positions[0].id}`;
	api.setResponse('PUT', path, buildGroup());

	await pressButton(/^Primary/);
	fireEvent.changeText(screen.getByLabelText('Position name'), 'STEMI');

	expect(await submitForm(api, 'PUT', path)).toMatchObject({ name: 'STEMI', shifts: [] });
});

it('keeps a member who was added while the form was open', async () => {
	const api = new InMemoryApi();
	const [position] = (await renderPositions(['Primary'], api)).positions;
	const path = `${GROUP_PATH}/positions/${position.id}`;
	const eligibleMemberIds = [...position.eligibleMemberIds, randomUUID()];
	api.setStaleForm('PUT', path, { eligibleMemberIds }, buildGroup());
	await pressButton(/^Primary/);
	await pressButton('Save');
	await screen.findByText(/was added/);

	expect(await submitForm(api, 'PUT', path)).toMatchObject({ eligibleMemberIds });
});

it('does not offer a thirteenth position', async () => {
	await renderPositions([...'ABCDEFGHIJKL']);

	expect(screen.queryByRole('button', { name: 'Add position' })).toBeNull();
});

it('adds day and night in one request, with the chosen tally', async () => {
	const api = new InMemoryApi().setResponse('POST', `${GROUP_PATH}/positions`, buildGroup());
	const { positions } = await renderPositions(['Primary'], api);

	await pressButton('Add position');
	fireEvent.changeText(screen.getByLabelText('Position name'), 'ICU');
	await pressButton(/How do you take call/);
	fireEvent.press(screen.getByRole('radio', { name: /Day and night/ }));
	fireEvent.press(screen.getByRole('radio', { name: 'Together with Primary' }));

	expect(await submitForm(api, 'POST', `${GROUP_PATH}/positions`)).toMatchObject({
		name: 'ICU day',
		companions: [{ name: 'ICU night' }],
		tallyPositionId: positions[0].id,
	});
});

it('sends the points that differ from 1', async () => {
	const api = new InMemoryApi().setResponse('POST', `${GROUP_PATH}/positions`, buildGroup());
	await renderPositions(['Primary'], api);

	await pressButton('Add position');
	fireEvent.changeText(screen.getByLabelText('Position name'), 'Backup');
	await pressButton(/^Points/);
	await pressButton('Increase Saturday');
	await pressButton('Done');

	expect((await submitForm(api, 'POST', `${GROUP_PATH}/positions`)).points).toEqual({ sat: 1.25 });
});

it.each([
	[['Increase Weekdays'], { mon: 1.25, tue: 1.25, wed: 1.25, thu: 1.25, fri: 1.25 }],
	[['Set each weekday', 'Increase Friday'], { fri: 1.25 }],
])('after pressing %j sends points=%j', async (buttonNames, expectedPoints) => {
	const api = new InMemoryApi().setResponse('POST', `${GROUP_PATH}/positions`, buildGroup());
	await renderPositions(['Primary'], api);

	await pressButton('Add position');
	fireEvent.changeText(screen.getByLabelText('Position name'), 'Backup');
	for (const name of [/^Points/, ...buttonNames, 'Done']) {
		await pressButton(name);
	}

	expect((await submitForm(api, 'POST', `${GROUP_PATH}/positions`)).points).toEqual(expectedPoints);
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

it('shows the new counts when the schedule changed before the retirement', async () => {
	const preview = { endDate: '2027-11-30', keptCallCount: 0, removedCallCount: 31 };
	const api = new InMemoryApi();
	const { positions } = await renderPositions(['Primary', 'Backup'], api);
	const path = `${GROUP_PATH}/positions/${positions[1].id}/retirement`;
	api.setResponse('GET', path, preview).setStaleForm('POST', path, { removedCallCount: 62 });
	await pressButton('Actions for Backup');
	await pressButton('Retire');

	await pressButton('Retire position');

	expect(await screen.findByText(/62 later calls will be removed/)).toBeOnTheScreen();
});
