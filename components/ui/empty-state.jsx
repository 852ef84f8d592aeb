import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

/** Fills the available height. `children` are the buttons for what to do next. */
export function EmptyState({ icon, title, message, children }) {
	return (
		<View className="grow items-center justify-center gap-2 px-6 py-8">
			<View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-card">
				<Icon as={icon} color="tint" size={28} strokeWidth={1.6} />
			</View>
			<Text variant="header" role="heading" className="text-center">
				{title}
			</Text>
			<Text variant="description" className="text-center">
				{message}
			</Text>
			{children && <View className="mt-3 min-w-48 gap-2">{children}</View>}
		</View>
	);
}
