import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import PreferencesScreen from '../PreferencesScreen';

const PATH = `${GROUP_PATH}/members/amara/preferences`;
const PREFERENCES = { weekdayRank: [1, 4, 2, 3, 6, 7, 5], canEditRank: true };

const SEEN = { weekdayRank: PREFERENCES.weekdayRank };

async function renderPreferences(element = <PreferencesScreen />) {
	const api = new InMemoryApi()
		.setResponse('GET', PATH, PREFERENCES)
		.setResponse('PATCH', PATH, PREFERENCES);
	await renderScreen(element, { api });
	await screen.findByText('Clear ranking');
	return api;
}

async function saveAndGetBody(api) {
	await pressButton('Save');
	await waitFor(() => expect(api.listRequests('PATCH', PATH)).toHaveLength(1));
	return api.listRequests('PATCH', PATH)[0].body;
}

it('reorders a weekday through its menu, without dragging', async () => {
	const api = await renderPreferences();

	await pressButton('Thursday, choice 3 of 7');
	await pressButton('Make first choice');

	expect(await saveAndGetBody(api)).toEqual({ weekdayRank: [2, 4, 3, 1, 6, 7, 5], seen: SEEN });
});

it('sends a null rank after Clear ranking', async () => {
	const api = await renderPreferences();

	await pressButton('Clear ranking');

	expect(await saveAndGetBody(api)).toEqual({ weekdayRank: null, seen: SEEN });
});

it('disables Save after a change is reverted', async () => {
	await renderPreferences();

	await pressButton('Wednesday, choice 2 of 7');
	await pressButton('Make first choice');
	await pressButton('Monday, choice 2 of 7');
	await pressButton('Make first choice');

	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the changes after a failed save', async () => {
	const api = await renderPreferences();
	api.setError('PATCH', PATH, 503, 'service_unavailable');
	await pressButton('Clear ranking');

	await pressButton('Save');

	await screen.findByText(/Evencall is unavailable/);
	expect(screen.getByText(/No ranking/)).toBeOnTheScreen();
});

it('asks before switching to another member with unsaved changes', async () => {
	await renderPreferences();
	await pressButton('Clear ranking');

	fireEvent.press(screen.getByText('Amara Okafor'));
	fireEvent.press(screen.getByText('Carmen Ruiz'));

	expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('shows a ranking that changed meanwhile, and overwrites it on the next save', async () => {
	const api = await renderPreferences();
	api.setStaleForm('PATCH', PATH, { weekdayRank: [7, 6, 5, 4, 3, 2, 1] }, PREFERENCES);
	await pressButton('Clear ranking');
	await pressButton('Save');
	await screen.findByText(/Saved ranking: Sunday, Saturday/);

	await pressButton('Save');

	expect(await screen.findByText('Preferences saved')).toBeOnTheScreen();
});

it('keeps unsaved changes when a group switch remounts the screen', async () => {
	const key$ = observable(0);
	const KeyedScreen = () => <PreferencesScreen key={useSelector(key$)} />;
	const api = await renderPreferences(<KeyedScreen />);
	await pressButton('Clear ranking');

	act(() => key$.set(1));

	expect(await saveAndGetBody(api)).toEqual({ weekdayRank: null, seen: SEEN });
});
