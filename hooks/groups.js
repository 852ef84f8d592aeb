import { opaqueObject } from '@legendapp/state';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
	createGroup,
	deleteGroup,
	fetchGroup,
	fetchGroupOptions,
	fetchGroups,
	previewSettings,
	updateGroup,
	updateRules,
} from '@/api/resources/groups';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { selectGroup } from '@/state/choices';
import { groupDestination$ } from '@/state/navigation';
import { offerAbsenceCopies } from '@/state/timeOff';

import { useGroupMutation, useUncachedGroupRead } from './groupMutation';
import { buildGroupKey, buildUserKey } from './queryKeys';

const GROUP_OPTIONS_KEY = ['groupOptions'];

export function useGroups() {
	return useQuery({
		queryKey: buildUserKey('groups'),
		queryFn: fetchGroups,
		meta: { isPersisted: true },
	});
}

export function useGroup(groupId) {
	return useQuery({
		queryKey: buildGroupKey(groupId, 'details'),
		queryFn: () => fetchGroup(groupId),
		enabled: Boolean(groupId),
		meta: { isPersisted: true },
	});
}

/** The time zones and holidays to choose from. No change by a user invalidates them. */
export function useGroupOptions() {
	return useQuery({ queryKey: GROUP_OPTIONS_KEY, queryFn: fetchGroupOptions, staleTime: Infinity });
}

export function useCreateGroup() {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: createGroup,
		onSuccess: (group) => {
			queryClient.setQueryData(buildGroupKey(group.id, 'details'), group);
			queryClient.invalidateQueries({ queryKey: buildUserKey() });
			offerAbsenceCopies(group.id);
		},
	});
}

/** What `change`, a SettingsPreviewInput, would do. It is fetched again when the schedule changes. */
export function useSettingsPreview(change) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'settingsPreview', change),
		queryFn: () => previewSettings(groupId, change),
		gcTime: 0,
	});
}

export const useSettingsPreviewRead = () => useUncachedGroupRead(previewSettings);

export const useUpdateGroup = () => useGroupMutation(updateGroup);

export const useUpdateRules = () => useGroupMutation(updateRules);

/** The refetch that follows finds no group, upon which SelectedGroupLoader opens the picker. */
export const useDeleteGroup = () => useGroupMutation(deleteGroup);

/** Selects the group and shows `href`, by default its Calendar, from any screen. */
export function openGroup(groupId, href = '/') {
	selectGroup(groupId);
	// Opaque, so that a request equal to the pending one still notifies.
	groupDestination$.set(opaqueObject({ groupId, href }));
}
