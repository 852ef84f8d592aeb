import { useSelector } from '@legendapp/state/react';
import {
	focusManager,
	useInfiniteQuery,
	useMutation,
	useQueries,
	useQuery,
	useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { advanceReadMarker, fetchMessages, fetchUnreadCount } from '@/api/resources/messages';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { visibleThreadGroupId$ } from '@/state/messages';

import { useGroups } from './groups';
import { buildGroupKey } from './queryKeys';

export const buildMessagesKey = (groupId) => buildGroupKey(groupId, 'messages');
export const buildThreadKey = (groupId) => [...buildMessagesKey(groupId), 'thread'];
export const buildUnreadCountKey = (groupId) => [...buildMessagesKey(groupId), 'unreadCount'];

const flattenPages = ({ pages }) => pages.flatMap((page) => page.messages);

const subscribeToAppFocus = (listener) => focusManager.subscribe(listener);

/** The loaded messages, newest first. They are refetched only while their screen is focused. */
export function useMessages() {
	const { groupId } = useCurrentGroup();
	return useInfiniteQuery({
		queryKey: buildThreadKey(groupId),
		queryFn: ({ pageParam }) => fetchMessages(groupId, pageParam),
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
		select: flattenPages,
		enabled: useIsFocused(),
	});
}

const buildUnreadCountQuery = (groupId) => ({
	queryKey: buildUnreadCountKey(groupId),
	queryFn: () => fetchUnreadCount(groupId),
});

const getUnreadCount = (query) => query.data?.unreadCount ?? 0;

const useServerUnreadCount = (groupId) => getUnreadCount(useQuery(buildUnreadCountQuery(groupId)));

/** Returns the unread message count, by group id, of each group except the current one. */
export function useOtherGroupUnreadCounts() {
	const { groupId } = useCurrentGroup();
	const groupIds = (useGroups().data ?? []).map(({ id }) => id).filter((id) => id !== groupId);
	const queries = useQueries({ queries: groupIds.map(buildUnreadCountQuery) });
	return Object.fromEntries(groupIds.map((id, index) => [id, getUnreadCount(queries[index])]));
}

export function useUnreadMessageCount() {
	const { groupId } = useCurrentGroup();
	const unreadCount = useServerUnreadCount(groupId);
	return useSelector(visibleThreadGroupId$) === groupId ? 0 : unreadCount;
}

/** Marks the messages of `messagesQuery` as read while the newest of them is on screen. */
export function useReadMarker({ data: messages, dataUpdatedAt }, isScrolledBack) {
	const { groupId } = useCurrentGroup();
	const queryClient = useQueryClient();
	const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
	const isVisible = useIsFocused() && isAppFocused && !isScrolledBack;
	const unreadCount = useServerUnreadCount(groupId);
	const newestMessageId = messages?.[0]?.id;
	const { mutate: markAsRead } = useMutation({
		mutationFn: (messageId) => advanceReadMarker(groupId, { messageId }),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: buildUnreadCountKey(groupId) }),
	});

	useEffect(() => {
		if (isVisible) {
			visibleThreadGroupId$.set(groupId);
			return () => visibleThreadGroupId$.set(null);
		}
	}, [groupId, isVisible]);

	// Depending on dataUpdatedAt repeats a failed request after the next refetch.
	useEffect(() => {
		if (isVisible && newestMessageId && unreadCount > 0) {
			markAsRead(newestMessageId);
		}
	}, [dataUpdatedAt, isVisible, markAsRead, newestMessageId, unreadCount]);
}
