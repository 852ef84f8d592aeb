import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { fetchAccount } from '@/api/resources/account';
import { GROUP_PATH, buildGroup } from '@/dev/testing/groups';
import { advanceTime, renderApp } from '@/dev/testing/rendering';
import { createCalendarApi } from '@/dev/testing/schedules';
import { openGroup } from '@/hooks/groups';
import { addUnsentMessage, drafts$ } from '@/state/messages';
import { endSession, startSession } from '@/state/session';

const WRITE_DELAY_MS = 3000;

let api;
let fileService;

beforeEach(async () => {
	api = createCalendarApi().setResponse('GET', GROUP_PATH, buildGroup());
	fileService = { eraseFiles: jest.fn() };
	await renderApp({ api, services: { fileService }, url: '/more' });
	await screen.findByText('Cardiology');
	await advanceTime(WRITE_DELAY_MS);
});

const readStorage = async () =>
	String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const signOut = () => act(() => endSession(AsyncStorage));

it('opens Sign-in when the server rejects the token', async () => {
	api.setError('GET', '/me', 401, 'unauthenticated');

	await act(() => fetchAccount().catch(() => {}));

	expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

it('leaves no token or group data in storage after sign-out', async () => {
	expect(await readStorage()).toContain('Amara');

	await signOut();
	await advanceTime(WRITE_DELAY_MS);

	expect(await readStorage()).not.toMatch(/test-token|cardiology|amara/i);
});

it('erases the shared files at sign-out', async () => {
	await signOut();
	await advanceTime(0);

	expect(fileService.eraseFiles).toHaveBeenCalledTimes(1);
});

it('discards message drafts at sign-out', async () => {
	drafts$.cardiology.set('Can you cover?');

	await signOut();

	expect(drafts$.get()).toEqual({});
});

it('erases stored unsent messages at sign-out', async () => {
	act(() => addUnsentMessage({ idempotencyKey: 'key', body: 'On my way' }));
	expect(await readStorage()).toContain('On my way');

	await signOut();
	await advanceTime(0);

	expect(await readStorage()).not.toContain('On my way');
});

it('shows none of the cached data to the next account', async () => {
	await signOut();
	api.isReachable = false;
	await act(() => startSession(AsyncStorage, { bearerToken: 'token', userId: 'other-user' }));

	await act(async () => openGroup('cardiology'));

	expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
	expect(screen.queryByText('Cardiology')).toBeNull();
});
