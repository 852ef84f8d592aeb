import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
	fetchPublicLink,
	regeneratePublicLink,
	updateCallInLine,
} from '@/api/resources/publicLink';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const buildPublicLinkKey = (groupId) => buildGroupKey(groupId, 'publicLink');

export function usePublicLink() {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildPublicLinkKey(groupId),
		queryFn: () => fetchPublicLink(groupId),
		meta: { isPersisted: true },
	});
}

/** Stores the response, so that a failed refetch cannot leave the revoked QR code on screen. */
export function useRegeneratePublicLink() {
	const queryClient = useQueryClient();
	return useGroupMutation(async (groupId) =>
		queryClient.setQueryData(buildPublicLinkKey(groupId), await regeneratePublicLink(groupId)),
	);
}

export const useUpdateCallInLine = () => useGroupMutation(updateCallInLine);
