import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useDeleteTimeOff } from '@/hooks/timeOff';
import { formatDateRange } from '@/lib/dates';

export default function DeleteTimeOffAlert({ entry, onClose }) {
	const { viewer, getMember } = useCurrentGroup();
	const member = getMember(entry.memberId);
	const deletion = useDeleteTimeOff();
	const dates = formatDateRange(entry.startDate, entry.endDate);
	return (
		<ConfirmationAlert
			title="Delete this time out?"
			message={`It will no longer keep ${member.displayName} off call on ${dates}.`}
			confirmLabel="Delete"
			isDestructive
			permission={member.id === viewer.id ? undefined : 'edit_schedule'}
			onConfirm={() => deletion.mutateAsync(entry.id)}
			onClose={onClose}
		/>
	);
}
