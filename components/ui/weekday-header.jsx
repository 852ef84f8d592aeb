import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';

import { Text } from './text';

const COLUMN_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The column labels of a month grid. Hidden from screen readers: each day names its weekday. */
export function WeekdayHeader() {
	return (
		<View aria-hidden className="flex-row py-1.5">
			{COLUMN_LABELS.map((label) => (
				<Text
					key={label}
					maxFontSizeMultiplier={COMPACT_FONT_SCALE}
					className="flex-1 text-center font-medium text-xs text-muted"
				>
					{label}
				</Text>
			))}
		</View>
	);
}
