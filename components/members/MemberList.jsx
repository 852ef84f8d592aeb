import { useQueryClient } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';

import InviteRow from '@/components/invites/InviteRow';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import {
	MIN_SEARCHABLE_COUNT,
	NoMatchesState,
	SearchField,
	matchesSearch,
} from '@/components/ui/search-field';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentMinute } from '@/hooks/clock';
import { useInvites } from '@/hooks/invites';
import { useToday } from '@/hooks/onCall';
import { invalidateGroupData } from '@/hooks/queryKeys';
import { sortMembersByName } from '@/lib/memberOrder';
import { formatCount } from '@/lib/text';

import MemberRow from './MemberRow';

function InvitesError({ onRetry }) {
	return (
		<RowGroup>
			<ListRow
				title="Pending invites didn’t load"
				action={<Button label="Try again" variant="link" requiresNetwork onPress={onRetry} />}
			/>
		</RowGroup>
	);
}

function FirstColleaguesPrompt({ addActions }) {
	return (
		<EmptyState
			icon={Users}
			title="Who shares call with you?"
			message="Add your colleagues by name to fill a month now. You can invite them later."
		>
			{addActions.map(({ label, icon, onPress }, index) => (
				<Button
					key={label}
					label={label}
					icon={icon}
					variant={index === 0 ? 'primary' : 'secondary'}
					requiresNetwork
					onPress={onPress}
				/>
			))}
		</EmptyState>
	);
}

export default function MemberList({ actionsByMember, addActions, openDialog }) {
	const queryClient = useQueryClient();
	const { groupId, activeMembers, hasPermission } = useCurrentGroup();
	const invitesQuery = useInvites();
	const now = useCurrentMinute();
	const today = useToday();
	const sortedMembers = useMemo(() => sortMembersByName(activeMembers), [activeMembers]);
	const [searchText, setSearchText] = useState('');
	const canManage = hasPermission('manage_members');
	const invites = (canManage && invitesQuery.data) || [];
	const matchingMembers = sortedMembers.filter(({ displayName }) =>
		matchesSearch(displayName, searchText),
	);
	const matchingInvites = invites.filter(({ email }) => matchesSearch(email, searchText));
	const isSearchable =
		searchText !== '' || activeMembers.length + invites.length >= MIN_SEARCHABLE_COUNT;

	function renderRow(item, section) {
		return section.key === 'invites' ? (
			<InviteRow invite={item} now={now} openDialog={openDialog} />
		) : (
			<MemberRow
				member={item}
				today={today}
				actions={actionsByMember[item.id]?.actions}
				erasureAt={actionsByMember[item.id]?.erasureAt}
				openDialog={openDialog}
			/>
		);
	}

	function renderFooter() {
		if (invitesQuery.isLoadingError) {
			return <InvitesError onRetry={() => invitesQuery.refetch()} />;
		}
		const isOnlyMember = activeMembers.length === 1 && invitesQuery.data?.length === 0;
		return isOnlyMember ? <FirstColleaguesPrompt addActions={addActions} /> : null;
	}

	return (
		<>
			{isSearchable && <SearchField value={searchText} onChange={setSearchText} />}
			<CardList
				sections={[
					{
						key: 'members',
						title: formatCount(matchingMembers.length, 'member'),
						data: matchingMembers,
					},
					{ key: 'invites', title: 'Pending invites', data: matchingInvites },
				]}
				renderRow={renderRow}
				empty={<NoMatchesState />}
				footer={canManage ? renderFooter() : null}
				hasAddButton={canManage}
				onRefresh={() => invalidateGroupData(queryClient, groupId)}
			/>
		</>
	);
}
