import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
	decideWeekdayExclusion,
	fetchPreferences,
	updatePreferences,
} from '@/api/resources/preferences';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const buildPreferencesKey = (groupId, memberId) => buildGroupKey(groupId, 'preferences', memberId);

export function usePreferences(memberId) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildPreferencesKey(groupId, memberId),
		queryFn: () => fetchPreferences(groupId, memberId),
	});
}

export function useUpdatePreferences(memberId) {
	const queryClient = useQueryClient();
	return useGroupMutation(async (groupId, changes) => {
		const preferences = await updatePreferences(groupId, memberId, changes);
		queryClient.setQueryData(buildPreferencesKey(groupId, memberId), preferences);
	});
}

export const useDecideWeekdayExclusion = () => useGroupMutation(decideWeekdayExclusion);
