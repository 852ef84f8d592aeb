import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { joinParts } from '@/lib/text';

import { useGroups } from './groups';

/** Returns the current group's name and site, or null if the user belongs to no other group. */
export function useGroupLabel() {
	const { group } = useCurrentGroup();
	const groups = useGroups().data ?? [];
	return groups.length > 1 ? joinParts(group.name, group.site) : null;
}
