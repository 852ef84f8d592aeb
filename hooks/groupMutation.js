import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { playSuccessHaptic } from '@/services/haptics';

import { invalidateGroupData } from './queryKeys';

const REFETCH_TIMEOUT_MS = 1000;

// The group id of each write that awaits its response.
const pendingGroupIds = [];

const waitForTimeout = () => new Promise((resolve) => setTimeout(resolve, REFETCH_TIMEOUT_MS));

/** A pending write refetches its group's data when it succeeds or fails. */
export const hasPendingWrite = (groupId) => pendingGroupIds.includes(groupId);

async function trackPendingWrite(groupId, sendRequest) {
	pendingGroupIds.push(groupId);
	try {
		return await sendRequest();
	} finally {
		pendingGroupIds.splice(pendingGroupIds.indexOf(groupId), 1);
	}
}

/**
 * A write to the current group; `sendWrite` receives the group id and the mutation's variables.
 * It settles once the screen shows the result, or after REFETCH_TIMEOUT_MS on a slow network.
 */
export function useGroupMutation(sendWrite) {
	const { groupId } = useCurrentGroup();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => trackPendingWrite(groupId, () => sendWrite(groupId, variables)),
		onSuccess: playSuccessHaptic,
		// A refusal such as month_locked also means that the cached data is out of date.
		onSettled: () => Promise.race([invalidateGroupData(queryClient, groupId), waitForTimeout()]),
	});
}

/** A read on demand that caches nothing, so that a confirmation never shows outdated counts. */
export function useUncachedGroupRead(sendRead) {
	const { groupId } = useCurrentGroup();
	return useMutation({ mutationFn: (variables) => sendRead(groupId, variables) });
}
