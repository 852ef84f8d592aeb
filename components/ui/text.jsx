import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

// The 200% of WCAG and of Android's largest setting. iOS goes to 357%, where a header fills the screen.
export const MAX_FONT_SCALE = 2;

const getTextClasses = cva('font-normal text-base text-foreground', {
	variants: {
		variant: {
			title: 'font-bold text-xl tracking-tight',
			header: 'font-semibold text-lg',
			label: 'font-medium',
			section: 'font-semibold text-sm text-muted',
			description: 'text-md text-muted',
			caption: 'text-sm text-muted',
		},
	},
});

export function Text({ variant, className, ...props }) {
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			className={mergeClassNames(getTextClasses({ variant }), className)}
			{...props}
		/>
	);
}
