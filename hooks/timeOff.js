import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
	copyAbsences,
	createTimeOff,
	decideTimeOff,
	deleteTimeOff,
	fetchCopyableAbsences,
	fetchPendingTimeOffCount,
	fetchShortage,
	fetchTimeOffPage,
	fetchWishOutcomes,
	updateTimeOff,
} from '@/api/resources/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation, useUncachedGroupRead } from './groupMutation';
import { buildGroupKey } from './queryKeys';

// A change between two page requests can shift an entry onto both pages.
const selectEntries = ({ pages }) => [
	...new Map(pages.flatMap((page) => page.entries).map((entry) => [entry.id, entry])).values(),
];

/** `filter` can have `year`, `roundId` and `memberId`. By default: all that is pending or not over. */
export function useTimeOff(filter = {}) {
	const { groupId } = useCurrentGroup();
	return useInfiniteQuery({
		queryKey: buildGroupKey(groupId, 'timeOff', filter),
		queryFn: ({ pageParam }) => fetchTimeOffPage(groupId, { ...filter, offset: pageParam }),
		initialPageParam: 0,
		getNextPageParam: (page) => page.nextOffset,
		select: selectEntries,
	});
}

/** The outcome of each scheduled run of dates of the wish `entry`. */
export function useWishOutcomes(entry, { enabled = true } = {}) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'wishOutcomes', entry.memberId),
		queryFn: () => fetchWishOutcomes(groupId, entry.memberId),
		select: ({ wishes }) => wishes.filter(({ timeOffId }) => timeOffId === entry.id),
		enabled,
	});
}

export function useCopyableAbsences() {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'copyableAbsences'),
		queryFn: () => fetchCopyableAbsences(groupId),
		gcTime: 0,
	});
}

/** Returns the number of requests that await the viewer's decision. */
export function usePendingTimeOffCount() {
	const { groupId, hasPermission } = useCurrentGroup();
	const isEditor = hasPermission('edit_schedule');
	const { data } = useQuery({
		queryKey: buildGroupKey(groupId, 'pendingTimeOffCount'),
		queryFn: () => fetchPendingTimeOffCount(groupId),
		enabled: isEditor,
	});
	return isEditor && data ? data.requestCount : 0;
}

export const useShortageCheck = () => useUncachedGroupRead(fetchShortage);

export const useCopyAbsences = () => useGroupMutation(copyAbsences);

export const useCreateTimeOff = () => useGroupMutation(createTimeOff);

export const useUpdateTimeOff = () => useGroupMutation(updateTimeOff);

export const useDecideTimeOff = () => useGroupMutation(decideTimeOff);

export const useDeleteTimeOff = () => useGroupMutation(deleteTimeOff);
