import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';

import { Text } from './text';

/** Fills the available height while a job runs. */
export function ProgressState({ title, message, percent, hasBar = true }) {
	const palette = usePalette();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={title}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="grow items-center justify-center gap-2 px-6"
		>
			<View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-card">
				<ActivityIndicator aria-hidden color={palette.tint} />
			</View>
			<Text variant="header">{title}</Text>
			<Text variant="description" className="text-center">
				{message}
			</Text>
			{hasBar && (
				<View className="mt-3 h-1.5 w-48 overflow-hidden rounded-full bg-border">
					<View className="h-full rounded-full bg-tint" style={{ width: `${percent}%` }} />
				</View>
			)}
		</View>
	);
}
