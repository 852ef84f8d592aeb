import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useRevokeInvite } from '@/hooks/invites';

export default function RevokeInviteAlert({ invite, onClose }) {
	const revocation = useRevokeInvite();
	return (
		<ConfirmationAlert
			title="Revoke this invite?"
			message={`The link sent to ${invite.email} will stop working.`}
			confirmLabel="Revoke"
			permission="manage_members"
			isDestructive
			onConfirm={() => revocation.mutateAsync(invite.id)}
			onClose={onClose}
		/>
	);
}
