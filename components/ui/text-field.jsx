import { TextInput } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';
import { mergeClassNames } from '@/lib/classNames';

import { Section } from './section';
import { MAX_FONT_SCALE } from './text';

/** `onChange` receives the text. Without a visible `label`, pass `aria-label`. */
export function TextField({ label, hint, errorMessage, onChange, className, ...props }) {
	const palette = usePalette();
	return (
		<Section title={label} hint={hint} errorMessage={errorMessage}>
			<TextInput
				aria-label={label}
				onChangeText={onChange}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				placeholderTextColor={palette.muted}
				cursorColor={palette.tint}
				textAlignVertical={props.multiline ? 'top' : 'center'}
				className={mergeClassNames(
					'min-h-12 rounded-xl border border-card bg-card px-3.5 py-3 font-normal text-[16px] text-foreground focus:border-tint',
					errorMessage && 'border-destructive focus:border-destructive',
					className,
				)}
				{...props}
			/>
		</Section>
	);
}
