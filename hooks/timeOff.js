import { useQuery } from '@tanstack/react-query';

import {
	createTimeOff,
	decideTimeOff,
	deleteTimeOff,
	fetchPendingTimeOffCount,
	fetchTimeOff,
	updateTimeOff,
} from '@/api/resources/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

/** The entries of `year`, or if it is null, those that are pending or not over. */
export function useTimeOff(year) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'timeOff', year),
		queryFn: () => fetchTimeOff(groupId, year),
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

export const useCreateTimeOff = () => useGroupMutation(createTimeOff);

export const useUpdateTimeOff = () => useGroupMutation(updateTimeOff);

export const useDecideTimeOff = () => useGroupMutation(decideTimeOff);

export const useDeleteTimeOff = () => useGroupMutation(deleteTimeOff);
