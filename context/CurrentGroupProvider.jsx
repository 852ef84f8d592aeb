import { createContext, use, useMemo } from 'react';

// Shown for a member whom another response names before the group has been fetched again.
const UNLOADED_MEMBER = {
	displayName: '…',
	shortName: '…',
	sortName: '',
	initials: '…',
	color: '#475569',
};

const CurrentGroupContext = createContext(null);

const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

function buildCurrentGroup(group) {
	const membersById = indexById(group.members);
	return {
		group,
		groupId: group.id,
		viewer: membersById[group.viewerMemberId],
		activeMembers: group.members.filter((member) => !member.isRemoved),
		activePositions: group.positions.filter((position) => !position.isRetired),
		positionsById: indexById(group.positions),
		getMember: (id) => membersById[id] ?? { ...UNLOADED_MEMBER, id },
		hasPermission: (permission) => group.permissions.includes(permission),
	};
}

export default function CurrentGroupProvider({ group, children }) {
	const value = useMemo(() => buildCurrentGroup(group), [group]);
	return <CurrentGroupContext value={value}>{children}</CurrentGroupContext>;
}

/** Returns the selected group and its lookups. Inside the tabs it is always loaded. */
export const useCurrentGroup = () => use(CurrentGroupContext);
