import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { OverlayRoot } from '@/components/ui/overlay-root';
import CurrentGroupProvider from '@/context/CurrentGroupProvider';
import { ServicesContext } from '@/context/ServicesContext';
import SessionProvider from '@/context/SessionProvider';
import { selectGroup } from '@/state/choices';
import { endSession, startSession } from '@/state/session';

import { FakePushService } from '../FakePushService';
import { FakeWebSocket } from './FakeWebSocket';
import { buildGroup } from './groups';
import { InMemoryApi } from './InMemoryApi';

export const setIsOnline = (isOnline) => act(() => onlineManager.setOnline(isOnline));

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders `routes` on a phone that has only `storedItems`, with fake timers starting at `now`. */
async function renderRoutes(
	routes,
	{
		api = new InMemoryApi(),
		selectedGroupId = 'cardiology',
		services,
		isSignedIn = true,
		userId = 'test-user',
		storedItems = {},
		url = '/',
		now = '2027-11-09T18:00:00Z',
	},
) {
	jest.useFakeTimers({ now: new Date(now) });
	await endSession(AsyncStorage);
	await AsyncStorage.clear();
	for (const [key, value] of Object.entries(storedItems)) {
		await AsyncStorage.setItem(key, JSON.stringify(value));
	}
	onlineManager.setOnline(true);
	if (isSignedIn) {
		await startSession(AsyncStorage, { bearerToken: 'test-token', userId });
		selectGroup(selectedGroupId);
	}
	const allServices = {
		apiUrl: 'https://evencall.test',
		httpAdapter: api.handleRequest,
		createWebSocket: (socketUrl) => new FakeWebSocket(socketUrl),
		fileService: { eraseFiles: jest.fn() },
		pushService: new FakePushService(),
		secretStore: AsyncStorage,
		...services,
	};

	renderRouter(routes, {
		initialUrl: url,
		wrapper: ({ children }) => <ServicesContext value={allServices}>{children}</ServicesContext>,
	});
	jest.setSystemTime(new Date(now));
	await advanceTime(0);
}

/** Launches the whole app, with the routes in app/. */
export const renderApp = (options = {}) => renderRoutes('./app', options);

/**
 * Renders `element` as the route `/` inside the app's providers. Every other route renders nothing,
 * so a test can assert `toHavePathname`.
 */
export function renderScreen(element, { group = buildGroup(), ...options } = {}) {
	function TestLayout() {
		return (
			<SessionProvider>
				<OverlayRoot>
					<CurrentGroupProvider group={group}>
						<Stack screenOptions={{ headerShown: false }} />
					</CurrentGroupProvider>
				</OverlayRoot>
			</SessionProvider>
		);
	}

	const routes = { _layout: TestLayout, index: () => element, '[...path]': () => null };
	return renderRoutes(routes, { selectedGroupId: group.id, ...options });
}
