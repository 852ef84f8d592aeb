import { useSelector } from '@legendapp/state/react';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { choices$ } from '@/state/choices';
import { session$ } from '@/state/session';
import { showErrorToast } from '@/state/toasts';

import { openGroup, useGroup } from './groups';

// Android reports a permission that was never requested as denied, so the request is recorded here.
const PERMISSION_REQUESTED_KEY = 'evencall.hasRequestedNoticePermission';

const ACCESS_ENDED_KINDS = ['member_removed', 'group_deleted', 'deleted_group_received'];

const HREF_BY_KIND_PATTERN = [
	[/^message_/, '/messages'],
	[/^time_off_/, '/more/time-off'],
	[/^swap_/, '/more/swaps'],
	[/^(call_reminder|calls_changed|cover_changed|member_merged|requests_)/, '/my-schedule'],
	[/^(cover_needed|slot_open)/, '/more/open-days'],
	[/^(erasure_pending|ownership_received|role_changed)/, '/more/members'],
];

function getNoticeHref({ kind, month }) {
	const [, href] = HREF_BY_KIND_PATTERN.find(([pattern]) => pattern.test(kind)) ?? [];
	return href ?? (month ? `/?month=${month}` : '/');
}

async function requestPermissionOnce(pushService) {
	if (!(await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY))) {
		await pushService.requestPermission();
		await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
	}
}

/** Loads a tapped notice's group first, so that one from a group the user has left changes nothing. */
function useNoticeNavigation(pushService) {
	const [notice, setNotice] = useState(null);
	const handledNoticeRef = useRef(null);
	const { data: group, error } = useGroup(notice?.groupId);

	useEffect(
		() =>
			pushService.subscribeToTaps((data) =>
				ACCESS_ENDED_KINDS.includes(data.kind)
					? router.navigate('/groups')
					: setNotice({ ...data }),
			),
		[pushService],
	);

	useEffect(() => {
		if (notice === handledNoticeRef.current || !(group || error)) {
			return;
		}
		handledNoticeRef.current = notice;
		if (group) {
			openGroup(group.id, getNoticeHref(notice));
		} else {
			showErrorToast(error);
		}
	}, [error, group, notice]);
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

	useNoticeNavigation(pushService);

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
