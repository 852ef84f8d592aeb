// Converts the offline copy of format 1 to today's responses, so that the app still opens offline.

// The keys are ['user', name] and ['group', groupId, name, ...parameters].
export const getQueryName = (queryKey) => queryKey[queryKey[0] === 'group' ? 2 : 1];

function findGroup(queries, groupId) {
	const isGroupQuery = ({ queryKey }) =>
		queryKey[1] === groupId && getQueryName(queryKey) === 'details';
	return queries.find(isGroupQuery)?.state.data;
}

/** Takes and returns dehydrated queries. A group's queries are dropped if the group is not stored. */
export function upgradeQueries(queries, upgrades) {
	return queries.flatMap((query) => {
		const { queryKey, state } = query;
		const group = findGroup(queries, queryKey[1]);
		if (queryKey[0] === 'group' && !group) {
			return [];
		}
		const upgradeData = upgrades[getQueryName(queryKey)];
		const data = upgradeData ? upgradeData(state.data, group) : state.data;
		return data === undefined ? [] : [{ ...query, state: { ...state, data } }];
	});
}
