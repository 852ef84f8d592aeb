import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { OverflowMenu } from '@/components/ui/action-menu';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useDeleteRequestRound } from '@/hooks/requestRounds';
import { formatRoundMonths } from '@/lib/requestRounds';

import DeadlineSheet from './DeadlineSheet';

export default function RoundMenu({ round }) {
	const deletion = useDeleteRequestRound();
	const [dialogName, setDialogName] = useState(null);
	const closeDialog = () => setDialogName(null);
	const actions = [
		{ label: 'Change deadline', icon: CalendarClock, onPress: () => setDialogName('deadline') },
		{
			label: 'Stop asking',
			icon: X,
			isDestructive: true,
			onPress: () => setDialogName('deletion'),
		},
	];
	return (
		<>
			<OverflowMenu title={formatRoundMonths(round)} actions={actions} />
			{dialogName === 'deadline' && <DeadlineSheet round={round} onClose={closeDialog} />}
			{dialogName === 'deletion' && (
				<ConfirmationAlert
					title="Stop asking?"
					message="The requests stay. The deadline, the Late marks and the list of who has answered are deleted."
					confirmLabel="Stop asking"
					isDestructive
					onConfirm={() =>
						deletion.mutateAsync(round.id).then(() => router.dismissTo('/more/time-off'))
					}
					onClose={closeDialog}
				/>
			)}
		</>
	);
}
