import { useSelector } from '@legendapp/state/react';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchPreferences, updatePreferences } from '@/api/resources/preferences';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { preferenceDrafts$ } from '@/state/preferences';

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

/** Returns the current group's unsaved preferences, or undefined, and the setter. */
export function usePreferenceDraft() {
	const { groupId } = useCurrentGroup();
	const draft = useSelector(() => preferenceDrafts$.get()[groupId]);
	const setDraft = (newDraft) =>
		preferenceDrafts$.set((drafts) => ({ ...drafts, [groupId]: newDraft }));
	return [draft, setDraft];
}

/** Saves a draft. A change made while the request is in flight stays unsaved. */
export function useSavePreferenceDraft() {
	const queryClient = useQueryClient();
	return useGroupMutation(async (groupId, draft) => {
		const { memberId, ...changes } = draft;
		const draft$ = preferenceDrafts$[groupId];
		const replaceSeen = (seen) => draft$.set((latest) => latest && { ...latest, seen });
		try {
			const preferences = await updatePreferences(groupId, memberId, changes);
			queryClient.setQueryData(buildPreferencesKey(groupId, memberId), preferences);
			if (draft$.peek() === draft) {
				draft$.delete();
			} else {
				replaceSeen({ weekdayRank: preferences.weekdayRank });
			}
		} catch (error) {
			if (error.code === 'form_stale') {
				replaceSeen(error.currentValues);
			}
			throw error;
		}
	});
}
