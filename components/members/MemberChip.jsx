import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, DARK_PALETTE, MEMBER_COLORS } from '@/constants/theme';
import { usePalette } from '@/context/PaletteProvider';
import { mergeClassNames } from '@/lib/classNames';

// 32 percent, as the alpha byte of a hex color.
const DARK_SURFACE_ALPHA = '52';
const MAX_FULL_SIZE_LABEL_LENGTH = 3;

function getChipColors(member, { isSolid, isMuted, hasOutline }, palette) {
	if (!member) {
		return hasOutline
			? { textColor: palette.destructive }
			: { backgroundColor: palette.destructive, textColor: palette.background };
	}
	if (isMuted) {
		return { backgroundColor: palette.card, textColor: palette.muted };
	}
	if (isSolid) {
		return { backgroundColor: member.color, textColor: palette.primaryForeground };
	}
	const { light, dark } = MEMBER_COLORS[member.color];
	return palette === DARK_PALETTE
		? { backgroundColor: member.color + DARK_SURFACE_ALPHA, textColor: light }
		: { backgroundColor: light, textColor: dark };
}

/** A day's assignee in a month grid, or "Open" if `member` is null. The viewer's own are solid. */
export default function MemberChip({
	member,
	label = member?.initials ?? 'Open',
	isSolid = false,
	isMuted = false,
	isCompact = false,
	hasOutline = true,
	className,
}) {
	const { backgroundColor, textColor } = getChipColors(
		member,
		{ isSolid, isMuted, hasOutline },
		usePalette(),
	);
	const hasSmallText = isCompact || label.length > MAX_FULL_SIZE_LABEL_LENGTH;
	return (
		<View
			className={mergeClassNames(
				'items-center justify-center rounded-[7px]',
				isCompact ? 'h-[18px]' : 'h-[26px]',
				!member && hasOutline && 'border border-dashed border-destructive',
				className,
			)}
			style={{ backgroundColor }}
		>
			<Text
				numberOfLines={1}
				maxFontSizeMultiplier={COMPACT_FONT_SCALE}
				className={['font-semibold', hasSmallText ? 'text-xs' : 'text-sm leading-4']}
				style={{ color: textColor }}
			>
				{label}
			</Text>
		</View>
	);
}
