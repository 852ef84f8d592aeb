import { Callout } from '@/components/ui/callout';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useSentInvitesWarning } from '@/hooks/invites';
import { useRemoveMember } from '@/hooks/members';
import { showToast } from '@/state/toasts';

import RemovalSummary from './RemovalSummary';

export default function RemoveMemberAlert({ member, impact, onClose }) {
	const invitesWarning = useSentInvitesWarning(member.id);
	const removal = useRemoveMember();

	async function removeMember() {
		await removal.mutateAsync(member.id);
		showToast(`${member.displayName} was removed`);
	}

	return (
		<ConfirmationAlert
			title={`Remove ${member.displayName}?`}
			message={`${member.hasAccount ? 'Their access and call end' : 'Their call ends'} now. Past days keep their name. If they return, Merge gives them their history back.`}
			confirmLabel="Remove"
			permission="manage_members"
			isDestructive
			onConfirm={removeMember}
			onClose={onClose}
		>
			<RemovalSummary impact={impact} />
			{invitesWarning && <Callout variant="warning" message={invitesWarning} />}
		</ConfirmationAlert>
	);
}
