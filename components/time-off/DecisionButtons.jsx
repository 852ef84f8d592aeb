import { View } from 'react-native';

import { Button } from '@/components/ui/button';

/**
 * Decides `entries` through `decision`, a `useTimeOffDecision`. `description` tells screen readers
 * which they are.
 */
export default function DecisionButtons({ decision, entries, description, isOnCard = false }) {
	const buttons = [
		{ status: 'declined', label: 'Decline', variant: isOnCard ? 'inset' : 'secondary' },
		{ status: 'approved', label: 'Approve', variant: 'primary' },
	];
	return (
		<View className={isOnCard ? 'flex-row gap-2 px-3.5 pb-3.5' : 'flex-row gap-2'}>
			{buttons.map(({ status, label, variant }) => (
				<Button
					key={status}
					label={label}
					aria-label={`${label} ${description}`}
					variant={variant}
					className={['flex-1', isOnCard && 'min-h-11']}
					requiresNetwork
					disabled={decision.pendingStatus !== null || entries.length === 0}
					isLoading={decision.pendingStatus === status}
					onPress={() => decision.decideEntries(entries, status)}
				/>
			))}
		</View>
	);
}
