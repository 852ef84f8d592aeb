import { useQuery } from '@tanstack/react-query';

import {
	createPosition,
	fetchPositionDefaults,
	fetchRetirementPreview,
	reorderPositions,
	retirePosition,
	updatePosition,
} from '@/api/resources/positions';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation, useUncachedGroupRead } from './groupMutation';
import { buildGroupKey } from './queryKeys';

export function usePositionDefaults() {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'positionDefaults'),
		queryFn: () => fetchPositionDefaults(groupId),
	});
}

export const useRetirementPreview = () =>
	useUncachedGroupRead((groupId, position) => fetchRetirementPreview(groupId, position.id));

export const useCreatePosition = () => useGroupMutation(createPosition);

export const useUpdatePosition = () => useGroupMutation(updatePosition);

export const useReorderPositions = () => useGroupMutation(reorderPositions);

export const useRetirePosition = () => useGroupMutation(retirePosition);
