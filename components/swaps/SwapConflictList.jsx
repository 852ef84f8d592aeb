import { InlineWarning } from '@/components/ui/callout';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatSwapConflict } from '@/lib/swaps';

export default function SwapConflictList({ conflicts }) {
	const currentGroup = useCurrentGroup();
	return conflicts.map((conflict, index) => (
		<InlineWarning key={index} message={formatSwapConflict(conflict, currentGroup)} />
	));
}
