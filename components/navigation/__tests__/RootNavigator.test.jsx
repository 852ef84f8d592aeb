import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { GROUP_PATH, buildGroup } from '@/dev/testing/groups';
import { advanceTime, renderApp } from '@/dev/testing/rendering';
import { createCalendarApi } from '@/dev/testing/schedules';
import { openGroup } from '@/hooks/groups';

let api;

beforeEach(() => {
	api = createCalendarApi()
		.setResponse('GET', GROUP_PATH, buildGroup())
		.setResponse('GET', '/groups/neurology', buildGroup({ id: 'neurology', name: 'Neurology' }))
		.setResponse('POST', '/auth/microsoft', { authorizationUrl: 'https://provider.test' })
		.setResponse('POST', '/auth/session', { bearerToken: 'new-token', userId: 'new-user' });
});

const expectPathname = (pathname) => waitFor(() => expect(screen).toHavePathname(pathname));

async function runNavigation(navigate) {
	await act(async () => navigate());
	await advanceTime(100);
}

describe('openGroup', () => {
	it.each(['/', '/more/history', '/groups'])(
		'shows href in an uncached group from %s',
		async (url) => {
			await renderApp({ api, url });
			await advanceTime(100);

			await runNavigation(() => openGroup('neurology', '/more/swaps'));

			expect(await screen.findByRole('heading', { name: 'Swaps' })).toBeOnTheScreen();
		},
	);

	it('leaves only the Calendar in the stack after repeated visits to the picker', async () => {
		await renderApp({ api, selectedGroupId: null });
		await runNavigation(() => openGroup('cardiology'));
		await runNavigation(() => router.navigate('/more'));
		await runNavigation(() => router.push('/groups'));

		await runNavigation(() => openGroup('neurology'));

		await expectPathname('/');
		expect(router.canGoBack()).toBe(false);
	});

	it('leaves the picker again for a group that failed to load', async () => {
		api.setError('GET', GROUP_PATH, 429, 'rate_limited');
		await renderApp({ api, selectedGroupId: null });
		await runNavigation(() => openGroup('cardiology'));
		await runNavigation(() => router.dismissTo('/groups'));

		await runNavigation(() => openGroup('cardiology'));

		await expectPathname('/');
	});
});

describe('a cold start', () => {
	it('opens the picker if the user has lost access to the selected group', async () => {
		api.setError('GET', GROUP_PATH, 404, 'group_not_found');

		await renderApp({ api });

		await expectPathname('/groups');
	});

	it('opens a link into More above its menu', async () => {
		await renderApp({ api, url: '/more/swaps' });
		await screen.findByRole('heading', { name: 'Swaps' });

		await runNavigation(() => router.back());

		await expectPathname('/more');
	});

	it('returns to an invite link after sign-in', async () => {
		const signInBrowser = {
			getRedirectUri: () => 'evencall://sign-in',
			openSignInPage: async () => ({ code: 'one-time-code' }),
		};
		await renderApp({
			api,
			services: { signInBrowser },
			isSignedIn: false,
			url: '/invites/secret',
		});

		fireEvent.press(await screen.findByRole('button', { name: /Continue with Microsoft/ }));

		await expectPathname('/invites/secret');
	});

	it('completes a sign-in during which the system terminated the app', async () => {
		const secrets = { 'evencall.codeVerifier': 'v'.repeat(72) };
		const secretStore = { ...AsyncStorage, getItem: async (key) => secrets[key] ?? null };

		await renderApp({
			api,
			services: { secretStore },
			isSignedIn: false,
			url: '/sign-in?code=abc',
		});

		await expectPathname('/groups');
	});

	it.each(['public-link', 'tallies'])(
		'loads %s for offline use without a visit',
		async (resource) => {
			await renderApp({ api });

			await waitFor(() =>
				expect(api.listRequests('GET', `${GROUP_PATH}/${resource}`)).toHaveLength(1),
			);
		},
	);
});
