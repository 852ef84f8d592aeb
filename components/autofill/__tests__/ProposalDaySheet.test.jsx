import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
	buildMonthProposal,
	buildPositionProposal,
	buildProposalDays,
	buildProposedRun,
} from '@/dev/testing/autofill';
import {
	RUNS_PATH,
	SECOND_RUN_PATH,
	getSecondRunOptions,
	pressButton,
	renderPreview,
	waitUntilClosed,
} from '@/dev/testing/autofillSheet';
import { GROUP_PATH, buildGroup, buildMember, buildPosition } from '@/dev/testing/groups';
import { buildConflict } from '@/dev/testing/schedules';

const DEV = buildMember('Dev Mehta', { id: randomUUID() });
const ELENA = buildMember('Elena Petrov', { id: randomUUID() });
const POSITION = buildPosition('Primary', { id: randomUUID() });
const BLOCK_FIELDS = { blockStartDate: '2027-11-05' };
const BLOCK = { 5: BLOCK_FIELDS, 6: BLOCK_FIELDS, 7: BLOCK_FIELDS };

function buildMonth(month, fieldsByDay = {}) {
	const days = buildProposalDays({}, month).map((day, index) => ({
		...day,
		memberId: DEV.id,
		...fieldsByDay[index + 1],
	}));
	return buildMonthProposal({
		month,
		positions: [buildPositionProposal({ positionId: POSITION.id, days })],
	});
}

/** Dev has every day. Elena is the other candidate and has `conflicts`. */
async function renderMonths(months, conflicts = []) {
	const group = buildGroup({
		members: [buildMember('Amara Okafor'), DEV, ELENA],
		positions: [POSITION],
	});
	const counts = { callCount: 0, weekendCount: 0, monthCallCount: 0, holidays: [] };
	const candidates = [{ memberId: ELENA.id, conflicts, ...counts }];
	const api = await renderPreview({ months }, group);
	return api
		.setResponse('GET', SECOND_RUN_PATH, buildProposedRun({ id: 'run-2', months }))
		.setResponse('GET', `${GROUP_PATH}/candidates`, {
			blockDates: [],
			latestChange: null,
			candidates,
		})
		.setResponse('GET', `${GROUP_PATH}/commitments`, []);
}

async function openNovemberFifth(fieldsByDay, conflicts) {
	const api = await renderMonths([buildMonth('2027-11', fieldsByDay)], conflicts);
	pressButton(/November 5,/);
	return api;
}

const selectElena = async () => fireEvent.press(await screen.findByText('Elena Petrov'));

const buildPin = (date, memberId) => ({ positionId: POSITION.id, date, memberId });

const getPins = async (api) => (await getSecondRunOptions(api)).pins;

it('names the member of a day and the one whom they replace', async () => {
	await openNovemberFifth({ 5: { previousMemberId: 'amara' } });

	await screen.findByText('Change to');
	expect(screen.getByText('Dev Mehta')).toBeOnTheScreen();
	expect(screen.getByText('Chosen by auto-fill · Replaces Amara Okafor')).toBeOnTheScreen();
});

it('pins the proposed member', async () => {
	const api = await openNovemberFifth();

	pressButton('Pin');

	expect(await getPins(api)).toEqual([buildPin('2027-11-05', DEV.id)]);
});

it('pins a day as open', async () => {
	const api = await openNovemberFifth();

	fireEvent.press(await screen.findByText('Leave open'));

	expect(await getPins(api)).toEqual([buildPin('2027-11-05', null)]);
});

it('changes a whole block', async () => {
	const api = await openNovemberFifth(BLOCK);

	await selectElena();

	expect(await getPins(api)).toEqual(
		['2027-11-05', '2027-11-06', '2027-11-07'].map((date) => buildPin(date, ELENA.id)),
	);
});

it('keeps the rest of a block with its member when one day is changed', async () => {
	const api = await openNovemberFifth(BLOCK);
	fireEvent(screen.getByLabelText('All 3 days together'), 'valueChange', false);

	await selectElena();

	expect(await getPins(api)).toEqual([
		buildPin('2027-11-05', ELENA.id),
		buildPin('2027-11-06', DEV.id),
		buildPin('2027-11-07', DEV.id),
	]);
});

it('shows the time off of a candidate, but no conflict with saved calls', async () => {
	const timeOff = { timeOffType: 'vacation', startDate: '2027-11-05', endDate: '2027-11-08' };

	await openNovemberFifth({}, [buildConflict('time_off', timeOff), buildConflict('split_block')]);

	expect(await screen.findByText('On vacation Nov 5 – 8')).toBeOnTheScreen();
	expect(screen.queryByText('Splits the block')).toBeNull();
});

it('offers no change for a shift that has begun', async () => {
	await openNovemberFifth({ 5: { origin: 'kept', isPinnable: false } });

	expect(screen.getByText(/This shift has begun/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Pin' })).toBeNull();
});

describe('after a pin', () => {
	async function pinNovemberFifth() {
		const api = await openNovemberFifth();
		const months = [buildMonth('2027-11', { 5: { origin: 'pinned' } })];
		api.setResponse('GET', SECOND_RUN_PATH, buildProposedRun({ id: 'run-2', months }));
		await selectElena();
		await getSecondRunOptions(api);
		return api;
	}

	const waitForRunWithoutPins = (api) =>
		waitFor(() => expect(api.listRequests('POST', RUNS_PATH)[2].body.pins).toEqual([]));

	it('unpins the day', async () => {
		const api = await pinNovemberFifth();
		pressButton(/November 5, Pinned/);

		pressButton('Unpin');

		await waitForRunWithoutPins(api);
	});

	it('unpins all days', async () => {
		const api = await pinNovemberFifth();

		pressButton('Unpin all');

		await waitForRunWithoutPins(api);
	});

	it('asks before it discards the preview', async () => {
		await pinNovemberFifth();

		pressButton('Close');

		await screen.findByText('Discard changes?');
		fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
		await waitUntilClosed();
	});
});

it('stays on the displayed month after a pin', async () => {
	const api = await renderMonths([buildMonth('2027-10'), buildMonth('2027-11')]);
	pressButton('Next month');
	pressButton(/November 5,/);

	await selectElena();

	await getSecondRunOptions(api);
	expect(screen.getByLabelText(/November 5,/)).toBeOnTheScreen();
});
