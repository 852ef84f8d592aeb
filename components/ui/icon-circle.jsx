import { View } from 'react-native';

import { Icon } from './icon';

/** A decorative icon the size of an avatar, for the start of a row on a card. */
export function IconCircle({ icon, color = 'tint' }) {
	return (
		<View className="h-[38px] w-[38px] items-center justify-center rounded-full bg-background">
			<Icon as={icon} color={color} size={18} />
		</View>
	);
}
