import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { formatDate } from '@/lib/dates';

/** The weekday and day number at the start of a row. */
export default function DateColumn({ date, isToday = false }) {
	return (
		<View
			accessible
			role="img"
			aria-label={formatDate(date, 'EEEE, MMMM d')}
			className="w-9 items-center"
		>
			<Text
				variant="caption"
				maxFontSizeMultiplier={COMPACT_FONT_SCALE}
				className={isToday && 'text-tint'}
			>
				{formatDate(date, 'EEE')}
			</Text>
			<Text
				maxFontSizeMultiplier={COMPACT_FONT_SCALE}
				className={['font-semibold text-[19px] leading-6', isToday && 'text-tint']}
			>
				{formatDate(date, 'd')}
			</Text>
		</View>
	);
}
