import { useInfiniteQuery } from '@tanstack/react-query';

import {
	fetchChangePage,
	fetchHistoryPage,
	fetchUndoPreview,
	undoChangeSet,
} from '@/api/resources/history';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation, useUncachedGroupRead } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const selectChangeSets = ({ pages }) => pages.flatMap((page) => page.changeSets);

const selectChanges = ({ pages }) => pages.flatMap((page) => page.changes);

/** Returns the current group, with a name for a member whom the undo of an import has deleted. */
export function useHistoryGroup() {
	const currentGroup = useCurrentGroup();
	function getMember(memberId) {
		const member = currentGroup.getMember(memberId);
		const isDeleted = !currentGroup.group.members.includes(member);
		return isDeleted ? { ...member, displayName: 'Removed member' } : member;
	}
	return { ...currentGroup, getMember };
}

export function useHistory() {
	const { groupId } = useCurrentGroup();
	return useInfiniteQuery({
		queryKey: buildGroupKey(groupId, 'history'),
		queryFn: ({ pageParam }) => fetchHistoryPage(groupId, pageParam),
		initialPageParam: null,
		getNextPageParam: (page) => page.nextBefore,
		select: selectChangeSets,
	});
}

export function useAssignmentChanges(changeSetId) {
	const { groupId } = useCurrentGroup();
	return useInfiniteQuery({
		queryKey: buildGroupKey(groupId, 'assignmentChanges', changeSetId),
		queryFn: ({ pageParam }) => fetchChangePage(groupId, changeSetId, pageParam),
		initialPageParam: 0,
		getNextPageParam: (page) => page.nextOffset,
		select: selectChanges,
		gcTime: 0,
	});
}

export const useUndoPreview = (changeSetId) =>
	useUncachedGroupRead((groupId) => fetchUndoPreview(groupId, changeSetId));

export const useUndoChangeSet = () => useGroupMutation(undoChangeSet);
