import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { usePalette } from '@/context/PaletteProvider';

export default function ReadingProgress({ fileName, percent }) {
	const palette = usePalette();
	return (
		<View
			accessible
			role="progressbar"
			aria-label="Reading the file"
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="grow items-center justify-center gap-2 px-6"
		>
			<ActivityIndicator aria-hidden size="large" color={palette.tint} />
			<Text variant="header">Reading the file…</Text>
			<Text variant="description" className="text-center">
				{fileName}
			</Text>
			<View className="mt-3 h-1.5 w-48 overflow-hidden rounded-full bg-border">
				<View className="h-full rounded-full bg-tint" style={{ width: `${percent}%` }} />
			</View>
		</View>
	);
}
