import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useUnlockMonth } from '@/hooks/schedules';
import { formatDate } from '@/lib/dates';
import { showToast } from '@/lib/toasts';

export default function UnlockMonthAlert({ month, onClose }) {
	const unlocking = useUnlockMonth();
	const monthName = formatDate(month, 'MMMM');

	async function unlockMonth() {
		await unlocking.mutateAsync(month);
		showToast(`${monthName} is a draft again.`);
	}

	return (
		<ConfirmationAlert
			permission="unlock_month"
			title={`Unlock ${monthName}?`}
			message="The month becomes a draft that schedulers can change, and the group is notified. Every call stays as it is."
			confirmLabel="Unlock"
			onConfirm={unlockMonth}
			onClose={onClose}
		/>
	);
}
