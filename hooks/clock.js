import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function subscribeToMinutes(listener) {
	let timer;
	function notifyAndSchedule() {
		clearTimeout(timer);
		timer = setTimeout(notifyAndSchedule, MINUTE_MS - (Date.now() % MINUTE_MS));
		listener();
	}
	notifyAndSchedule();
	// Timers do not run while the app is in the background.
	const subscription = AppState.addEventListener('change', notifyAndSchedule);
	return () => {
		clearTimeout(timer);
		subscription.remove();
	};
}

/** Returns the timestamp of the current minute. Every hand-off is on a whole minute. */
export const useCurrentMinute = () => useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
