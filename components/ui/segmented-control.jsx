import { Pressable, View } from 'react-native';

import { COMPACT_FONT_SCALE, RAISED_SHADOW } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';

import { Text } from './text';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, className }) {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className={mergeClassNames('flex-row rounded-[10px] bg-card p-0.5', className)}
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						hitSlop={{ top: 5, bottom: 5 }}
						className={mergeClassNames(
							'min-h-[34px] grow items-center justify-center rounded-lg px-3 active:opacity-60',
							isSelected && 'bg-raised',
						)}
						style={isSelected ? RAISED_SHADOW : undefined}
						onPress={() => onChange(option.value)}
					>
						<Text
							numberOfLines={1}
							maxFontSizeMultiplier={COMPACT_FONT_SCALE}
							className={isSelected ? 'font-semibold text-sm' : 'font-medium text-sm'}
						>
							{option.label}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}
