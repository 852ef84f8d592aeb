import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useGroups } from './groups';
import { buildGroupKey } from './queryKeys';

/** Erases the offline copy of each group that leaves the user's list, unless it is on screen. */
export function useFormerGroupEviction() {
	const queryClient = useQueryClient();
	const { data: groups } = useGroups();
	const previousIdsRef = useRef([]);

	useEffect(() => {
		const groupIds = groups?.map((group) => group.id) ?? previousIdsRef.current;
		for (const formerId of previousIdsRef.current.filter((id) => !groupIds.includes(id))) {
			queryClient.removeQueries({ queryKey: buildGroupKey(formerId), type: 'inactive' });
		}
		previousIdsRef.current = groupIds;
	}, [groups, queryClient]);
}
