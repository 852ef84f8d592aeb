import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { WEEKDAY_NAMES } from '@/lib/dates';
import { formatAmount, roundAmount } from '@/lib/tallies';

const MAX_BAR_HEIGHT = 56;

/** `callCounts` holds the calls on Monday to Sunday. */
export default function WeekdayChart({ callCounts, color }) {
	const maxCallCount = Math.max(1, ...callCounts);
	return (
		<Card className="flex-row items-end px-2">
			{WEEKDAY_NAMES.map((name, weekday) => (
				<View
					key={name}
					accessible
					role="img"
					aria-label={`${name}: ${formatAmount(callCounts[weekday], 'call')}`}
					className="flex-1 items-center gap-1"
				>
					<Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="font-semibold text-sm">
						{roundAmount(callCounts[weekday])}
					</Text>
					<View
						className="w-6 rounded"
						style={{
							backgroundColor: color,
							height: (MAX_BAR_HEIGHT * callCounts[weekday]) / maxCallCount,
						}}
					/>
					<Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="text-xs text-muted">
						{name.slice(0, 3)}
					</Text>
				</View>
			))}
		</Card>
	);
}
