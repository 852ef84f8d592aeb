import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SWAP_OUTCOMES } from '@/constants/swaps';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatCallDates, formatCoverHours, formatPartyName, formatSwapTitle } from '@/lib/swaps';
import { joinParts } from '@/lib/text';

export default function ClosedSwapRow({ swap }) {
	const currentGroup = useCurrentGroup();
	const isApplied = swap.status === 'applied';
	const outcome =
		isApplied && !swap.returnCall
			? `${swap.isCover ? 'Covered' : 'Taken'} by ${formatPartyName(swap.recipientMemberId, currentGroup)}`
			: SWAP_OUTCOMES[swap.status].label;
	return (
		<ListRow
			accessible
			title={[swap.call, swap.returnCall].filter(Boolean).map(formatCallDates).join(' for ')}
			subtitle={joinParts(
				formatSwapTitle(swap, currentGroup),
				formatCoverHours(swap, currentGroup),
			)}
			leading={<IconCircle icon={isApplied ? Check : X} color={isApplied ? 'success' : 'muted'} />}
		>
			<Text variant="caption" className={['font-medium', isApplied && 'text-success']}>
				{outcome}
			</Text>
		</ListRow>
	);
}
