import { act, fireEvent, screen } from 'expo-router/testing-library';

import { findButton } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildPosition, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import TalliesScreen from '../TalliesScreen';

const PATH = `${GROUP_PATH}/tallies`;
const CALL_COUNT_BY_POSITION = { primary: 5, backup: 3 };

function buildRow(callCount, fields) {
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
		...fields,
	};
}

async function renderTallies(group = buildGroup(), { rows, totals = [], now } = {}) {
	const api = new InMemoryApi().setResponse('GET', PATH, ({ params }) => ({
		year: params.year,
		startDate: `${params.year}-01-01`,
		endDate: `${params.year}-12-31`,
		totals,
		holidays: group.holidays,
		positions: group.positions.map(({ id }) => ({
			positionId: id,
			positionIds: [id],
			toleratedExcess: 1,
			rows: rows ?? [buildRow(CALL_COUNT_BY_POSITION[id])],
		})),
	}));
	await renderScreen(<TalliesScreen />, { api, group, now });
	await screen.findByText(/against fair share/);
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

it('opens on the tally year that contains today', async () => {
	const api = await renderTallies(buildGroup({ tallyStartMonth: 12 }));

	expect(api.listRequests('GET', PATH).at(-1).params).toEqual({ year: 2026 });
});

it('moves to the next year at New Year', async () => {
	await renderTallies(buildGroup(), { now: '2027-12-31T23:59:00-06:00' });

	await act(() => jest.advanceTimersByTimeAsync(120_000));

	expect(screen.getByRole('heading', { name: '2028' })).toBeOnTheScreen();
});

it('sorts the chart and the table by surname', async () => {
	const rows = ['amara', 'carmen', 'ben'].map((memberId) => buildRow(2, { memberId }));
	await renderTallies(buildGroup(), { rows });

	expect(screen.getAllByText(/Okafor|Lindqvist|Ruiz/).map(({ props }) => props.children)).toEqual([
		...['Ben Lindqvist', 'Amara Okafor', 'Carmen Ruiz'],
		...['Lindqvist', 'Okafor', 'Ruiz'],
	]);
});

it('shows points and rounds the fractions of covers', async () => {
	await renderTallies(buildGroup(), { rows: [buildRow(2.333333, { points: 3.5 })] });

	expect(await findButton(/^Ben Lindqvist · 2.33 calls · 3.5 points/)).toBeOnTheScreen();
});

it('opens on the totals of a group with several tallies', async () => {
	const positions = [buildPosition('Primary'), buildPosition('Backup')];
	await renderTallies(buildGroup({ positions }), { totals: [buildRow(8)] });

	expect(await findButton(/^Ben Lindqvist · 8 calls · above fair share/)).toBeOnTheScreen();
});

it('shows a scroll hint when columns do not fit', async () => {
	await renderTallies();

	fireEvent(screen.getByTestId('columns'), 'contentSizeChange', 700, 100);

	expect(await screen.findByText('Swipe for more columns')).toBeOnTheScreen();
});
