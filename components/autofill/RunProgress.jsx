import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { usePalette } from '@/context/PaletteProvider';
import { addMonthsToMonth, formatDate } from '@/lib/dates';

export default function RunProgress({ month, monthCount, solvedMonthCount = 0 }) {
	const palette = usePalette();
	const monthIndex = Math.min(solvedMonthCount, monthCount - 1);
	const title = `Filling ${formatDate(addMonthsToMonth(month, monthIndex), 'MMMM')}…`;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={title}
			aria-valuemin={0}
			aria-valuemax={monthCount}
			aria-valuenow={solvedMonthCount}
			className="grow items-center justify-center gap-2 px-6"
		>
			<View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-card">
				<ActivityIndicator aria-hidden color={palette.tint} />
			</View>
			<Text variant="header">{title}</Text>
			<Text variant="description" className="text-center">
				Balancing calls, weekends and holidays
			</Text>
			{monthCount > 1 && (
				<>
					<View className="mt-3 h-1.5 w-48 overflow-hidden rounded-full bg-border">
						<View
							className="h-full rounded-full bg-tint"
							style={{ width: `${(100 * solvedMonthCount) / monthCount}%` }}
						/>
					</View>
					<Text variant="caption">{`Month ${monthIndex + 1} of ${monthCount}`}</Text>
				</>
			)}
		</View>
	);
}
