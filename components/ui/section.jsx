import { View } from 'react-native';

import { Text } from './text';

/** Content under a small heading. `errorMessage` replaces the `hint` below it. */
export function Section({ title, hint, errorMessage, children }) {
	return (
		<View className="gap-1.5">
			{Boolean(title) && (
				<Text variant="section" role="heading">
					{title}
				</Text>
			)}
			{children}
			{errorMessage ? (
				<Text variant="caption" role="alert" className="text-destructive">
					{errorMessage}
				</Text>
			) : (
				Boolean(hint) && <Text variant="caption">{hint}</Text>
			)}
		</View>
	);
}
