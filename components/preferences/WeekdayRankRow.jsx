import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, FLOATING_SHADOW } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';

const CAPTION_BY_RANK = { 1: 'First choice', 7: 'Last choice' };
const MAX_EMPHASIZED_RANK = 2;

/** `rank` is undefined while the member has no ranking. */
export default function WeekdayRankRow({ name, rank, isDragged, onPress }) {
	const isEmphasized = rank <= MAX_EMPHASIZED_RANK;
	return (
		<View
			className={mergeClassNames('flex-row rounded-xl bg-card', isDragged && 'bg-raised')}
			style={isDragged ? FLOATING_SHADOW : undefined}
		>
			<Pressable
				role="button"
				aria-label={`${name}, ${rank ? `choice ${rank} of 7` : 'not ranked'}`}
				accessibilityHint="Opens a menu to move this day"
				className="min-h-[60px] flex-1 flex-row items-center gap-3 pl-3.5 active:opacity-60"
				onPress={onPress}
			>
				<View
					className={mergeClassNames(
						'h-7 w-7 items-center justify-center rounded-full',
						isEmphasized ? 'bg-brand' : 'bg-border',
					)}
				>
					<Text
						maxFontSizeMultiplier={COMPACT_FONT_SCALE}
						className={['font-medium text-md', isEmphasized && 'text-white']}
					>
						{rank ?? '–'}
					</Text>
				</View>
				<Text variant="label" className="flex-1">
					{name}
				</Text>
				{!isDragged && (
					<Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
						{CAPTION_BY_RANK[rank]}
					</Text>
				)}
			</Pressable>
			<Sortable.Handle>
				<View
					testID={`drag-handle-${name}`}
					className="min-h-[60px] w-12 grow items-center justify-center"
				>
					<Icon as={GripHorizontal} color="muted" />
				</View>
			</Sortable.Handle>
		</View>
	);
}
