import { useQuery } from '@tanstack/react-query';

import { fetchTallies, setPriorHoliday } from '@/api/resources/tallies';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

export function useTallies(year) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'tallies', year),
		queryFn: () => fetchTallies(groupId, year),
	});
}

export const useSetPriorHoliday = () => useGroupMutation(setPriorHoliday);
