import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import {
	buildMonthProposal,
	buildPendingRun,
	buildPositionProposal,
	buildProposalDays,
	buildProposedRun,
} from '@/dev/testing/autofill';
import { GROUP_PATH, buildGroup, buildPosition } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import AutofillSheet from '../AutofillSheet';

const RUNS_PATH = `${GROUP_PATH}/autofill`;
const FIRST_RUN_PATH = `${RUNS_PATH}/run-1`;
const SECOND_RUN_PATH = `${RUNS_PATH}/run-2`;

function SheetHost() {
	const [isOpen, setIsOpen] = useState(true);
	return isOpen && <AutofillSheet month="2027-11" onClose={() => setIsOpen(false)} />;
}

function createApi(run = buildProposedRun()) {
	let runCount = 0;
	return new InMemoryApi()
		.setResponse('POST', RUNS_PATH, () => buildPendingRun({ id: `run-${++runCount}` }))
		.setResponse('GET', FIRST_RUN_PATH, run)
		.setResponse('GET', SECOND_RUN_PATH, buildProposedRun({ id: 'run-2' }))
		.setResponse('POST', `${FIRST_RUN_PATH}/apply`, { changeSetId: 1 })
		.setResponse('POST', `${SECOND_RUN_PATH}/apply`, { changeSetId: 1 });
}

async function renderSheet(api = createApi(), group = buildGroup()) {
	await renderScreen(<SheetHost />, { api, group });
	return api;
}

const waitForPreview = () => screen.findByText(/^Preview · /);

async function renderPreview(runFields, group) {
	const api = await renderSheet(createApi(buildProposedRun(runFields)), group);
	await waitForPreview();
	return api;
}

const getButton = (name) => screen.getByRole('button', { name });

const pressButton = (name) => fireEvent.press(getButton(name));

const waitUntilClosed = () => waitFor(() => expect(screen.queryByText('Discard')).toBeNull());

async function getSecondRunOptions(api) {
	await waitForPreview();
	return api.listRequests('POST', RUNS_PATH)[1].body;
}

it('starts one run for the month when it opens', async () => {
	const api = await renderPreview();

	expect(api.listRequests('POST', RUNS_PATH).map(({ body }) => body)).toEqual([
		{ month: '2027-11', monthCount: 1, replacesAll: false, fillsPastDays: null },
	]);
});

it('shows progress and disables Apply while the run is pending', async () => {
	await renderSheet(createApi(buildPendingRun()));

	expect(await screen.findByRole('progressbar', { name: 'Filling November…' })).toBeOnTheScreen();
	expect(getButton('Apply')).toBeDisabled();
});

it('polls until the run is proposed and no longer', async () => {
	const responses = [buildPendingRun(), buildProposedRun()];
	const api = await renderSheet(createApi(() => responses.shift()));
	await waitForPreview();

	await act(() => jest.advanceTimersByTimeAsync(5000));

	expect(api.listRequests('GET', FIRST_RUN_PATH)).toHaveLength(2);
});

it('labels and explains the fallback engine', async () => {
	await renderPreview({ engine: 'fallback' });

	expect(screen.getByText('Preview · Fallback')).toBeOnTheScreen();
	expect(screen.getByText(/a simpler method applied the same rules/)).toBeOnTheScreen();
});

it('shows proposed counts beside the current totals', async () => {
	const kept = { callCount: 51, weekendCount: 15, holidayCount: 1, points: 51 };
	const proposed = { callCount: 5, weekendCount: 2, holidayCount: 0, points: 5 };

	await renderPreview({
		tallies: [
			{ year: 2027, positionId: 'primary', memberId: 'ben', kept, proposed, fairShare: 56 },
		],
	});

	expect(screen.getByLabelText(/^Ben Lindqvist, Total/)).toHaveTextContent(/51 \+515 \+21$/);
});

it('applies the run and closes', async () => {
	const api = await renderPreview();

	pressButton('Apply');

	await waitUntilClosed();
	expect(api.listRequests('POST', `${FIRST_RUN_PATH}/apply`)).toHaveLength(1);
});

it('deletes the run on Discard', async () => {
	const api = await renderPreview();

	pressButton('Discard');

	await waitFor(() => expect(api.listRequests('DELETE', FIRST_RUN_PATH)).toHaveLength(1));
});

it('starts a new run when Replace all is ticked', async () => {
	const api = await renderPreview();

	fireEvent.press(screen.getByRole('checkbox', { name: /Replace all/ }));

	expect(getButton('Apply')).toBeDisabled();
	expect(await getSecondRunOptions(api)).toMatchObject({ replacesAll: true });
});

it('starts a new run when past days are switched off', async () => {
	const months = [buildMonthProposal({ pastOpenDates: ['2027-11-01', '2027-11-02'] })];
	const api = await renderPreview({ months });

	fireEvent(screen.getByLabelText('Fill past days'), 'valueChange', false);

	expect(await getSecondRunOptions(api)).toMatchObject({ fillsPastDays: false });
});

it('marks the past days that will count as worked', async () => {
	await renderPreview({ months: [buildMonthProposal({ pastOpenDates: ['2027-11-01'] })] });

	expect(screen.getByLabelText(/November 1, Past, counts as worked/)).toBeOnTheScreen();
});

it('starts a new run for the chosen number of months', async () => {
	const api = await renderPreview();

	pressButton('Months to fill: 1 month');
	fireEvent.press(screen.getByText('6 months'));

	expect(await getSecondRunOptions(api)).toMatchObject({ monthCount: 6 });
});

it('pages to the next month', async () => {
	await renderPreview({ months: [buildMonthProposal(), buildMonthProposal({ month: '2027-12' })] });

	pressButton('Next month');

	expect(screen.getByLabelText('Wednesday, December 1, Amara Okafor')).toBeOnTheScreen();
});

it('shows the days of the selected position', async () => {
	const days = buildProposalDays({ 1: { memberId: 'carmen' } });
	const positions = [
		buildPositionProposal(),
		buildPositionProposal({ positionId: 'backup', days }),
	];
	const group = buildGroup({ positions: [buildPosition('Primary'), buildPosition('Backup')] });
	await renderPreview({ months: [buildMonthProposal({ positions })] }, group);

	fireEvent.press(screen.getByRole('radio', { name: 'Backup' }));

	expect(screen.getByLabelText('Monday, November 1, Carmen Ruiz')).toBeOnTheScreen();
});

it('expands a long list of details', async () => {
	const days = buildProposalDays().map((day) => ({ ...day, memberId: null }));
	const positions = [buildPositionProposal({ days, spread: null })];
	await renderPreview({ months: [buildMonthProposal({ positions })] });

	pressButton(/27 more/);

	expect(screen.getByText(/Nov 29 and Nov 30$/)).toBeOnTheScreen();
});

it('disables Apply when no day is proposed', async () => {
	const days = buildProposalDays().map((day) => ({ ...day, origin: 'kept' }));
	const positions = [buildPositionProposal({ days })];

	await renderPreview({ months: [buildMonthProposal({ positions })] });

	expect(getButton('Apply')).toBeDisabled();
});

it('disables Apply while offline', async () => {
	await renderPreview();

	setIsOnline(false);

	expect(getButton('Apply')).toBeDisabled();
});

it('shows a new preview, without applying it, when the proposal is stale', async () => {
	const api = await renderPreview({ engine: 'fallback' });
	api.setError('POST', `${FIRST_RUN_PATH}/apply`, 409, 'proposal_stale');

	pressButton('Apply');

	await screen.findByText('Preview · Optimized');
	expect(screen.getByText(/Something changed since the last preview/)).toBeOnTheScreen();
	expect(api.listRequests('POST', `${SECOND_RUN_PATH}/apply`)).toEqual([]);
});

it('keeps the preview when Apply fails', async () => {
	const api = await renderPreview();
	api.setError('POST', `${FIRST_RUN_PATH}/apply`, 503, 'service_unavailable');

	pressButton('Apply');

	expect(await screen.findByText(/Evencall is unavailable/)).toBeOnTheScreen();
	expect(getButton('Apply')).toBeEnabled();
});

it('retries a failed run with a new run', async () => {
	await renderSheet(createApi(buildPendingRun({ status: 'failed', error: 'autofill_timed_out' })));
	await screen.findByText(/This took too long/);

	pressButton('Try again');

	expect(await waitForPreview()).toBeOnTheScreen();
});

it('shows why a run could not be created', async () => {
	await renderSheet(createApi().setError('POST', RUNS_PATH, 403, 'month_locked'));

	expect(await screen.findByText('Month is locked')).toBeOnTheScreen();
});
