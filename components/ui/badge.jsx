import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { usePalette } from '@/context/PaletteProvider';
import { mergeClassNames } from '@/lib/classNames';

import { Icon } from './icon';
import { Text } from './text';

/** `color` names a palette entry. On a card, pass `className="bg-background"`. */
export function Badge({ label, icon, color = 'muted', className }) {
	const palette = usePalette();
	return (
		<View
			className={mergeClassNames(
				'flex-row items-center gap-1 rounded-full bg-card px-2 py-1',
				className,
			)}
		>
			{icon && <Icon as={icon} color={color} size={12} strokeWidth={2} />}
			<Text
				maxFontSizeMultiplier={COMPACT_FONT_SCALE}
				className="font-semibold text-[12px] leading-4"
				style={{ color: palette[color] }}
			>
				{label}
			</Text>
		</View>
	);
}
