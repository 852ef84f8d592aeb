import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SWAP_OUTCOMES } from '@/constants/swaps';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatCallDates, formatPartyName, formatSwapTitle } from '@/lib/swaps';

export default function ClosedSwapRow({ swap }) {
	const currentGroup = useCurrentGroup();
	const isApplied = swap.status === 'applied';
	const outcome =
		isApplied && !swap.returnCall
			? `Taken by ${formatPartyName(swap.recipientMemberId, currentGroup)}`
			: SWAP_OUTCOMES[swap.status].label;
	return (
		<ListRow
			accessible
			title={[swap.call, swap.returnCall].filter(Boolean).map(formatCallDates).join(' for ')}
			subtitle={formatSwapTitle(swap, currentGroup)}
			leading={<IconCircle icon={isApplied ? Check : X} color={isApplied ? 'success' : 'muted'} />}
		>
			<Text variant="caption" className={['font-medium', isApplied && 'text-success']}>
				{outcome}
			</Text>
		</ListRow>
	);
}
