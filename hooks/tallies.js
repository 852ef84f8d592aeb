import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchTallies, setPriorHoliday } from '@/api/resources/tallies';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const buildTalliesQuery = (groupId, year) => ({
	queryKey: buildGroupKey(groupId, 'tallies', year),
	queryFn: () => fetchTallies(groupId, year),
	meta: { isPersisted: true },
});

export function useTallies(year) {
	return useQuery(buildTalliesQuery(useCurrentGroup().groupId, year));
}

/** Fetches once, without subscribing: otherwise every edit would recount the year for each member. */
export function useTalliesPrefetch(year) {
	const { groupId } = useCurrentGroup();
	const queryClient = useQueryClient();
	useEffect(() => {
		queryClient.prefetchQuery(buildTalliesQuery(groupId, year));
	}, [groupId, queryClient, year]);
}

export const useSetPriorHoliday = () => useGroupMutation(setPriorHoliday);
