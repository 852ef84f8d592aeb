import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useDecideSwap } from '@/hooks/swaps';
import { formatCallDates, formatDecisionResult } from '@/lib/swaps';
import { showErrorToast, showToast } from '@/lib/toasts';

const ACTIONS = {
	accept: { label: 'Accept', isClosing: false },
	approve: { label: 'Approve', isClosing: false },
	decline: { label: 'Decline', isClosing: true },
	reject: { label: 'Decline', isClosing: true },
	withdraw: { label: 'Withdraw', isClosing: true },
};

export default function SwapActions({ swap }) {
	const decision = useDecideSwap();
	const [actionToConfirm, setActionToConfirm] = useState(null);

	async function sendAction(action) {
		const result = await decision.mutateAsync({ swapId: swap.id, action });
		showToast(formatDecisionResult(action, result));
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
					aria-label={`${ACTIONS[action].label} swap of ${formatCallDates(swap.call)}`}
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
					title={`${ACTIONS[actionToConfirm].label} this swap?`}
					message="Both members have agreed to it. The request closes, and the schedule stays as it is."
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
