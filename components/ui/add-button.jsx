import Plus from 'lucide-react-native/icons/plus';

import { FLOATING_SHADOW } from '@/constants/theme';

import { IconButton } from './icon-button';

/** Floats over the screen. Give the scrolling content below it the class `pb-24`. */
export function AddButton({ label, onPress }) {
	return (
		<IconButton
			icon={Plus}
			label={label}
			color="primaryForeground"
			size={26}
			requiresNetwork
			className="absolute bottom-4 right-4 h-14 w-14 rounded-full bg-primary"
			style={FLOATING_SHADOW}
			onPress={onPress}
		/>
	);
}
