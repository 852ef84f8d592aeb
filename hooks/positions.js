import { useMutation, useQuery } from '@tanstack/react-query';

import {
	createPosition,
	fetchPositionDefaults,
	fetchRetirementPreview,
	reorderPositions,
	retirePosition,
	updatePosition,
} from '@/api/resources/positions';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

export function usePositionDefaults() {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'position-defaults'),
		queryFn: () => fetchPositionDefaults(groupId),
	});
}

/** A mutation, because a confirmation must never show cached counts. Its variable is the position. */
export function useRetirementPreview() {
	const { groupId } = useCurrentGroup();
	return useMutation({ mutationFn: (position) => fetchRetirementPreview(groupId, position.id) });
}

export const useCreatePosition = () => useGroupMutation(createPosition);

export const useUpdatePosition = () => useGroupMutation(updatePosition);

export const useReorderPositions = () => useGroupMutation(reorderPositions);

export const useRetirePosition = () => useGroupMutation(retirePosition);
