import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchDeletedGroups, restoreGroup } from '@/api/resources/deletedGroups';

import { buildGroupKey, buildUserKey } from './queryKeys';

/** The deleted groups that the user owns and can still restore. */
export const useDeletedGroups = () =>
	useQuery({ queryKey: buildUserKey('deletedGroups'), queryFn: fetchDeletedGroups });

export function useRestoreGroup() {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: restoreGroup,
		// The cache can still hold the group_not_found error that followed the deletion.
		onSuccess: (_, groupId) => queryClient.removeQueries({ queryKey: buildGroupKey(groupId) }),
		onSettled: () => queryClient.invalidateQueries({ queryKey: buildUserKey() }),
	});
}
