import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';

import { IconButton } from './icon-button';

/** Floats over a CardList with `hasAddButton`. Its backing keeps it opaque while disabled. */
export function AddButton({ label, onPress }) {
	return (
		<View className="absolute bottom-4 right-4 rounded-full bg-background" style={FLOATING_SHADOW}>
			<IconButton
				icon={Plus}
				label={label}
				color="primaryForeground"
				size={26}
				requiresNetwork
				className="h-14 w-14 rounded-full bg-primary"
				onPress={onPress}
			/>
		</View>
	);
}
