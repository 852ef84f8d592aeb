import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import CurrentGroupProvider from '@/context/CurrentGroupProvider';
import { useGroup } from '@/hooks/groups';
import { buildGroupKey, buildUserKey } from '@/hooks/queryKeys';
import { selectGroup } from '@/state/choices';

/** Provides the group to `children` once it has loaded, and deselects it when access has ended. */
export default function SelectedGroupLoader({ groupId, children }) {
	const queryClient = useQueryClient();
	const groupQuery = useGroup(groupId);
	const hasLostAccess = groupQuery.error?.code === 'group_not_found';

	useEffect(() => {
		if (hasLostAccess) {
			selectGroup(null);
			queryClient.removeQueries({ queryKey: buildGroupKey(groupId) });
			queryClient.invalidateQueries({ queryKey: buildUserKey() });
		}
	}, [groupId, hasLostAccess, queryClient]);

	if (groupQuery.data) {
		return <CurrentGroupProvider group={groupQuery.data}>{children}</CurrentGroupProvider>;
	}
	return (
		<Screen title="Evencall" backHref="/groups" hasBottomInset>
			<QueryView query={groupQuery} />
		</Screen>
	);
}
