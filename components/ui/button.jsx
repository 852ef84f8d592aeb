import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';

import { ButtonBase } from './button-base';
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

export function Button({
	label,
	icon,
	variant = 'primary',
	isLoading = false,
	className,
	...props
}) {
	const palette = usePalette();
	const { surfaceClass, color } = VARIANTS[variant];
	return (
		<ButtonBase
			label={label}
			isLoading={isLoading}
			className={['min-h-12 flex-row gap-2 rounded-xl px-3 py-2', surfaceClass, className]}
			{...props}
		>
			{isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
			{icon && !isLoading && <Icon as={icon} color={color} size={18} />}
			<Text className="shrink text-center font-semibold text-md" style={{ color: palette[color] }}>
				{label}
			</Text>
		</ButtonBase>
	);
}
