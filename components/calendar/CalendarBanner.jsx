import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/classNames';

/** A one-line link above the calendar to a scheduler's pending task. */
export default function CalendarBanner({ icon, label, isUrgent = false, onPress }) {
	const color = isUrgent ? 'destructive' : 'tint';
	return (
		<Pressable
			role="button"
			hitSlop={6}
			className={mergeClassNames(
				'mt-1 min-h-8 flex-row items-center gap-2 rounded-xl px-3.5 active:opacity-60',
				isUrgent ? 'bg-destructive-surface' : 'bg-card',
			)}
			onPress={onPress}
		>
			<Icon as={icon} color={color} size={16} strokeWidth={2} />
			<Text
				className={['flex-1 font-semibold text-sm', isUrgent ? 'text-destructive' : 'text-tint']}
			>
				{label}
			</Text>
			<Icon as={ChevronRight} color={color} size={16} />
		</Pressable>
	);
}
