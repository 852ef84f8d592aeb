import { router } from 'expo-router';

import { Callout } from '@/components/ui/callout';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useSentInvitesWarning } from '@/hooks/invites';
import { useLeaveGroup } from '@/hooks/members';
import { showToast } from '@/state/toasts';

import RemovalSummary from './RemovalSummary';

export default function LeaveGroupAlert({ impact, onClose }) {
	const { group, viewer } = useCurrentGroup();
	const invitesWarning = useSentInvitesWarning(viewer.id);
	const departure = useLeaveGroup();

	async function leaveGroup() {
		await departure.mutateAsync();
		showToast(`You left ${group.name}`);
	}

	if (impact.hasCallInCompleteMonth) {
		return (
			<ConfirmationAlert
				title="You can’t leave yet"
				message={ERROR_MESSAGES.leave_blocked_by_call}
				confirmLabel="My schedule"
				onConfirm={() => router.navigate('/my-schedule')}
				onClose={onClose}
			/>
		);
	}
	return (
		<ConfirmationAlert
			title={`Leave ${group.name}?`}
			message="You will need a new invite to come back. Past days keep your name."
			confirmLabel="Leave"
			isDestructive
			onConfirm={leaveGroup}
			onClose={onClose}
		>
			<RemovalSummary impact={impact} />
			{invitesWarning && <Callout variant="warning" message={invitesWarning} />}
		</ConfirmationAlert>
	);
}
