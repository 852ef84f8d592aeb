import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Text } from './text';

/** A single choice among `options` (`{ value, label, accessibilityLabel }`), four to a row. */
export function OptionGrid({ label, options, value, onChange }) {
	return (
		<View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
			{options.map((option) => (
				<Pressable
					key={option.value}
					role="radio"
					aria-label={option.accessibilityLabel}
					aria-checked={option.value === value}
					className={mergeClassNames(
						'min-h-11 w-[22%] grow items-center justify-center rounded-xl active:opacity-60',
						option.value === value ? 'bg-primary' : 'bg-card',
					)}
					onPress={() => onChange(option.value)}
				>
					<Text className={['font-medium text-md', option.value === value && 'text-white']}>
						{option.label}
					</Text>
				</Pressable>
			))}
		</View>
	);
}
