import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useOtherGroupUnreadCounts } from '@/hooks/messages';

import GroupSwitcherSheet from './GroupSwitcherSheet';

/** The current group's name and site. It shrinks to fit the row that holds it. */
export default function GroupSwitcher() {
	const { group } = useCurrentGroup();
	const hasUnreadElsewhere = Object.values(useOtherGroupUnreadCounts()).some((count) => count > 0);
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Pressable
				role="button"
				aria-label={`${group.name}, switch group${hasUnreadElsewhere ? ', new messages in another group' : ''}`}
				className="min-h-11 shrink justify-center active:opacity-60"
				onPress={() => setIsOpen(true)}
			>
				<View className="flex-row items-center gap-1">
					<Text numberOfLines={1} className="shrink font-semibold text-[19px] leading-6">
						{group.name}
					</Text>
					<Icon as={ChevronDown} color="muted" size={18} />
					{hasUnreadElsewhere && <View className="h-2 w-2 rounded-full bg-tint" />}
				</View>
				{Boolean(group.site) && (
					<Text variant="caption" numberOfLines={1}>
						{group.site}
					</Text>
				)}
			</Pressable>
			{isOpen && <GroupSwitcherSheet onClose={() => setIsOpen(false)} />}
		</>
	);
}
