import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';
import { COURSE_ID, WEDDING_ID, buildTimeOffEntry } from '@/dev/testing/timeOff';

import TimeOffScreen from '../TimeOffScreen';

const LIST_PATH = `${GROUP_PATH}/time-off`;
const DECISIONS_PATH = `${LIST_PATH}/decisions`;
const SHORTAGE_PATH = `${LIST_PATH}/shortage`;

function buildApi(...entryFields) {
	return new InMemoryApi()
		.setResponse('GET', LIST_PATH, {
			entries: entryFields.map(buildTimeOffEntry),
			nextOffset: null,
		})
		.setResponse('GET', `${LIST_PATH}/pending-count`, { requestCount: entryFields.length })
		.setResponse('GET', SHORTAGE_PATH, { dates: [] })
		.setResponse('POST', DECISIONS_PATH, null);
}

async function renderTimeOff(api = buildApi({}), group = undefined) {
	await renderScreen(<TimeOffScreen />, { api, group });
	await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
	return api;
}

it('names the calls that an entry covers', async () => {
	const assignedDates = ['2027-12-10', '2027-12-13', '2027-12-16', '2027-12-19'];

	await renderTimeOff(buildApi({ assignedDates }));

	expect(screen.getByText('Still on call Dec 10, Dec 13, Dec 16 and 1 more day')).toBeOnTheScreen();
});

it.each([
	[{ status: 'approved' }, 'Approved'],
	[{ isLate: true }, 'Late'],
	[
		{ type: 'no_call', days: ['wed'], weeksOfMonth: [2, 4], endDate: null },
		'2nd and 4th Wed · No call · From Dec 10, 2027',
	],
])('describes an entry with %j', async (fields, expected) => {
	await renderTimeOff(buildApi(fields));

	expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('sends the displayed dates with a decision', async () => {
	const api = await renderTimeOff();

	await pressButton(/^Decline Ben/);

	await screen.findByText('Request declined');
	expect(api.listRequests('POST', DECISIONS_PATH)[0].body).toMatchObject({
		status: 'declined',
		entries: [{ id: WEDDING_ID, startDate: '2027-12-10', endDate: '2027-12-20' }],
	});
});

it('explains a decision that is refused because the request changed', async () => {
	await renderTimeOff(buildApi({}).setError('POST', DECISIONS_PATH, 409, 'time_off_changed'));

	await pressButton(/^Approve Ben/);

	expect(await screen.findByText(/A request has changed/)).toBeOnTheScreen();
});

it('approves despite a shortage only after confirmation', async () => {
	const api = buildApi({}).setResponse('GET', SHORTAGE_PATH, { dates: ['2027-12-11'] });
	await renderTimeOff(api);
	await pressButton(/^Approve Ben/);
	await screen.findByText(/too few people are left to take call on Dec 11/);
	expect(api.listRequests('POST', DECISIONS_PATH)).toHaveLength(0);

	await pressButton('Approve anyway');

	expect(await screen.findByText('Request approved')).toBeOnTheScreen();
});

it('decides the selected requests in one request', async () => {
	const api = await renderTimeOff(
		buildApi({}, { id: COURSE_ID }, { id: 'cme', memberId: 'carmen' }),
	);
	fireEvent.press(await screen.findByRole('button', { name: 'Actions for Time Out' }));
	fireEvent.press(await screen.findByText('Decide several at once'));
	fireEvent.press(await screen.findByRole('checkbox', { name: 'Select all' }));
	fireEvent.press(screen.getByRole('checkbox', { name: /Carmen/ }));

	await pressButton('Approve 2 requests');

	await screen.findByText('2 requests approved');
	expect(api.listRequests('POST', DECISIONS_PATH)).toMatchObject([
		{ body: { entries: [{ id: WEDDING_ID }, { id: COURSE_ID }] } },
	]);
});

it('has no decision buttons if canDecide is false', async () => {
	await renderTimeOff(buildApi({ canDecide: false }), buildViewOnlyGroup());

	expect(screen.getByText('Dec 10 – 20')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /^Approve/ })).not.toBeOnTheScreen();
});

it('requests the entries of colleagues only under Everyone', async () => {
	const api = await renderTimeOff(buildApi({ memberId: 'carmen' }), buildViewOnlyGroup());

	fireEvent.press(screen.getByRole('radio', { name: 'Everyone' }));

	await screen.findByText('Carmen Ruiz');
	const memberIds = api.listRequests('GET', LIST_PATH).map(({ params }) => params.memberId);
	expect([memberIds[0], memberIds.at(-1)]).toEqual(['ben', undefined]);
});

it('appends the next page', async () => {
	const api = buildApi().setResponse('GET', LIST_PATH, ({ params: { offset } }) => ({
		entries: [buildTimeOffEntry(offset ? { id: COURSE_ID, memberId: 'carmen' } : {})],
		nextOffset: offset ? null : 100,
	}));
	await renderTimeOff(api);

	await pressButton('Show more');

	expect(await screen.findByText('Carmen Ruiz')).toBeOnTheScreen();
	expect(screen.getByText('Ben Lindqvist')).toBeOnTheScreen();
});

it('shows why a wish was not granted', async () => {
	const wish = { type: 'prefer_off', startDate: '2027-12-10', endDate: '2027-12-10' };
	const outcome = { timeOffId: WEDDING_ID, memberId: 'ben', unmetDates: ['2027-12-10'] };
	const api = buildApi({ ...wish, status: 'approved', canDecide: false }).setResponse(
		'GET',
		`${GROUP_PATH}/members/ben/wishes`,
		{ wishes: [{ ...wish, ...outcome, reason: 'nobody_else' }] },
	);
	await renderTimeOff(api, buildViewOnlyGroup());

	fireEvent.press(await screen.findByText('Not granted'));

	expect(screen.getByText('On call Dec 10. Nobody else could take the call.')).toBeOnTheScreen();
});

it('deletes an entry only after confirmation', async () => {
	const entryPath = `${LIST_PATH}/${WEDDING_ID}`;
	const api = await renderTimeOff(buildApi({}).setResponse('DELETE', entryPath, null));
	await pressButton(/^Actions for Ben/);
	await pressButton('Delete');
	await screen.findByText('Delete this time out?');
	expect(api.listRequests('DELETE', entryPath)).toHaveLength(0);

	await pressButton('Delete');

	await waitFor(() => expect(api.listRequests('DELETE', entryPath)).toHaveLength(1));
});

it('disables decisions while offline', async () => {
	await renderTimeOff();

	setIsOnline(false);

	expect(screen.getByRole('button', { name: /^Approve Ben/ })).toBeDisabled();
});

it('requests the entries of the picked year', async () => {
	const api = await renderTimeOff();

	await pressButton('Period: Upcoming');
	fireEvent.press(screen.getByRole('radio', { name: '2026' }));

	await waitFor(() => expect(api.listRequests('GET', LIST_PATH).at(-1).params.year).toBe(2026));
});
