import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { usePalette } from '@/context/PaletteProvider';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

export default function RunProgress({ options: { month, monthCount }, progressPercent }) {
	const palette = usePalette();
	const title = `Filling ${monthCount > 1 ? formatCount(monthCount, 'month') : formatDate(month, 'MMMM')}…`;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={title}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={progressPercent}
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
				<View className="mt-3 h-1.5 w-48 overflow-hidden rounded-full bg-border">
					<View className="h-full rounded-full bg-tint" style={{ width: `${progressPercent}%` }} />
				</View>
			)}
		</View>
	);
}
