import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { assignCover, endCover, fetchCoverOptions, removeCover } from '@/api/resources/covers';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const buildOptionsQuery = (groupId, selection) => ({
	queryKey: buildGroupKey(groupId, 'coverOptions', selection),
	queryFn: () => fetchCoverOptions(groupId, selection),
	// What is allowed changes with the time, so a cached answer is never shown.
	gcTime: 0,
});

/** The options for the whole shift of `slot`, which is `{ positionId, date }`. */
export const useCoverOptions = (groupId, slot) => useQuery(buildOptionsQuery(groupId, slot));

/** The options for some hours of a slot. The previous ones stay on screen while these load. */
export const useCoverOptionsForHours = (groupId, selection) =>
	useQuery({ ...buildOptionsQuery(groupId, selection), placeholderData: keepPreviousData });

export const useAssignCover = () => useGroupMutation(assignCover);

export const useEndCover = () => useGroupMutation(endCover);

export const useRemoveCover = () => useGroupMutation(removeCover);
