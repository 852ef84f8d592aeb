import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
	GROUP_PATH,
	buildGroup,
	buildLimit,
	buildMember,
	buildPosition,
} from '@/dev/testing/groups';
import { renderScreen } from '@/dev/testing/rendering';
import {
	ASSIGNMENTS_PATH,
	buildAssignment,
	buildConflict,
	createCalendarApi,
} from '@/dev/testing/schedules';

import DaySheet from '../DaySheet';

const DATE = '2027-11-27';
const BEN = buildMember('Ben Lindqvist', { id: randomUUID() });
const PRIMARY = buildPosition('Primary', { id: randomUUID() });
const BACKUP = buildPosition('Backup', { id: randomUUID() });

async function renderDaySheet({
	positions = [PRIMARY],
	blockDates = [DATE],
	members = [BEN],
	candidate,
	days,
	commitments = [],
	limits = [],
	now,
} = {}) {
	const tallies = { callCount: 55, weekendCount: 16, monthCallCount: 4 };
	const candidates = members.map(({ id }) => ({
		memberId: id,
		holidays: [],
		conflicts: [],
		...tallies,
		...candidate,
	}));
	const api = createCalendarApi({ days, positionIds: positions.map(({ id }) => id) })
		.setResponse('GET', `${GROUP_PATH}/candidates`, { blockDates, latestChange: null, candidates })
		.setResponse('GET', `${GROUP_PATH}/commitments`, commitments)
		.setResponse('PATCH', ASSIGNMENTS_PATH, null);
	const group = buildGroup({
		members: [buildMember('Amara Okafor'), ...members],
		positions,
		limits,
	});
	const onClose = jest.fn();
	await renderScreen(<DaySheet date={DATE} onClose={onClose} />, { api, group, now });
	return { api, onClose };
}

const pressText = async (text) => fireEvent.press(await screen.findByText(text));

async function saveAndListInputs({ api, onClose }) {
	fireEvent.press(screen.getByLabelText('Save'));
	await waitFor(() => expect(onClose).toHaveBeenCalled());
	const [request, ...otherRequests] = api.listRequests('PATCH', ASSIGNMENTS_PATH);
	expect(otherRequests).toEqual([]);
	return request.body.assignments;
}

it('shows a candidate’s tallies and holiday history', async () => {
	await renderDaySheet({ candidate: { holidays: [{ label: 'Thanksgiving', lastYear: null }] } });

	expect(await screen.findByText('55 calls · 16 weekend days · 4 in Nov')).toBeOnTheScreen();
	expect(screen.getByText('Never had Thanksgiving')).toBeOnTheScreen();
});

it('rounds the tally of a candidate who has covered part of a call', async () => {
	await renderDaySheet({ candidate: { callCount: 16 / 3 } });

	expect(await screen.findByText(/^5\.33 calls/)).toBeOnTheScreen();
});

it('describes the limit that a candidate would exceed', async () => {
	const limit = buildLimit({ maxCount: 3, unit: 'calls', period: 'month' });
	const conflicts = [buildConflict('limit_exceeded', { limitId: limit.id, amount: 4 })];

	await renderDaySheet({ candidate: { conflicts }, limits: [limit] });

	const expected = 'Would go over a limit: at most 3 calls a month';
	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('saves a candidate who has a conflict', async () => {
	const timeOff = { timeOffType: 'vacation', startDate: '2027-11-24', endDate: '2027-11-28' };
	const conflicts = [buildConflict('time_off', timeOff)];
	const sheet = await renderDaySheet({ candidate: { conflicts } });

	await pressText('On vacation Nov 24 – 28');

	expect(await saveAndListInputs(sheet)).toMatchObject([{ date: DATE, memberId: BEN.id }]);
});

it('saves the choice of each position in one request', async () => {
	const sheet = await renderDaySheet({ positions: [PRIMARY, BACKUP] });

	await pressText('Leave this day open');
	await pressText('Backup');
	await pressText('Ben Lindqvist');

	expect(await saveAndListInputs(sheet)).toMatchObject([
		{ positionId: PRIMARY.id, memberId: null },
		{ positionId: BACKUP.id, memberId: BEN.id },
	]);
});

it('starts with the first open position', async () => {
	const assignments = [
		buildAssignment(BEN.id, { positionId: PRIMARY.id }),
		buildAssignment(null, { positionId: BACKUP.id }),
	];

	await renderDaySheet({ positions: [PRIMARY, BACKUP], days: { [DATE]: { assignments } } });

	expect(await screen.findByRole('radio', { name: 'Backup' })).toBeChecked();
});

it('filters a long list of candidates by the search text', async () => {
	const residents = Array.from({ length: 20 }, (_, index) => buildMember(`Resident${index}`));
	await renderDaySheet({ members: [...residents, BEN] });

	fireEvent.changeText(await screen.findByLabelText('Search'), 'lind');

	expect(screen.getByRole('radio')).toHaveTextContent(/Ben Lindqvist/);
});

it.each([true, false])('saves the block switch as %s', async (includesBlock) => {
	const sheet = await renderDaySheet({ blockDates: [DATE, '2027-11-28'] });
	await pressText('Ben Lindqvist');

	fireEvent(screen.getByLabelText('Both days together'), 'valueChange', includesBlock);

	expect(await saveAndListInputs(sheet)).toMatchObject([{ includesBlock }]);
});

it('keeps the choice and shows the error when the save fails', async () => {
	const { api } = await renderDaySheet();
	api.setError('PATCH', ASSIGNMENTS_PATH, 403, 'month_locked');
	await pressText('Ben Lindqvist');

	fireEvent.press(screen.getByLabelText('Save'));

	expect(await screen.findByText('Month is locked')).toBeOnTheScreen();
	expect(screen.getByRole('radio', { name: /Ben Lindqvist/ })).toBeChecked();
});

it('does not refetch the candidates after a successful save', async () => {
	const sheet = await renderDaySheet();
	await pressText('Ben Lindqvist');

	await saveAndListInputs(sheet);

	expect(sheet.api.listRequests('GET', `${GROUP_PATH}/candidates`)).toHaveLength(1);
});

it('refetches the candidates after a failed save', async () => {
	const { api } = await renderDaySheet();
	api.setError('PATCH', ASSIGNMENTS_PATH, 403, 'month_locked');
	await pressText('Ben Lindqvist');

	fireEvent.press(screen.getByLabelText('Save'));

	await waitFor(() => expect(api.listRequests('GET', `${GROUP_PATH}/candidates`)).toHaveLength(2));
});

it('closes with the overwrite toast when a later save replaced the day', async () => {
	const sheet = await renderDaySheet();
	const laterChange = { date: DATE, positionId: PRIMARY.id };
	sheet.api.setError('PATCH', ASSIGNMENTS_PATH, 409, 'later_save_won', laterChange);
	await pressText('Ben Lindqvist');

	await saveAndListInputs(sheet);

	expect(screen.getByText(/left Sat, Nov 27 open after your save/)).toBeOnTheScreen();
});

describe('when Ben’s call is left open', () => {
	const days = { [DATE]: { assignments: [buildAssignment(BEN.id, { positionId: PRIMARY.id })] } };
	const buildCommitment = (fields) => ({
		positionId: PRIMARY.id,
		date: DATE,
		memberId: BEN.id,
		swapMemberIds: [],
		coverMemberIds: [],
		...fields,
	});

	it.each([
		[{ swapMemberIds: ['amara', BEN.id] }, /cancels the swap that Amara Okafor and Ben Lindqvist/],
		[{ coverMemberIds: ['amara'] }, /cover by Amara Okafor on Nov 27 stays/],
	])('warns of the commitment %# only after the choice', async (fields, expected) => {
		await renderDaySheet({ days, commitments: [buildCommitment(fields)] });
		await pressText('Ben Lindqvist');
		expect(screen.queryByText(expected)).toBeNull();

		await pressText('Leave this day open');

		expect(await screen.findByText(expected)).toBeOnTheScreen();
	});

	it('warns that a running call changes for the hours already worked', async () => {
		await renderDaySheet({ days, now: `${DATE}T14:00:00-06:00` });

		await pressText('Leave this day open');

		expect(await screen.findByText(/^This call has begun/)).toBeOnTheScreen();
	});
});
