import { format } from 'date-fns/format';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Shield from 'lucide-react-native/icons/shield';
import UserMinus from 'lucide-react-native/icons/user-minus';

import InviteSheet from '@/components/invites/InviteSheet';
import { ActionMenu, OverflowMenu } from '@/components/ui/action-menu';
import { InlineWarning } from '@/components/ui/callout';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ROLE_LABELS } from '@/constants/roles';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useIsOnline } from '@/hooks/connectivity';
import { useLoadRemovalImpact } from '@/hooks/members';
import { formatCurrentShare } from '@/lib/callShares';
import { joinParts } from '@/lib/text';
import { showErrorToast } from '@/state/toasts';

import CallSharesSheet from './CallSharesSheet';
import LeaveGroupAlert from './LeaveGroupAlert';
import MemberAvatar from './MemberAvatar';
import MemberProfileSheet from './MemberProfileSheet';
import MemberRoleSheet from './MemberRoleSheet';
import OwnershipTransferSheet from './OwnershipTransferSheet';
import RemoveMemberAlert from './RemoveMemberAlert';

// The action `merge` has no entry: it is a row of MemberProfileSheet.
const MENU_ENTRY_BY_ACTION = {
	invite: { label: 'Invite by e-mail', icon: Mail, Dialog: InviteSheet },
	edit_profile: { label: 'Edit details', icon: Pencil, Dialog: MemberProfileSheet },
	edit_call_shares: {
		label: 'Call share',
		description: 'Part time, start date or leave',
		icon: Percent,
		Dialog: CallSharesSheet,
	},
	change_role: { label: 'Change role', icon: Shield, Dialog: MemberRoleSheet },
	make_owner: { label: 'Make Owner', icon: Crown, Dialog: OwnershipTransferSheet },
	remove: {
		label: 'Remove from group',
		icon: UserMinus,
		Dialog: RemoveMemberAlert,
		endsMembership: true,
	},
	leave: { label: 'Leave group', icon: LogOut, Dialog: LeaveGroupAlert, endsMembership: true },
};

/** `actions` is what the server allows the viewer to do to `member`. */
export default function MemberRow({ member, actions = [], erasureAt, today, openDialog }) {
	const { viewer } = useCurrentGroup();
	const isOnline = useIsOnline();
	const canMerge = actions.includes('merge');
	const impactLoad = useLoadRemovalImpact();

	function openRemovalDialog(Dialog) {
		impactLoad
			.mutateAsync(member.id)
			.then((impact) => openDialog(Dialog, { member, impact }), showErrorToast);
	}

	function buildMenuAction(action) {
		const { Dialog, endsMembership, ...item } = MENU_ENTRY_BY_ACTION[action];
		return {
			...item,
			...(action === 'edit_profile' &&
				canMerge && { description: 'Name, phone, or merge a duplicate' }),
			isDestructive: endsMembership,
			onPress: () => (endsMembership ? openRemovalDialog(Dialog) : openDialog(Dialog, { member })),
		};
	}

	const menuActions = actions.filter((action) => action !== 'merge').map(buildMenuAction);
	const menuProps = { title: member.displayName, actions: menuActions };
	const hasMenu = isOnline && actions.length > 0;

	return (
		<ListRow
			title={member.displayName}
			subtitle={joinParts(
				member.hasAccount ? ROLE_LABELS[member.role] : 'Not signed in yet',
				member.id === viewer.id && 'You',
				formatCurrentShare(member, today),
				member.isCovering && 'Covering',
				member.phoneNumber,
			)}
			leading={<MemberAvatar member={member} />}
			onPress={hasMenu ? () => openDialog(ActionMenu, menuProps) : undefined}
			action={
				impactLoad.isPending ? (
					<IconButton label="Counting upcoming calls" isLoading />
				) : (
					<OverflowMenu {...menuProps} />
				)
			}
		>
			{erasureAt && (
				<InlineWarning
					message={`Deletes their account on ${format(erasureAt, 'MMM d')}. Later calls will be open.`}
				/>
			)}
		</ListRow>
	);
}
