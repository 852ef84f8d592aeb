import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';

import { ActionMenu, OverflowMenu } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/roles';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { isInviteSending, useResendInvite } from '@/hooks/invites';
import { joinParts } from '@/lib/text';
import { showErrorToast, showToast } from '@/state/toasts';

import RevokeInviteAlert from './RevokeInviteAlert';

function findProblem(invite, now) {
	if (invite.status === 'suspended') {
		return 'Stopped: its sender can no longer invite';
	}
	if (invite.deliveryStatus === 'failed') {
		return 'The e-mail could not be sent';
	}
	return Date.parse(invite.expiresAt) <= now ? 'The invite has expired' : null;
}

const formatProgress = (invite, now) =>
	isInviteSending(invite)
		? 'Sending…'
		: `Expires in ${formatDistanceStrict(invite.expiresAt, now)}`;

/** `now` is a timestamp in milliseconds. */
export default function InviteRow({ invite, now, openDialog }) {
	const { getMember } = useCurrentGroup();
	const resending = useResendInvite();
	const problem = findProblem(invite, now);

	function resendInvite() {
		resending
			.mutateAsync(invite.id)
			.then(() => showToast('Sending a new link', 'info'), showErrorToast);
	}

	const menuActions = [
		{
			label: 'Resend',
			description: 'The old link stops working',
			icon: Send,
			onPress: resendInvite,
		},
		{
			label: 'Revoke invite',
			icon: MailX,
			isDestructive: true,
			onPress: () => openDialog(RevokeInviteAlert, { invite }),
		},
	];

	return (
		<ListRow
			title={invite.email}
			subtitle={
				!problem &&
				joinParts(
					ROLE_LABELS[invite.role],
					!invite.memberId && invite.callSharePercent === 0 && 'No call',
					formatProgress(invite, now),
				)
			}
			leading={
				<IconCircle icon={problem ? MailWarning : Mail} color={problem ? 'destructive' : 'muted'} />
			}
			onPress={
				problem
					? () => openDialog(ActionMenu, { title: invite.email, actions: menuActions })
					: undefined
			}
			action={
				problem ? (
					<Button
						label="Resend"
						aria-label={`Resend to ${invite.email}`}
						variant="link"
						className="px-3.5"
						requiresNetwork
						isLoading={resending.isPending}
						onPress={resendInvite}
					/>
				) : (
					<OverflowMenu title={invite.email} actions={menuActions} />
				)
			}
		>
			{problem && <Text variant="caption">{ROLE_LABELS[invite.role]}</Text>}
			{problem && <Text className="text-sm text-destructive">{problem}</Text>}
			{invite.memberId && (
				<Text variant="caption">For {getMember(invite.memberId).displayName}</Text>
			)}
		</ListRow>
	);
}
