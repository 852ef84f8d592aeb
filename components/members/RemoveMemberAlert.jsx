import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useRemoveMember } from '@/hooks/members';
import { showToast } from '@/lib/toasts';

import RemovalSummary from './RemovalSummary';

export default function RemoveMemberAlert({ member, impact, onClose }) {
	const removal = useRemoveMember();

	async function removeMember() {
		await removal.mutateAsync(member.id);
		showToast(`${member.displayName} was removed`);
	}

	return (
		<ConfirmationAlert
			title={`Remove ${member.displayName}?`}
			message={`${member.hasAccount ? 'Their access and call end' : 'Their call ends'} now. Past days keep their name. This can’t be undone.`}
			confirmLabel="Remove"
			isDestructive
			onConfirm={removeMember}
			onClose={onClose}
		>
			<RemovalSummary impact={impact} />
		</ConfirmationAlert>
	);
}
