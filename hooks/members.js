import { useQuery } from '@tanstack/react-query';

import {
	addMembers,
	changeMemberRole,
	confirmOwnershipTransfer,
	fetchMemberActions,
	fetchRemovalImpact,
	leaveGroup,
	removeMember,
	replaceCallShares,
	startOwnershipTransfer,
	updateMemberProfile,
} from '@/api/resources/members';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation, useUncachedGroupRead } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const indexActionsByMember = (entries) =>
	Object.fromEntries(entries.map(({ id, actions }) => [id, actions]));

/** The data is what the viewer may do to each active member, by member id. */
export function useMemberActions() {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'memberActions'),
		queryFn: () => fetchMemberActions(groupId),
		select: indexActionsByMember,
		meta: { isPersisted: true },
	});
}

export const useLoadRemovalImpact = () => useUncachedGroupRead(fetchRemovalImpact);

export const useAddMembers = () => useGroupMutation(addMembers);

export const useUpdateMemberProfile = () => useGroupMutation(updateMemberProfile);

export const useChangeMemberRole = () => useGroupMutation(changeMemberRole);

export const useReplaceCallShares = () => useGroupMutation(replaceCallShares);

export const useRemoveMember = () => useGroupMutation(removeMember);

export const useLeaveGroup = () => useGroupMutation(leaveGroup);

export const useStartOwnershipTransfer = () => useGroupMutation(startOwnershipTransfer);

export const useConfirmOwnershipTransfer = () => useGroupMutation(confirmOwnershipTransfer);
