import { ScrollView, View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { useRefreshControl } from './refresh-control';

/** The padded, scrolling body of a screen or sheet. `onRefresh` enables pull to refresh. */
export function ScrollContent({ onRefresh, className, children }) {
	const refreshControl = useRefreshControl(onRefresh);
	return (
		<ScrollView
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			refreshControl={refreshControl}
			contentContainerStyle={{ flexGrow: 1 }}
		>
			<View className={mergeClassNames('grow gap-4 px-4 pb-6 pt-2', className)}>{children}</View>
		</ScrollView>
	);
}
