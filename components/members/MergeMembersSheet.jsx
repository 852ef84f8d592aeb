import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import {
	MIN_SEARCHABLE_COUNT,
	NoMatchesState,
	SearchField,
	matchesSearch,
} from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useMemberActions } from '@/hooks/members';
import { sortMembersByName } from '@/lib/memberOrder';

import MemberAvatar from './MemberAvatar';
import MergePlanSheet from './MergePlanSheet';

/** Picks the other entry of `member`. The entry that has an account is the one that stays. */
export default function MergeMembersSheet({ member, onMerged, onClose }) {
	const { group } = useCurrentGroup();
	const entriesByMember = useMemberActions().data ?? {};
	const [searchText, setSearchText] = useState('');
	const [pair, setPair] = useState(null);
	const canBeKept = ({ id }) =>
		!member.hasAccount && entriesByMember[id]?.actions.includes('merge');
	const candidates = sortMembersByName(group.members).filter(
		(other) => other.id !== member.id && (!other.hasAccount || canBeKept(other)),
	);
	const matches = candidates.filter(({ displayName }) => matchesSearch(displayName, searchText));
	const isSearchable = candidates.length >= MIN_SEARCHABLE_COUNT;

	const renderRow = (other) => (
		<ListRow
			title={other.displayName}
			leading={<MemberAvatar member={other} />}
			hasChevron
			onPress={() =>
				setPair(
					other.hasAccount ? { kept: other, merged: member } : { kept: member, merged: other },
				)
			}
		/>
	);
	const noCandidatesState = (
		<EmptyState
			icon={Users}
			title="No entry to merge"
			message="One of the two must be a removed member, or a name that nobody has signed in as."
		/>
	);

	return (
		<Sheet
			title="Pick their other entry"
			subtitle={member.displayName}
			permission="manage_members"
			isFullHeight={isSearchable}
			onClose={onClose}
		>
			{isSearchable && <SearchField onChange={setSearchText} />}
			<CardList
				sections={[
					{ key: 'active', title: 'Members', data: matches.filter((other) => !other.isRemoved) },
					{ key: 'removed', title: 'Removed', data: matches.filter((other) => other.isRemoved) },
				]}
				renderRow={renderRow}
				empty={searchText ? <NoMatchesState /> : noCandidatesState}
			/>
			{pair && <MergePlanSheet {...pair} onMerged={onMerged} onClose={() => setPair(null)} />}
		</Sheet>
	);
}
