import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { EventSocket } from '@/api/EventSocket';
import { useServices } from '@/context/ServicesContext';
import { deliverPendingNotices } from '@/services/noticeDelivery';

import { hasPendingWrite } from './groupMutation';
import { buildMessagesKey, buildUnreadCountKey } from './messages';
import { showOverwriteToast } from './overwriteToast';
import { invalidateGroupData } from './queryKeys';

export const DISCONNECTED_POLL_INTERVAL_MS = 15_000;
// A connected client polls too, because the server can commit a write and fail to publish its event.
export const CONNECTED_POLL_INTERVAL_MS = 120_000;

/** Invalidation does not restart a query's first load, whose response may predate the change. */
function refetchInitialQueries(queryClient) {
	const loadingQueries = queryClient
		.getQueryCache()
		.findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
	return Promise.allSettled(
		loadingQueries.map(async ({ promise, queryKey }) => {
			await promise;
			await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
		}),
	);
}

function handleEvent(queryClient, pushService, { type, groupId, data }) {
	if (type === 'notice_created') {
		deliverPendingNotices(pushService);
	} else if (type === 'messages_read') {
		queryClient.invalidateQueries({ queryKey: buildUnreadCountKey(groupId) });
	} else if (type === 'message_created') {
		refetchInitialQueries(queryClient);
		queryClient.invalidateQueries({ queryKey: buildMessagesKey(groupId) });
	} else {
		refetchInitialQueries(queryClient);
		// A write's own event usually precedes its response, and would fetch everything twice.
		if (!hasPendingWrite(groupId)) {
			invalidateGroupData(queryClient, groupId);
		}
	}
	if (type === 'assignment_overwritten') {
		showOverwriteToast(queryClient, groupId, data);
	}
}

/** Keeps the cached data and the notices current until the returned function is called. */
function startLiveUpdates(queryClient, { apiUrl, createWebSocket, pushService }) {
	let lastRefetchTime = Date.now();

	function refetchAllData(options) {
		lastRefetchTime = Date.now();
		queryClient.invalidateQueries({}, options);
		deliverPendingNotices(pushService);
	}

	const socket = new EventSocket({
		apiUrl,
		createWebSocket,
		onConnect: () => {
			refetchInitialQueries(queryClient);
			refetchAllData();
		},
		onEvent: (event) => handleEvent(queryClient, pushService, event),
	});

	function pollServer() {
		const isDue = !socket.isConnected || Date.now() - lastRefetchTime >= CONNECTED_POLL_INTERVAL_MS;
		if (isDue && focusManager.isFocused() && onlineManager.isOnline()) {
			refetchAllData({ cancelRefetch: false });
		}
	}

	function resumeUpdates() {
		socket.ensureConnection();
		deliverPendingNotices(pushService);
	}

	resumeUpdates();
	const pollTimer = setInterval(pollServer, DISCONNECTED_POLL_INTERVAL_MS);
	const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && resumeUpdates());
	const unsubscribeFromOnline = onlineManager.subscribe((isOnline) => isOnline && resumeUpdates());
	return () => {
		clearInterval(pollTimer);
		unsubscribeFromFocus();
		unsubscribeFromOnline();
		socket.close();
	};
}

export function useLiveUpdates() {
	const queryClient = useQueryClient();
	const services = useServices();
	useEffect(() => startLiveUpdates(queryClient, services), [queryClient, services]);
}
