import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentYear } from '@/hooks/currentYear';
import { useDeleteTimeOff } from '@/hooks/timeOff';
import { joinParts } from '@/lib/text';
import { formatPeriod } from '@/lib/timeOff';

export default function DeleteTimeOffAlert({ entry, onClose }) {
	const { viewer, getMember } = useCurrentGroup();
	const deletion = useDeleteTimeOff();
	const period = formatPeriod(entry, useCurrentYear());
	const { displayName } = getMember(entry.memberId);
	const summary = joinParts(displayName, TIME_OFF_TYPES[entry.type].label, period);
	const consequence =
		entry.groupIds?.length > 1
			? `It is deleted in ${entry.groupIds.length} of your groups.`
			: 'Auto-fill will no longer take it into account.';
	return (
		<ConfirmationAlert
			title="Delete this time out?"
			message={`${summary}\n${consequence}`}
			confirmLabel="Delete"
			isDestructive
			permission={entry.memberId === viewer.id ? undefined : 'edit_schedule'}
			onConfirm={() => deletion.mutateAsync(entry.id)}
			onClose={onClose}
		/>
	);
}
