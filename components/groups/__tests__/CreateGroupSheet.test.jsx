import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressByRole } from '@/dev/testing/controls';
import { buildGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import CreateGroupSheet from '../CreateGroupSheet';

const CHRISTMAS = { key: 'christmas', label: 'Christmas', rule: '12-25' };
const JUNETEENTH = { key: 'juneteenth', label: 'Juneteenth', rule: '06-19' };

const buildApi = () =>
	new InMemoryApi()
		.setResponse('POST', '/groups', buildGroup())
		.setResponse('GET', '/group-options', {
			timeZones: [
				{ name: 'America/Chicago', label: 'Central Time (Chicago)', country: 'United States' },
				{ name: 'Europe/London', label: 'London', country: 'Britain (UK)' },
			],
			defaultHolidays: [CHRISTMAS],
			optionalHolidays: [JUNETEENTH],
		});

async function renderSheet(api = buildApi()) {
	await renderScreen(<CreateGroupSheet onCreated={jest.fn()} onClose={jest.fn()} />, { api });
	fireEvent.changeText(screen.getByLabelText('Group name'), 'Cardiology');
	return api;
}

async function submitForm(api) {
	await pressByRole('button', 'Save');
	await waitFor(() => expect(api.listRequests('POST', '/groups')).toHaveLength(1));
	return api.listRequests('POST', '/groups')[0].body;
}

it('sends the defaults and the phone’s time zone when only a name is entered', async () => {
	expect(await submitForm(await renderSheet())).toEqual({
		name: 'Cardiology',
		site: '',
		timeZone: 'America/Chicago',
		shiftStart: '07:00',
		maxConsecutive: 2,
		callSharePercent: 100,
		positions: [{ name: 'Primary', shifts: [], skipsHolidays: false, blocks: [] }],
	});
});

it('creates a group when the options fail to load', async () => {
	const api = await renderSheet(buildApi().setError('GET', '/group-options', 500, 'http_500'));
	await screen.findAllByText(/didn’t load/);

	expect(await submitForm(api)).toMatchObject({ timeZone: 'America/Chicago' });
});

it('sends nothing when the name is shorter than 2 characters', async () => {
	const api = await renderSheet();

	fireEvent.changeText(screen.getByLabelText('Group name'), ' C ');
	await pressByRole('button', 'Save');

	expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
	expect(api.listRequests('POST', '/groups')).toEqual([]);
});

it('shows a rejected time zone at its field', async () => {
	await renderSheet(
		buildApi().setError('POST', '/groups', 422, 'invalid_input', { field: 'timeZone' }),
	);

	await pressByRole('button', 'Save');

	expect(await screen.findByText('Choose a time zone from the list.')).toBeOnTheScreen();
});

it('sends a call share of 0 when "Takes call?" is off', async () => {
	const api = await renderSheet();

	fireEvent(screen.getByLabelText('Takes call?'), 'valueChange', false);

	expect(await submitForm(api)).toMatchObject({ callSharePercent: 0 });
});

it('sends the picked shift start as 24-hour time', async () => {
	const api = await renderSheet();

	await pressByRole('button', /Shift start/);
	await pressByRole('radio', '5 PM');
	await pressByRole('radio', ':30');
	await pressByRole('button', 'Done');

	expect(await submitForm(api)).toMatchObject({ shiftStart: '17:30' });
});

it('sends the checked holidays', async () => {
	const api = await renderSheet();

	await pressByRole('button', /Holidays/);
	await pressByRole('checkbox', /Juneteenth/);
	await pressByRole('checkbox', /Christmas/);
	await pressByRole('button', 'Done');

	expect((await submitForm(api)).holidays).toEqual([JUNETEENTH]);
});

async function selectCallKind(name) {
	await pressByRole('button', /How do you take call/);
	await pressByRole('radio', name);
}

it('shows a daily group nothing about positions, hours or blocks', async () => {
	await renderSheet();

	expect(screen.queryByText(/position|hours|block/i)).toBeNull();
});

it('sends two positions for day and night', async () => {
	const api = await renderSheet();

	await selectCallKind(/Day and night/);

	expect((await submitForm(api)).positions).toMatchObject([
		{ name: 'Day', shifts: [{ startTime: '07:00', endTime: '19:00' }] },
		{ name: 'Night', shifts: [{ startTime: '19:00', endTime: '07:00' }] },
	]);
});

it('sends a week that starts on the picked day', async () => {
	const api = await renderSheet();

	await selectCallKind(/By the week/);
	await pressByRole('button', /Mon to Sun together/);
	await pressByRole('button', /The week starts on/);
	await pressByRole('radio', 'Friday');
	await pressByRole('button', 'Done');

	expect((await submitForm(api)).positions).toMatchObject([
		{ blocks: [{ days: ['fri', 'sat', 'sun', 'mon', 'tue', 'wed', 'thu'] }] },
	]);
});

it('names the hours that nobody covers', async () => {
	await renderSheet();

	await selectCallKind(/Nights and weekends/);

	expect(screen.getByText('Nobody on call: Mon to Fri, 7:00 AM to 5:00 PM')).toBeOnTheScreen();
});
