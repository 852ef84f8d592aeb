import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import {
	addMembers,
	changeMemberRole,
	confirmOwnershipTransfer,
	fetchMemberActions,
	fetchMergePlan,
	fetchRemovalImpact,
	leaveGroup,
	mergeMembers,
	readNameList,
	removeMember,
	replaceCallShares,
	startOwnershipTransfer,
	updateMemberProfile,
} from '@/api/resources/members';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { findNameProblem } from '@/schemas/member';

import { useDebouncedValue } from './debouncedValue';
import { useGroupMutation, useUncachedGroupRead } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const indexByMember = (entries) => Object.fromEntries(entries.map((entry) => [entry.id, entry]));

/** The data is each active member's `{ actions, erasureAt }` for the viewer, by member id. */
export function useMemberActions() {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'memberActions'),
		queryFn: () => fetchMemberActions(groupId),
		select: indexByMember,
		meta: { isPersisted: true },
	});
}

/**
 * `names` is the server's reading of `text` after the last pause in typing. `loadNames` reads it
 * now, and rejects a list that is invalid or whose reading the user has yet to see.
 */
export function useNameList(text) {
	const { groupId } = useCurrentGroup();
	const queryClient = useQueryClient();
	const debouncedText = useDebouncedValue(text);
	// Not a group key: the result depends only on the text.
	const buildQuery = (queryText) => ({
		queryKey: ['nameList', queryText],
		queryFn: async () => (await readNameList(groupId, queryText)).names,
		staleTime: Infinity,
	});
	const { data } = useQuery({
		...buildQuery(debouncedText),
		enabled: debouncedText !== '',
		placeholderData: keepPreviousData,
	});
	const shownNames = (text && data) || [];

	async function loadNames() {
		const names = await queryClient.fetchQuery({ ...buildQuery(text), retry: false });
		const problem = findNameProblem(names);
		if (problem) {
			throw new ApiError({ code: 'invalid_names', detail: problem, parameters: { problem } });
		}
		// A comma can separate two people, or a surname from a first name.
		if (text.includes(',') && names.join('\n') !== shownNames.join('\n')) {
			throw new ApiError({ code: 'names_unchecked', detail: 'names differs from shownNames' });
		}
		return names;
	}

	return { names: shownNames, loadNames };
}

export function useMergePlan(ids) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'mergePlan', ids),
		queryFn: () => fetchMergePlan(groupId, ids),
		gcTime: 0,
	});
}

export const useMergeMembers = () => useGroupMutation(mergeMembers);

export const useLoadRemovalImpact = () => useUncachedGroupRead(fetchRemovalImpact);

export const useAddMembers = () => useGroupMutation(addMembers);

export const useUpdateMemberProfile = () => useGroupMutation(updateMemberProfile);

export const useChangeMemberRole = () => useGroupMutation(changeMemberRole);

export const useReplaceCallShares = () => useGroupMutation(replaceCallShares);

export const useRemoveMember = () => useGroupMutation(removeMember);

export const useLeaveGroup = () => useGroupMutation(leaveGroup);

export const useStartOwnershipTransfer = () => useGroupMutation(startOwnershipTransfer);

export const useConfirmOwnershipTransfer = () => useGroupMutation(confirmOwnershipTransfer);
