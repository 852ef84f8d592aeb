import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { showErrorToast, showToast } from '@/lib/toasts';

const DECISIONS = [
	{ status: 'declined', label: 'Decline', variant: 'inset' },
	{ status: 'approved', label: 'Approve', variant: 'primary' },
];

/** Sends `status` for `request` through `mutation`, and reports the outcome in a toast. */
export function submitDecision(mutation, request, status) {
	return mutation
		.mutateAsync({ ...request, status })
		.then(() => showToast(`Request ${status}`), showErrorToast);
}

/** `description` tells screen readers which request the buttons decide. */
export default function DecisionButtons({ mutation, request, description }) {
	if (!request.canDecide || request.status !== 'pending') {
		return null;
	}
	return (
		<View className="flex-row gap-2 px-3.5 pb-3.5">
			{DECISIONS.map(({ status, label, variant }) => (
				<Button
					key={status}
					label={label}
					aria-label={`${label} ${description}`}
					variant={variant}
					className="min-h-11 flex-1"
					requiresNetwork
					disabled={mutation.isPending}
					isLoading={mutation.isPending && mutation.variables.status === status}
					onPress={() => submitDecision(mutation, request, status)}
				/>
			))}
		</View>
	);
}
