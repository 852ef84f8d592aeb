import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import {
	fetchChangePage,
	fetchHistoryPage,
	fetchUndoPreview,
	undoChangeSet,
} from '@/api/resources/history';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const selectChangeSets = ({ pages }) => pages.flatMap((page) => page.changeSets);

const selectChanges = ({ pages }) => pages.flatMap((page) => page.changes);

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

/** Fetches on demand and caches nothing, so that a confirmation never shows outdated counts. */
export function useUndoPreview(changeSetId) {
	const { groupId } = useCurrentGroup();
	return useMutation({ mutationFn: () => fetchUndoPreview(groupId, changeSetId) });
}

export const useUndoChangeSet = () => useGroupMutation(undoChangeSet);
