import { fireEvent, screen } from 'expo-router/testing-library';

import { GROUP_PATH, buildGroup, buildPosition, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import TalliesScreen from '../TalliesScreen';

const PATH = `${GROUP_PATH}/tallies`;
const CALL_COUNT_BY_POSITION = { primary: 5, backup: 3 };

const findButton = (name) => screen.findByRole('button', { name });

function buildRow(callCount) {
	return {
		memberId: 'ben',
		callCount,
		points: callCount,
		fairShare: 1.5,
		excess: callCount - 1.5,
		isAboveFairShare: true,
		weekendCount: 0,
		weekendFairShare: 0,
		holidayCount: 0,
		weekdayCounts: [callCount, 0, 0, 0, 0, 0, 0],
		holidays: { thanksgiving: { count: 2, lastYear: 2025, priorYear: null } },
		outDayCount: 4,
		outDayCountsByType: { vacation: 4, out: 0, cme: 0 },
	};
}

async function renderTallies(group = buildGroup()) {
	const api = new InMemoryApi().setResponse('GET', PATH, ({ params }) => ({
		year: params.year,
		startDate: `${params.year}-01-01`,
		endDate: `${params.year}-12-31`,
		totals: [],
		holidays: group.holidays,
		positions: group.positions.map(({ id }) => ({
			positionId: id,
			positionIds: [id],
			toleratedExcess: 1,
			rows: [buildRow(CALL_COUNT_BY_POSITION[id])],
		})),
	}));
	await renderScreen(<TalliesScreen />, { api, group });
	await screen.findByText('Calls against fair share');
	return api;
}

it('requests the year that is picked', async () => {
	const api = await renderTallies();

	fireEvent.press(await findButton('Previous year'));

	await findButton(/^Ben Lindqvist/);
	expect(api.listRequests('GET', PATH).at(-1).params).toEqual({ year: 2026 });
});

it('shows no position for a group that has one', async () => {
	await renderTallies();

	expect(screen.queryByText('Primary')).not.toBeOnTheScreen();
});

it('switches to the table of a retired position', async () => {
	const positions = [buildPosition('Primary'), buildPosition('Backup', { isRetired: true })];
	await renderTallies(buildGroup({ positions }));

	fireEvent.press(screen.getByRole('radio', { name: 'Backup (retired)' }));

	expect(await findButton(/^Ben Lindqvist · 3 calls/)).toBeOnTheScreen();
});

it('shows a View Only member the holiday history without its edit button', async () => {
	await renderTallies(buildViewOnlyGroup());

	fireEvent.press(await findButton(/^Ben Lindqvist/));

	expect(screen.getByText('Last in 2025')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /before Evencall/ })).not.toBeOnTheScreen();
});

it('opens the export screen from the header', async () => {
	await renderTallies();

	fireEvent.press(await findButton('Export tallies'));

	expect(screen).toHavePathname('/more/export');
});
