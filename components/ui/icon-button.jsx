import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';
import { mergeClassNames } from '@/lib/classNames';

import { ButtonBase } from './button-base';
import { Icon } from './icon';

/** A 44-point touch target. `circleClassName` draws a circle behind the icon. */
export function IconButton({
	icon,
	label,
	color = 'tint',
	size = 22,
	circleClassName,
	isLoading = false,
	className,
	...props
}) {
	const palette = usePalette();
	return (
		<ButtonBase label={label} isLoading={isLoading} className={['h-11 w-11', className]} {...props}>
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
		</ButtonBase>
	);
}
