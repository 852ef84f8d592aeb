import { Pressable } from 'react-native';

import { useIsOnline } from '@/hooks/connectivity';
import { mergeClassNames } from '@/lib/classNames';

/** The states that every button shares. `requiresNetwork` disables it while offline. */
export function ButtonBase({
	label,
	disabled = false,
	isLoading = false,
	requiresNetwork = false,
	className,
	...props
}) {
	const isOnline = useIsOnline();
	const isUnavailable = disabled || (requiresNetwork && !isOnline);
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isLoading}
			disabled={isUnavailable || isLoading}
			className={mergeClassNames(
				'items-center justify-center active:opacity-60',
				isUnavailable && 'opacity-40',
				className,
			)}
			{...props}
		/>
	);
}
