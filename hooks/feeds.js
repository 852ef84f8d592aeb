// Without `groupId`, each hook addresses the feed of the user's own calls.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createFeed, fetchFeed, revokeFeed, updateFeed } from '@/api/resources/feeds';
import { playSuccessHaptic } from '@/services/haptics';

import { buildGroupKey, buildUserKey } from './queryKeys';

const buildFeedKey = (groupId) => (groupId ? buildGroupKey(groupId, 'feed') : buildUserKey('feed'));

export const useFeed = (groupId) =>
	useQuery({ queryKey: buildFeedKey(groupId), queryFn: () => fetchFeed(groupId) });

/** `sendWrite` resolves with the feed's new state. */
function useFeedMutation(groupId, sendWrite) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: sendWrite,
		onSuccess: (feed) => {
			playSuccessHaptic();
			queryClient.setQueryData(buildFeedKey(groupId), feed);
		},
	});
}

export const useCreateFeed = (groupId) => useFeedMutation(groupId, () => createFeed(groupId));

export const useUpdateFeed = (groupId) =>
	useFeedMutation(groupId, (data) => updateFeed(groupId, data));

export const useRevokeFeed = (groupId) =>
	useFeedMutation(groupId, () => revokeFeed(groupId).then(() => ({ link: null })));
