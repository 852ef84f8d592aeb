import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakePushService } from '@/dev/FakePushService';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';
import { choices$ } from '@/state/choices';
import { session$ } from '@/state/session';

import AccountSettingsScreen from '../AccountSettingsScreen';

const PATH = '/me/notice-settings';

let api;
let pushService;

beforeEach(() => {
	pushService = new FakePushService();
	api = new InMemoryApi().setResponse('GET', PATH, {
		disabledSwitches: ['swaps'],
		emailAddress: 'amara.okafor@riverside.example',
	});
});

async function renderSettings() {
	await renderScreen(<AccountSettingsScreen />, { api, services: { pushService } });
	await screen.findByText('Notifications');
}

async function renderNoticeKinds() {
	await renderSettings();
	fireEvent.press(screen.getByText('Notify me about'));
}

// The native switch takes `value` on iOS and `on` on Android.
function isSwitchOn(label) {
	const { value, on } = screen.getByLabelText(label).props;
	return value ?? on;
}

it('counts the enabled kinds of notice', async () => {
	await renderSettings();

	expect(screen.getByText('7 of 8 kinds')).toBeOnTheScreen();
});

it('saves a changed switch', async () => {
	api.setResponse('PUT', `${PATH}/swaps`, null);
	await renderNoticeKinds();

	fireEvent(screen.getByLabelText('Swaps'), 'valueChange', true);

	await waitFor(() => expect(isSwitchOn('Swaps')).toBe(true));
	expect(api.listRequests('PUT', `${PATH}/swaps`)[0].body).toEqual({ isEnabled: true });
});

it('restores a switch whose save fails', async () => {
	api.setError('PUT', `${PATH}/swaps`, 503, 'service_unavailable');
	await renderNoticeKinds();

	fireEvent(screen.getByLabelText('Swaps'), 'valueChange', true);

	await screen.findByText(/unavailable right now/);
	await waitFor(() => expect(isSwitchOn('Swaps')).toBe(false));
});

it('disables the switches while offline', async () => {
	await renderNoticeKinds();

	setIsOnline(false);

	expect(screen.getByLabelText('Swaps')).toBeDisabled();
});

it('has no e-mail switch for an account without a verified address', async () => {
	api.setResponse('GET', PATH, { disabledSwitches: [], emailAddress: null });

	await renderSettings();

	expect(screen.queryByLabelText('Also by e-mail')).not.toBeOnTheScreen();
});

it('opens the system settings when the permission cannot be requested again', async () => {
	pushService.permission = { granted: false, canAskAgain: false };
	await renderSettings();

	fireEvent.press(await screen.findByText('Turn on notifications'));

	await waitFor(() => expect(pushService.hasOpenedSystemSettings).toBe(true));
});

it('stores the chosen appearance', async () => {
	await renderSettings();

	fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

	expect(choices$.appearance.get()).toBe('dark');
});

it('signs out when the server is unreachable', async () => {
	await renderSettings();
	api.isReachable = false;

	fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
	fireEvent.press(screen.getByLabelText('Sign out'));

	await waitFor(() => expect(session$.userId.get()).toBeNull());
});

async function signOutOnAllPhones() {
	await renderSettings();
	fireEvent.press(screen.getByRole('button', { name: 'Sign out on all phones' }));
	fireEvent.press(screen.getByLabelText('Sign out all'));
}

it('ends the session after signing out on all phones', async () => {
	api.setResponse('DELETE', '/auth/sessions', null);

	await signOutOnAllPhones();

	await waitFor(() => expect(session$.userId.get()).toBeNull());
});

it('keeps the session and shows the error when signing out on all phones fails', async () => {
	api.setError('DELETE', '/auth/sessions', 503, 'service_unavailable');

	await signOutOnAllPhones();

	await screen.findByText(/unavailable right now/);
	expect(session$.userId.get()).not.toBeNull();
});
