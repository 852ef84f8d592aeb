import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { formatApiError } from '@/lib/errors';

const VISIBILITY_MS = 4000;

let latestToast = null;

/** @param {'success' | 'info' | 'error'} type */
export function showToast(message, type = 'success') {
	latestToast = { type, message, hidesAt: Date.now() + VISIBILITY_MS };
	presentLatestToast();
	AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
	showToast(formatApiError(error), 'error');
}

/** Shows the latest toast in the topmost host for the rest of its duration. */
export function presentLatestToast() {
	const visibilityTime = (latestToast?.hidesAt ?? 0) - Date.now();
	if (visibilityTime > 0) {
		Toast.show({ type: latestToast.type, text1: latestToast.message, visibilityTime });
	}
}
