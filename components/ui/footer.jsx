import { View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

/** The actions that stay visible below the scrolling content of a screen or sheet. */
export function Footer({ hasDivider = true, children }) {
	return (
		<View
			className={mergeClassNames('gap-2 px-4 pb-3 pt-2', hasDivider && 'border-t border-border')}
		>
			{children}
		</View>
	);
}
