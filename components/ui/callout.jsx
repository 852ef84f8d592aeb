import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';
import { mergeClassNames } from '@/lib/classNames';
import { preventDateBreaks } from '@/lib/text';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
	info: { icon: Info, color: 'muted', surfaceClass: 'bg-card' },
	warning: { icon: TriangleAlert, color: 'warning', surfaceClass: 'bg-warning-surface' },
	error: { icon: CircleAlert, color: 'destructive', surfaceClass: 'bg-destructive-surface' },
};

export function Callout({ variant = 'info', message, className }) {
	const palette = usePalette();
	const { icon, color, surfaceClass } = VARIANTS[variant];
	return (
		<View
			accessible
			role={variant === 'error' ? 'alert' : undefined}
			className={mergeClassNames(
				'flex-row gap-2.5 rounded-xl px-3.5 py-3',
				surfaceClass,
				className,
			)}
		>
			<Icon as={icon} color={color} size={18} />
			<Text className="flex-1 text-sm" style={{ color: palette[color] }}>
				{message}
			</Text>
		</View>
	);
}

/** A one-line warning inside a row. */
export function InlineWarning({ message }) {
	return (
		<View className="flex-row gap-1">
			<View className="pt-0.5">
				<Icon as={TriangleAlert} color="warning" size={14} />
			</View>
			<Text className="flex-1 text-sm text-warning">{preventDateBreaks(message)}</Text>
		</View>
	);
}
