import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import UndoButton from '@/components/history/UndoButton';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { getMonthOfDate } from '@/lib/dates';
import { formatImportCounts, formatImportRange } from '@/lib/imports';
import { formatCount } from '@/lib/text';

export default function ImportResult({ result, onClose }) {
	const currentGroup = useCurrentGroup();
	const { changeSetId, newMemberCount, endDate } = result;
	const memberNote = newMemberCount > 0 ? `\n${formatCount(newMemberCount, 'member')} added` : '';
	return (
		<ScrollContent className="gap-2 pb-3">
			<EmptyState
				icon={CircleCheck}
				title={`${formatImportCounts(result, currentGroup)} imported`}
				message={formatImportRange(result) + memberNote}
			/>
			<Button
				label="Open Calendar"
				onPress={() => router.navigate(`/?month=${getMonthOfDate(endDate)}`)}
			/>
			<UndoButton changeSetId={changeSetId} kind="import" onUndone={onClose} />
			<Button label="Import another file" variant="link" onPress={onClose} />
		</ScrollContent>
	);
}
