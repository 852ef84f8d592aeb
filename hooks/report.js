import { useQuery } from '@tanstack/react-query';

import { fetchReport } from '@/api/resources/report';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { buildGroupKey } from './queryKeys';

/** The call report of `range`, for one member or, without `memberId`, for all. */
export function useReport(range, memberId) {
	const { groupId } = useCurrentGroup();
	const params = { ...range, memberId };
	return useQuery({
		queryKey: buildGroupKey(groupId, 'report', params),
		queryFn: () => fetchReport(groupId, params),
	});
}
