import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { GROUP_PATH, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import TimeOffScreen from '../TimeOffScreen';

const LIST_PATH = `${GROUP_PATH}/time-off`;
const DECISION_PATH = `${LIST_PATH}/wedding/decision`;

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function renderTimeOff(entryFields, group) {
	const entry = {
		id: 'wedding',
		memberId: 'ben',
		status: 'pending',
		startDate: '2027-12-10',
		endDate: '2027-12-20',
		type: 'vacation',
		note: '',
		assignedDates: [],
		canEdit: true,
		canDecide: true,
		...entryFields,
	};
	const api = new InMemoryApi().setResponse('GET', LIST_PATH, {
		entries: [entry],
		weekdayExclusions: [],
	});
	await renderScreen(<TimeOffScreen />, { api, group });
	await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
	return api;
}

it('names the calls that an entry covers', async () => {
	await renderTimeOff({ assignedDates: ['2027-12-10', '2027-12-13', '2027-12-16', '2027-12-19'] });

	expect(screen.getByText('Still on call Dec 10, Dec 13, Dec 16 and 1 more day')).toBeOnTheScreen();
});

it('sends the displayed dates with a decision', async () => {
	const api = await renderTimeOff();
	api.setResponse('POST', DECISION_PATH, null);

	pressButton(/^Decline Ben/);

	await screen.findByText('Request declined');
	expect(api.listRequests('POST', DECISION_PATH)[0].body).toEqual({
		status: 'declined',
		startDate: '2027-12-10',
		endDate: '2027-12-20',
	});
});

it('explains a decision that is refused because the dates changed', async () => {
	const api = await renderTimeOff();
	api.setError('POST', DECISION_PATH, 409, 'time_off_changed');

	pressButton(/^Approve Ben/);

	expect(await screen.findByText(/dates of this request have changed/)).toBeOnTheScreen();
});

it('has no decision buttons if canDecide is false', async () => {
	await renderTimeOff({ canDecide: false }, buildViewOnlyGroup());

	expect(screen.getByText('Dec 10 – 20')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /^Approve/ })).not.toBeOnTheScreen();
});

it('lists the entries of colleagues only under Everyone', async () => {
	await renderTimeOff({ memberId: 'carmen' }, buildViewOnlyGroup());
	expect(screen.getByText('No time out coming up')).toBeOnTheScreen();

	fireEvent.press(screen.getByRole('radio', { name: 'Everyone' }));

	expect(screen.getByText('Carmen Ruiz')).toBeOnTheScreen();
});

it('deletes an entry only after confirmation', async () => {
	const api = await renderTimeOff();
	const entryPath = `${LIST_PATH}/wedding`;
	api.setResponse('DELETE', entryPath, null);
	pressButton(/^Actions for Ben/);
	pressButton('Delete');
	await screen.findByText('Delete this time out?');
	expect(api.listRequests('DELETE', entryPath)).toHaveLength(0);

	pressButton('Delete');

	await waitFor(() => expect(api.listRequests('DELETE', entryPath)).toHaveLength(1));
});

it('shows a field error for a note of 201 characters', async () => {
	await renderTimeOff();
	pressButton('Add time out');

	fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'n'.repeat(201));
	pressButton('Save');

	expect(await screen.findByText('Use at most 200 characters.')).toBeOnTheScreen();
});

it('disables decisions while offline', async () => {
	await renderTimeOff();

	setIsOnline(false);

	expect(screen.getByRole('button', { name: /^Approve Ben/ })).toBeDisabled();
});

it('approves a weekday exclusion', async () => {
	const exclusion = {
		id: 'tuesday',
		memberId: 'ben',
		status: 'pending',
		weekday: 1,
		assignedDates: [],
		canDecide: true,
	};
	const decisionPath = `${GROUP_PATH}/weekday-exclusions/tuesday/decision`;
	const api = new InMemoryApi()
		.setResponse('GET', LIST_PATH, { entries: [], weekdayExclusions: [exclusion] })
		.setResponse('POST', decisionPath, null);
	await renderScreen(<TimeOffScreen />, { api });

	fireEvent.press(await screen.findByLabelText('Approve Ben Lindqvist, Every Tuesday'));

	await screen.findByText('Request approved');
	expect(api.listRequests('POST', decisionPath)[0].body).toEqual({ status: 'approved' });
});
