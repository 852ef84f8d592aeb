import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Text } from './text';

// Keeps part of the previous chip in view beside the initially selected one.
const SCROLL_MARGIN = 120;

/** A single choice among `options` (`{ value, label }`) that scrolls sideways if they do not fit. */
export function ChipPicker({ label, options, value, onChange }) {
	const scrollViewRef = useRef(null);

	function scrollToChip({ nativeEvent: { layout } }) {
		scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - SCROLL_MARGIN), animated: false });
	}

	return (
		<ScrollView
			ref={scrollViewRef}
			horizontal
			showsHorizontalScrollIndicator={false}
			className="-mx-4 shrink-0 grow-0"
		>
			<View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
				{options.map((option) => {
					const isSelected = option.value === value;
					return (
						<Pressable
							key={option.value}
							role="radio"
							aria-checked={isSelected}
							className="min-h-11 justify-center active:opacity-60"
							onLayout={isSelected ? scrollToChip : undefined}
							onPress={() => onChange(option.value)}
						>
							<View
								className={mergeClassNames(
									'rounded-full bg-card px-3.5 py-2',
									isSelected && 'bg-primary',
								)}
							>
								<Text
									className={mergeClassNames('font-semibold text-sm', isSelected && 'text-white')}
								>
									{option.label}
								</Text>
							</View>
						</Pressable>
					);
				})}
			</View>
		</ScrollView>
	);
}
