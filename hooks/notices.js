import { useSelector } from '@legendapp/state/react';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { choices$ } from '@/state/choices';
import { session$ } from '@/state/session';

import { openGroup } from './groups';

// Android reports a permission that was never requested as denied, so the request is recorded here.
const PERMISSION_REQUESTED_KEY = 'evencall.hasRequestedNoticePermission';

function getNoticeHref({ kind, month }) {
	if (kind === 'message_created') {
		return '/messages';
	}
	if (kind.startsWith('time_off_')) {
		return '/more/time-off';
	}
	if (kind.startsWith('swap_')) {
		return '/more/swaps';
	}
	return month ? `/?month=${month}` : '/';
}

async function requestPermissionOnce(pushService) {
	if (!(await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY))) {
		await pushService.requestPermission();
		await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
	}
}

/** Handles the permission prompt, taps and the background task. `useLiveUpdates` fetches notices. */
export function useNoticeDelivery() {
	const { pushService } = useServices();
	const hasOpenGroup = Boolean(useSelector(choices$.selectedGroupId));

	// The prompt waits until the user has a group to be notified about.
	useEffect(() => {
		if (hasOpenGroup) {
			requestPermissionOnce(pushService).catch(console.error);
		}
	}, [hasOpenGroup, pushService]);

	useEffect(
		() => pushService.subscribeToTaps((notice) => openGroup(notice.groupId, getNoticeHref(notice))),
		[pushService],
	);

	useEffect(() => {
		pushService.startBackgroundTask().catch(console.error);
		return () => {
			// Android also unmounts the app when it destroys the activity of a signed-in user.
			if (!session$.userId.get()) {
				pushService.stopBackgroundTask().catch(console.error);
				pushService.dismissNotices().catch(console.error);
			}
		};
	}, [pushService]);
}
