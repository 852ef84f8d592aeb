import { useQueryClient } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';

import InviteRow from '@/components/invites/InviteRow';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentMinute } from '@/hooks/clock';
import { useInvites } from '@/hooks/invites';
import { useToday } from '@/hooks/onCall';
import { invalidateGroupData } from '@/hooks/queryKeys';
import { formatCount } from '@/lib/text';

import MemberRow from './MemberRow';

const sortByName = (members) =>
	[...members].sort((first, second) => first.displayName.localeCompare(second.displayName));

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
	const sortedMembers = useMemo(() => sortByName(activeMembers), [activeMembers]);
	const canManage = hasPermission('manage_members');
	const invites = (canManage && invitesQuery.data) || [];

	function renderRow(item, section) {
		return section.key === 'invites' ? (
			<InviteRow invite={item} now={now} openDialog={openDialog} />
		) : (
			<MemberRow
				member={item}
				today={today}
				actions={actionsByMember[item.id] ?? []}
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
		<CardList
			sections={[
				{ key: 'members', title: formatCount(activeMembers.length, 'member'), data: sortedMembers },
				{ key: 'invites', title: 'Pending invites', data: invites },
			]}
			renderRow={renderRow}
			footer={canManage ? renderFooter() : null}
			hasAddButton={canManage}
			onRefresh={() => invalidateGroupData(queryClient, groupId)}
		/>
	);
}
