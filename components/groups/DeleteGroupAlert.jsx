import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useDeleteGroup } from '@/hooks/groups';
import { formatCount } from '@/lib/text';
import { showToast } from '@/lib/toasts';

export default function DeleteGroupAlert({ onClose }) {
	const { group, activeMembers } = useCurrentGroup();
	const deletion = useDeleteGroup();

	async function confirmDeletion() {
		await deletion.mutateAsync();
		showToast(`${group.name} was deleted`);
	}

	return (
		<ConfirmationAlert
			title={`Delete ${group.name}?`}
			message={`This erases every past and future call, the tallies, Time Out, swaps and messages of its ${formatCount(activeMembers.length, 'member')}. The QR code, calendar feeds and invites stop working. This can’t be undone.`}
			confirmLabel="Delete forever"
			isDestructive
			onConfirm={confirmDeletion}
			onClose={onClose}
		/>
	);
}
