import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileUp from 'lucide-react-native/icons/file-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useHistoryGroup } from '@/hooks/history';
import { formatDate } from '@/lib/dates';
import {
	formatActor,
	formatChangeScope,
	formatChangeSetTitle,
	formatChangeSummary,
	formatChangedSlot,
	listChangeLines,
} from '@/lib/history';
import { joinParts } from '@/lib/text';

const ICONS_BY_KIND = {
	autofill: WandSparkles,
	manual: Pencil,
	swap: ArrowLeftRight,
	import: FileUp,
	removal: UserMinus,
	merge: Merge,
	retirement: Archive,
	settings: Settings,
	cover: LifeBuoy,
	undo: Undo2,
	lock: Lock,
	unlock: LockOpen,
};

/** Shows a small change set whole. A larger one, or one that can be undone, opens with `onOpen`. */
export default function ChangeSetRow({ changeSet, onOpen }) {
	const currentGroup = useHistoryGroup();
	const { kind, createdAt, changeCount, firstChanges, isUndone, isPartlyUndone, canUndo } =
		changeSet;
	const isSummarized = canUndo || changeCount > firstChanges.length;
	const isTimeOffOnly = kind === 'import' && changeCount === 0;
	const scope = formatChangeScope(changeSet, currentGroup);
	return (
		<ListRow
			accessible
			title={formatChangeSetTitle(changeSet)}
			subtitle={joinParts(formatActor(changeSet, currentGroup), formatDate(createdAt, 'h:mm a'))}
			leading={
				<View className="self-start">
					<IconCircle icon={ICONS_BY_KIND[kind]} />
				</View>
			}
			trailing={
				isUndone && (
					<Badge label={isPartlyUndone ? 'Partly undone' : 'Undone'} className="bg-background" />
				)
			}
			hasChevron={isSummarized}
			className="py-3"
			onPress={isSummarized ? onOpen : undefined}
		>
			{scope && <Text className="mt-1.5 text-sm">{scope}</Text>}
			{isSummarized || isTimeOffOnly ? (
				<Text className="mt-1.5 text-sm">{formatChangeSummary(changeSet, currentGroup)}</Text>
			) : (
				firstChanges.map((change) => (
					<View key={change.date + change.positionId} className="mt-1.5">
						<Text className="font-medium text-sm">{formatChangedSlot(change, currentGroup)}</Text>
						<Text className="text-sm">{listChangeLines(change, currentGroup).join('\n')}</Text>
					</View>
				))
			)}
		</ListRow>
	);
}
