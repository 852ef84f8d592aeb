import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useDeleteGroup } from '@/hooks/groups';
import { formatCount } from '@/lib/text';
import { showToast } from '@/state/toasts';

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
			message={`It disappears at once, with every past and future call of its ${formatCount(activeMembers.length, 'member')}. Those who have signed in are told. The QR code, calendar feeds and invites stop working. You can restore it from your list of groups for 14 days; then it is erased.`}
			confirmLabel="Delete"
			permission="manage_group"
			isDestructive
			onConfirm={confirmDeletion}
			onClose={onClose}
		/>
	);
}
