import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';

import {
	completeMonths,
	fetchCandidates,
	fetchCommitments,
	fetchMonth,
	fetchOpenDays,
	unlockMonth,
	updateAssignments,
} from '@/api/resources/schedules';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { listOnCallMonths } from '@/lib/onCall';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey, invalidateGroupData } from './queryKeys';

const buildMonthQuery = (groupId, month) => ({
	queryKey: buildGroupKey(groupId, 'month', month),
	queryFn: () => fetchMonth(groupId, month),
	// Browsing a large group's other months must not displace On call now from the offline copy.
	meta: { isPersisted: true, isOptional: !listOnCallMonths().includes(month) },
});

export function useMonth(month) {
	return useQuery(buildMonthQuery(useCurrentGroup().groupId, month));
}

function combineMonthQueries(queries) {
	const loadedMonths = queries.map((query) => query.data).filter(Boolean);
	return {
		loadedMonths,
		data: loadedMonths.length === queries.length ? loadedMonths : undefined,
		dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
		isFetching: queries.some((query) => query.isFetching),
		isPaused: queries.some((query) => query.isPaused),
		isError: queries.some((query) => query.isError),
		error: queries.find((query) => query.isError)?.error ?? null,
		isRefetchError: queries.some((query) => query.isRefetchError),
		refetch: () => Promise.all(queries.map((query) => query.refetch())),
	};
}

/** Returns one query for `months`. It has `data` once all have loaded, and always `loadedMonths`. */
export function useMonths(months) {
	const { groupId } = useCurrentGroup();
	return useQueries({
		queries: [...new Set(months)].map((month) => buildMonthQuery(groupId, month)),
		combine: combineMonthQueries,
	});
}

/** Returns the pull-to-refresh handler, which refetches the members along with the months. */
export function useGroupRefresh() {
	const queryClient = useQueryClient();
	const { groupId } = useCurrentGroup();
	return () => invalidateGroupData(queryClient, groupId);
}

async function fetchDaySheet(groupId, selection) {
	const [candidates, commitments] = await Promise.all([
		fetchCandidates(groupId, selection),
		fetchCommitments(groupId, selection.date),
	]);
	return { ...candidates, commitments };
}

/** The data is a DayCandidatesResponse with the date's `commitments`, so neither shows alone. */
export function useCandidates(selection, { enabled = true } = {}) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'candidates', selection),
		queryFn: () => fetchDaySheet(groupId, selection),
		enabled,
		// A cached list would show old conflicts, then reorder during a tap.
		gcTime: 0,
		// Keeps the block switch on screen while the list for its new value loads.
		placeholderData: (previousData, previousQuery) =>
			previousQuery?.queryKey.at(-1).positionId === selection.positionId ? previousData : undefined,
	});
}

/** Loads only for a scheduler. */
export function useOpenDays() {
	const { groupId, hasPermission } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'openDays'),
		queryFn: () => fetchOpenDays(groupId),
		enabled: hasPermission('edit_schedule'),
	});
}

export const useUpdateAssignments = () => useGroupMutation(updateAssignments);

export const useCompleteMonths = () => useGroupMutation(completeMonths);

export const useUnlockMonth = () => useGroupMutation(unlockMonth);
