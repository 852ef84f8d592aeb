import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { preventDateBreaks } from '@/lib/text';
import { formatDateList } from '@/lib/timeOff';

export default function ShortageAlert({ dates, onConfirm, onClose }) {
	return (
		<ConfirmationAlert
			title="Too few people left"
			message={`If you approve, too few people are left to take call on ${preventDateBreaks(formatDateList(dates))}.`}
			confirmLabel="Approve anyway"
			permission="edit_schedule"
			onConfirm={onConfirm}
			onClose={onClose}
		/>
	);
}
