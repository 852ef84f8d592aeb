import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchTallies, setPriorHoliday } from '@/api/resources/tallies';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { computeTallyYear } from '@/lib/tallies';

import { useGroupMutation } from './groupMutation';
import { useToday } from './onCall';
import { buildGroupKey } from './queryKeys';

const buildTalliesQuery = (groupId, year) => ({
	queryKey: buildGroupKey(groupId, 'tallies', year),
	queryFn: () => fetchTallies(groupId, year),
	meta: { isPersisted: true },
});

export const useCurrentTallyYear = () =>
	computeTallyYear(useToday(), useCurrentGroup().group.tallyStartMonth);

export function useTallies(year) {
	return useQuery(buildTalliesQuery(useCurrentGroup().groupId, year));
}

/** Fetches once, without subscribing: otherwise every edit would recount the year for each member. */
export function useTalliesPrefetch() {
	const year = useCurrentTallyYear();
	const { groupId } = useCurrentGroup();
	const queryClient = useQueryClient();
	useEffect(() => {
		queryClient.prefetchQuery(buildTalliesQuery(groupId, year));
	}, [groupId, queryClient, year]);
}

export const useSetPriorHoliday = () => useGroupMutation(setPriorHoliday);
