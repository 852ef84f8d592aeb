import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { playSuccessHaptic } from '@/services/haptics';

import { invalidateGroupData } from './queryKeys';

const REFETCH_TIMEOUT_MS = 1000;

const waitForTimeout = () => new Promise((resolve) => setTimeout(resolve, REFETCH_TIMEOUT_MS));

/**
 * A write to the current group; `sendWrite` receives the group id and the mutation's variables.
 * It settles once the screen shows the result, or after REFETCH_TIMEOUT_MS on a slow network.
 */
export function useGroupMutation(sendWrite) {
	const { groupId } = useCurrentGroup();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendWrite(groupId, variables),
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
