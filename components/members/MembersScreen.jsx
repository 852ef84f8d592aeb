import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import GroupScreen from '@/components/groups/GroupScreen';
import InviteSheet from '@/components/invites/InviteSheet';
import { ActionMenu } from '@/components/ui/action-menu';
import { AddButton } from '@/components/ui/add-button';
import { QueryView } from '@/components/ui/query-view';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useMemberActions } from '@/hooks/members';

import AddMembersSheet from './AddMembersSheet';
import MemberList from './MemberList';

export default function MembersScreen() {
	const { hasPermission } = useCurrentGroup();
	const actionsQuery = useMemberActions();
	// The open sheet or dialog is rendered here, because the list can unmount the row that opened it.
	const [dialog, setDialog] = useState(null);
	const openDialog = (Component, props) => setDialog({ Component, props });

	const addActions = [
		{
			label: 'Add by name',
			description: 'Schedule them now; no account needed',
			icon: UserPlus,
			onPress: () => openDialog(AddMembersSheet),
		},
		{
			label: 'Invite by e-mail',
			description: 'They sign in and see the schedule',
			icon: Mail,
			onPress: () => openDialog(InviteSheet),
		},
	];

	const renderList = (actionsByMember) => (
		<MemberList actionsByMember={actionsByMember} addActions={addActions} openDialog={openDialog} />
	);

	return (
		<GroupScreen title="Members" backHref="/more" query={actionsQuery}>
			{actionsQuery.isPaused && !actionsQuery.data ? (
				renderList({})
			) : (
				<QueryView query={actionsQuery}>{renderList}</QueryView>
			)}
			{hasPermission('manage_members') && (
				<AddButton
					label="Add colleagues"
					onPress={() => openDialog(ActionMenu, { title: 'Add colleagues', actions: addActions })}
				/>
			)}
			{dialog && <dialog.Component {...dialog.props} onClose={() => setDialog(null)} />}
		</GroupScreen>
	);
}
