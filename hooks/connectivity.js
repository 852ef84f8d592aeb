import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { probeServer } from '@/state/reachability';

const PROBE_INTERVAL_MS = 3000;

const subscribeToOnlineStatus = (listener) => onlineManager.subscribe(listener);

/** Returns false while the phone has no network or the server does not answer. */
export function useIsOnline() {
	return useSyncExternalStore(subscribeToOnlineStatus, () => onlineManager.isOnline());
}

export function useConnectivityMonitor(apiUrl) {
	const isOnline = useIsOnline();

	useEffect(() => {
		// NetInfo polls a third party's address unless it is given one.
		configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
		return addEventListener(({ isConnected }) => {
			if (isConnected === false) {
				onlineManager.setOnline(false);
			} else if (!onlineManager.isOnline()) {
				probeServer();
			}
		});
	}, [apiUrl]);

	useEffect(() => {
		if (!isOnline) {
			const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
			return () => clearInterval(timer);
		}
	}, [isOnline]);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (status) =>
			focusManager.setFocused(status === 'active'),
		);
		return () => subscription.remove();
	}, []);
}
