import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useUnlockMonth } from '@/hooks/schedules';
import { formatDate } from '@/lib/dates';
import { showToast } from '@/state/toasts';

/** Absent unless the month is complete and the viewer may unlock it. */
export default function UnlockButton({ schedule: { month, status } }) {
	const { hasPermission } = useCurrentGroup();
	const unlocking = useUnlockMonth();
	const [isConfirming, setIsConfirming] = useState(false);
	const monthName = formatDate(month, 'MMMM');

	async function unlockMonth() {
		await unlocking.mutateAsync(month);
		showToast(`${monthName} is a draft again.`);
	}

	return (
		<>
			{status === 'complete' && hasPermission('unlock_month') && (
				<>
					<View className="h-6 w-px bg-outline opacity-50" />
					<Button
						label="Unlock"
						icon={LockOpen}
						variant="link"
						className="gap-1.5 pr-4"
						requiresNetwork
						onPress={() => setIsConfirming(true)}
					/>
				</>
			)}
			{isConfirming && (
				<ConfirmationAlert
					permission="unlock_month"
					title={`Unlock ${monthName}?`}
					message="The month becomes a draft that schedulers can change, and members who have an account are notified. Every call stays as it is."
					confirmLabel="Unlock"
					onConfirm={unlockMonth}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
