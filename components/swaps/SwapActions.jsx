import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useDecideSwap } from '@/hooks/swaps';
import { formatCallDates, formatDecisionResult } from '@/lib/swaps';
import { showErrorToast, showToast } from '@/state/toasts';

const ACTIONS = {
	accept: { label: 'Accept', isClosing: false },
	approve: { label: 'Approve', isClosing: false },
	decline: { label: 'Decline', isClosing: true },
	reject: { label: 'Decline', isClosing: true },
	withdraw: { label: 'Withdraw', isClosing: true },
};

const CLOSING_MESSAGE =
	'Both members have agreed to it. The request closes, and the schedule stays as it is.';
const REOPENING_MESSAGE =
	'You had accepted it. The offer goes back to any colleagues who can take it.';

export default function SwapActions({ swap }) {
	const decision = useDecideSwap();
	const [actionToConfirm, setActionToConfirm] = useState(null);
	const subject = swap.isCover ? 'cover' : 'swap';
	const isBackingOutOfOffer = swap.kind === 'offer' && actionToConfirm === 'decline';

	async function sendAction(action) {
		const result = await decision.mutateAsync({
			swapId: swap.id,
			action,
			recipientMemberId: swap.recipientMemberId,
		});
		showToast(formatDecisionResult(action, result, swap.status));
	}

	function handlePress(action) {
		if (ACTIONS[action].isClosing && swap.status === 'awaiting_approval') {
			setActionToConfirm(action);
		} else {
			sendAction(action).catch(showErrorToast);
		}
	}

	return (
		<View className="flex-row gap-2">
			{swap.actions.map((action) => (
				<Button
					key={action}
					label={ACTIONS[action].label}
					aria-label={`${ACTIONS[action].label} ${subject} of ${formatCallDates(swap.call)}`}
					variant={ACTIONS[action].isClosing ? 'inset' : 'primary'}
					className="flex-1"
					requiresNetwork
					disabled={decision.isPending}
					isLoading={decision.isPending && decision.variables.action === action}
					onPress={() => handlePress(action)}
				/>
			))}
			{actionToConfirm && (
				<ConfirmationAlert
					title={`${ACTIONS[actionToConfirm].label} this ${subject}?`}
					message={isBackingOutOfOffer ? REOPENING_MESSAGE : CLOSING_MESSAGE}
					confirmLabel={ACTIONS[actionToConfirm].label}
					isDestructive
					// A refusal removes this card and its dialog, so the error goes to a toast.
					onConfirm={() => sendAction(actionToConfirm).catch(showErrorToast)}
					onClose={() => setActionToConfirm(null)}
				/>
			)}
		</View>
	);
}
