import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import PreferencesScreen from '../PreferencesScreen';

const PATH = `${GROUP_PATH}/members/amara/preferences`;
const PREFERENCES = { weekdayRank: [1, 4, 2, 3, 6, 7, 5], canEditRank: true, exclusions: [] };

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getFridayToggle = () => screen.getByRole('checkbox', { name: 'Never on Friday' });

async function renderPreferences() {
	const api = new InMemoryApi()
		.setResponse('GET', PATH, PREFERENCES)
		.setResponse('PATCH', PATH, PREFERENCES);
	await renderScreen(<PreferencesScreen />, { api });
	await screen.findByText('Never on call');
	return api;
}

async function saveAndGetBody(api) {
	pressButton('Save');
	await waitFor(() => expect(api.listRequests('PATCH', PATH)).toHaveLength(1));
	return api.listRequests('PATCH', PATH)[0].body;
}

it('reorders a weekday through its menu, without dragging', async () => {
	const api = await renderPreferences();

	pressButton('Thursday, choice 3 of 7');
	pressButton('Make first choice');

	expect(await saveAndGetBody(api)).toEqual({ weekdayRank: [2, 4, 3, 1, 6, 7, 5] });
});

it('sends a null rank after Clear ranking', async () => {
	const api = await renderPreferences();

	pressButton('Clear ranking');

	expect(await saveAndGetBody(api)).toEqual({ weekdayRank: null });
});

it('sends only the excluded weekdays if the rank is unchanged', async () => {
	const api = await renderPreferences();

	fireEvent.press(getFridayToggle());

	expect(await saveAndGetBody(api)).toEqual({ excludedWeekdays: [4] });
});

it('disables Save after a change is reverted', async () => {
	await renderPreferences();

	fireEvent.press(getFridayToggle());
	fireEvent.press(getFridayToggle());

	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the changes after a failed save', async () => {
	const api = await renderPreferences();
	api.setError('PATCH', PATH, 503, 'service_unavailable');
	fireEvent.press(getFridayToggle());

	pressButton('Save');

	await screen.findByText(/Evencall is unavailable/);
	expect(getFridayToggle()).toBeChecked();
});

it('asks before switching to another member with unsaved changes', async () => {
	await renderPreferences();
	fireEvent.press(getFridayToggle());

	fireEvent.press(screen.getByText('Amara Okafor'));
	fireEvent.press(screen.getByText('Carmen Ruiz'));

	expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
