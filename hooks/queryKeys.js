// Every query key starts with one of these, so that one change can invalidate all that it affects.

/** Data of the signed-in user across groups. */
export const buildUserKey = (...parts) => ['user', ...parts];

/** Data that any change to the group's settings, members or schedule can affect. */
export const buildGroupKey = (groupId, ...parts) => ['group', groupId, ...parts];

/** Refetches what is on screen of the group and of the user's cross-group data; the rest on use. */
export function invalidateGroupData(queryClient, groupId) {
	return Promise.all([
		queryClient.invalidateQueries({ queryKey: buildGroupKey(groupId) }),
		queryClient.invalidateQueries({ queryKey: buildUserKey() }),
	]);
}
