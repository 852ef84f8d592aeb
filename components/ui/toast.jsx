import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { FLOATING_SHADOW } from '@/constants/theme';
import { presentLatestToast } from '@/state/toasts';

import { Icon } from './icon';
import { Text } from './text';

// Clears the tab bar and the add button.
const BOTTOM_OFFSET = 140;
// The default slide crosses the tab bar and a footer's buttons, and would intercept their presses.
const ANIMATION_CONFIG = { type: 'timing', duration: 0 };

function ToastCard({ icon, color, message }) {
	return (
		<View
			role="status"
			className="mx-4 max-w-[90%] flex-row items-center gap-2.5 rounded-2xl border border-border bg-raised px-4 py-3"
			style={FLOATING_SHADOW}
		>
			<Icon as={icon} color={color} />
			<Text className="shrink font-medium text-md">{message}</Text>
		</View>
	);
}

const TOAST_CONFIG = {
	success: ({ text1 }) => <ToastCard icon={CircleCheck} color="success" message={text1} />,
	info: ({ text1 }) => <ToastCard icon={Info} color="tint" message={text1} />,
	error: ({ text1 }) => <ToastCard icon={CircleAlert} color="destructive" message={text1} />,
};

export function ToastHost() {
	const insets = useSafeAreaInsets();
	// A toast shown as its sheet closes continues in the host below.
	useEffect(() => presentLatestToast, []);
	return (
		<Toast
			config={TOAST_CONFIG}
			position="bottom"
			bottomOffset={insets.bottom + BOTTOM_OFFSET}
			animationConfig={ANIMATION_CONFIG}
		/>
	);
}
