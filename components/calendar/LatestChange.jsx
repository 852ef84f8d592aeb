import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatDate } from '@/lib/dates';

const VERBS = {
	autofill: 'Auto-filled',
	manual: 'Changed',
	swap: 'Swap applied',
	import: 'Imported',
	removal: 'Opened after a removal',
	merge: 'Given back in a merge',
	retirement: 'Opened when the position was retired',
	settings: 'Opened after a change of settings',
	cover: 'Cover changed',
	undo: 'Restored with Undo',
};

export default function LatestChange({ change: { kind, actorMemberId, createdAt } }) {
	const { getMember } = useCurrentGroup();
	const actor = actorMemberId ? ` by ${getMember(actorMemberId).displayName}` : '';
	return (
		<View className="flex-row items-center gap-1.5">
			<Icon as={History} color="muted" size={14} />
			<Text variant="caption" className="flex-1">
				{`${VERBS[kind]}${actor} on ${formatDate(createdAt, 'MMM d')}`}
			</Text>
		</View>
	);
}
