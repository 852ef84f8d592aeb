import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { FakeWebSocket } from '@/dev/testing/FakeWebSocket';
import { GROUP_PATH, buildGroup } from '@/dev/testing/groups';
import { advanceTime, renderApp } from '@/dev/testing/rendering';
import { ASSIGNMENTS_PATH, buildAssignedDays, createCalendarApi } from '@/dev/testing/schedules';

const HOUR_MS = 3_600_000;

let api;
let days;
let webSocket;

beforeEach(async () => {
	days = buildAssignedDays({ '2027-11-09': 'amara', '2027-11-17': 'ben' });
	api = createCalendarApi({ days }).setResponse('GET', GROUP_PATH, buildGroup());
	const createWebSocket = (url) => (webSocket = new FakeWebSocket(url));
	await renderApp({ api, services: { createWebSocket } });
	await screen.findByLabelText(/November 17, Ben/);
});

async function resumeAppAfter(durationMs) {
	await act(async () => focusManager.setFocused(false));
	jest.setSystemTime(Date.now() + durationMs);
	await act(async () => focusManager.setFocused(true));
	await advanceTime(1);
}

it('re-renders only the cell that a live change touches', async () => {
	// An element keeps its props object until it renders again.
	const listCellProps = () => screen.getAllByLabelText(/day, November/).map((cell) => cell.props);
	const previousProps = listCellProps();
	Object.assign(days, buildAssignedDays({ '2027-11-17': 'carmen' }));

	await act(async () => webSocket.emitFrame({ type: 'group_changed', groupId: 'cardiology' }));

	await screen.findByLabelText(/November 17, Carmen/);
	expect(listCellProps().filter((props) => !previousProps.includes(props)).length).toBe(1);
});

it.each([1000, HOUR_MS])(
	'shows Updating during a slow refetch of data %d ms old',
	async (ageMs) => {
		api.setResponse('GET', ASSIGNMENTS_PATH, () => new Promise(() => {}));

		await resumeAppAfter(ageMs);
		await advanceTime(1000);

		expect(screen.getByText('Updating')).toBeOnTheScreen();
	},
);

it('shows no banner after a quick refetch', async () => {
	await resumeAppAfter(HOUR_MS);
	await advanceTime(1000);

	expect(screen.queryByText(/Last synced/)).toBeNull();
});

it('returns online once the server answers again', async () => {
	api.isReachable = false;
	await resumeAppAfter(0);
	await screen.findByText('Offline');

	api.isReachable = true;
	await advanceTime(4000);

	expect(screen.queryByText('Offline')).toBeNull();
});

it('stays online and stops retrying when only one route is unreachable', async () => {
	api.setError('GET', ASSIGNMENTS_PATH, 502);
	await resumeAppAfter(0);
	await screen.findByText('Not updated');
	await advanceTime(1000);
	const requestCount = api.listRequests('GET', ASSIGNMENTS_PATH).length;

	await advanceTime(5000);

	expect(api.listRequests('GET', ASSIGNMENTS_PATH)).toHaveLength(requestCount);
});
