import { View } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';

/** A decorative Lucide icon. `color` names a palette entry. */
export function Icon({ as: Glyph, color = 'foreground', size = 20, strokeWidth = 1.8 }) {
	const palette = usePalette();
	return (
		<View aria-hidden>
			<Glyph color={palette[color]} size={size} strokeWidth={strokeWidth} />
		</View>
	);
}
