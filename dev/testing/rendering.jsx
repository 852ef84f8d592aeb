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

/**
 * Renders `element` as the route `/` inside the app's providers, with fake timers starting at `now`.
 * Every other route renders nothing, so a test can assert `toHavePathname`.
 */
export async function renderScreen(
	element,
	{
		api = new InMemoryApi(),
		group = buildGroup(),
		services,
		isSignedIn = true,
		url = '/',
		now = '2027-11-09T18:00:00Z',
	} = {},
) {
	jest.useFakeTimers({ now: new Date(now) });
	await endSession(AsyncStorage);
	await AsyncStorage.clear();
	onlineManager.setOnline(true);
	if (isSignedIn) {
		await startSession(AsyncStorage, { bearerToken: 'test-token', userId: 'test-user' });
		selectGroup(group.id);
	}
	const allServices = {
		apiUrl: 'https://evencall.test',
		httpAdapter: api.handleRequest,
		createWebSocket: (socketUrl) => new FakeWebSocket(socketUrl),
		pushService: new FakePushService(),
		secretStore: AsyncStorage,
		...services,
	};

	function TestLayout() {
		return (
			<ServicesContext value={allServices}>
				<SessionProvider>
					<OverlayRoot>
						<CurrentGroupProvider group={group}>
							<Stack screenOptions={{ headerShown: false }} />
						</CurrentGroupProvider>
					</OverlayRoot>
				</SessionProvider>
			</ServicesContext>
		);
	}

	renderRouter(
		{ _layout: TestLayout, index: () => element, '[...path]': () => null },
		{ initialUrl: url },
	);
	jest.setSystemTime(new Date(now));
	await act(() => jest.advanceTimersByTimeAsync(0));
}
