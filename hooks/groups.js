import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { createGroup, fetchGroup, fetchGroups, updateGroup } from '@/api/resources/groups';
import { selectGroup } from '@/state/choices';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey, buildUserKey } from './queryKeys';

export function useGroups() {
	return useQuery({
		queryKey: buildUserKey('groups'),
		queryFn: fetchGroups,
		meta: { isPersisted: true },
	});
}

export function useGroup(groupId) {
	return useQuery({
		queryKey: buildGroupKey(groupId, 'details'),
		queryFn: () => fetchGroup(groupId),
		meta: { isPersisted: true },
	});
}

export function useCreateGroup() {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: createGroup,
		onSuccess: (group) => {
			queryClient.setQueryData(buildGroupKey(group.id, 'details'), group);
			queryClient.invalidateQueries({ queryKey: buildUserKey() });
		},
	});
}

export const useUpdateGroup = () => useGroupMutation(updateGroup);

/** Selects the group and shows `href`, by default its Calendar. */
export function openGroup(groupId, href = '/') {
	selectGroup(groupId);
	router.navigate(href, { withAnchor: true });
}
