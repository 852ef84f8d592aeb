import { ActivityIndicator, Pressable, View } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';
import { useIsOnline } from '@/hooks/connectivity';
import { mergeClassNames } from '@/lib/classNames';

import { Icon } from './icon';

/** A 44-point touch target. `circleClassName` draws a circle behind the icon. */
export function IconButton({
	icon,
	label,
	color = 'tint',
	size = 22,
	circleClassName,
	disabled = false,
	isLoading = false,
	requiresNetwork = false,
	className,
	...props
}) {
	const palette = usePalette();
	const isOnline = useIsOnline();
	const isUnavailable = disabled || (requiresNetwork && !isOnline);
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isLoading}
			disabled={isUnavailable || isLoading}
			className={mergeClassNames(
				'h-11 w-11 items-center justify-center active:opacity-60',
				isUnavailable && 'opacity-40',
				className,
			)}
			{...props}
		>
			<View
				className={mergeClassNames(
					'h-[34px] w-[34px] items-center justify-center rounded-full',
					circleClassName,
				)}
			>
				{isLoading ? (
					<ActivityIndicator aria-hidden color={palette[color]} />
				) : (
					<Icon as={icon} color={color} size={size} strokeWidth={2} />
				)}
			</View>
		</Pressable>
	);
}
