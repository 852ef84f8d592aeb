import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
	createSwap,
	decideSwap,
	fetchSwapCounts,
	fetchSwapOptions,
	fetchSwaps,
	fetchTradeOptions,
} from '@/api/resources/swaps';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey, buildUserKey } from './queryKeys';

/** Returns a SwapCountResponse for each of the user's groups in which a request awaits them. */
export function useSwapCounts() {
	return useQuery({ queryKey: buildUserKey('swapCounts'), queryFn: fetchSwapCounts }).data ?? [];
}

/** Returns how many requests the user can accept or approve, in all of their groups. */
export function useSwapActionCount() {
	return useSwapCounts().reduce((total, { actionCount }) => total + actionCount, 0);
}

export function useSwaps() {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'swaps'),
		queryFn: () => fetchSwaps(groupId),
		// The start of a shift closes its requests without an event.
		staleTime: 0,
	});
}

export function useSwapOptions(groupId, slot) {
	return useQuery({
		queryKey: buildGroupKey(groupId, 'swapOptions', slot),
		queryFn: () => fetchSwapOptions(groupId, slot),
		// Cached rows could change order during a tap when the refetch arrives.
		gcTime: 0,
		// Keeps the day picker on screen while another day of the block loads.
		placeholderData: keepPreviousData,
	});
}

export function useTradeOptions({ positionId, startDate, endDate }, memberId) {
	const { groupId } = useCurrentGroup();
	const params = { positionId, startDate, endDate, memberId };
	return useQuery({
		queryKey: buildGroupKey(groupId, 'tradeOptions', params),
		queryFn: () => fetchTradeOptions(groupId, params),
		gcTime: 0,
	});
}

export const useCreateSwap = () => useGroupMutation(createSwap);

export const useDecideSwap = () => useGroupMutation(decideSwap);
