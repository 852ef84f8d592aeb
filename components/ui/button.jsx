import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';
import { useIsOnline } from '@/hooks/connectivity';
import { mergeClassNames } from '@/lib/classNames';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
	primary: { surfaceClass: 'bg-primary', color: 'primaryForeground' },
	secondary: { surfaceClass: 'bg-card', color: 'foreground' },
	// A secondary button placed on a card.
	inset: { surfaceClass: 'bg-background', color: 'foreground' },
	link: { surfaceClass: 'min-h-11', color: 'tint' },
	destructive: { surfaceClass: 'min-h-11', color: 'destructive' },
};

/** `requiresNetwork` disables the button while offline. */
export function Button({
	label,
	icon,
	variant = 'primary',
	disabled = false,
	isLoading = false,
	requiresNetwork = false,
	className,
	...props
}) {
	const palette = usePalette();
	const isOnline = useIsOnline();
	const { surfaceClass, color } = VARIANTS[variant];
	const isUnavailable = disabled || (requiresNetwork && !isOnline);
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isLoading}
			disabled={isUnavailable || isLoading}
			className={mergeClassNames(
				'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-3 py-1 active:opacity-70',
				surfaceClass,
				isUnavailable && 'opacity-40',
				className,
			)}
			{...props}
		>
			{isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
			{icon && !isLoading && <Icon as={icon} color={color} size={18} />}
			<Text className="shrink text-center font-semibold text-md" style={{ color: palette[color] }}>
				{label}
			</Text>
		</Pressable>
	);
}
