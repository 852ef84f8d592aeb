import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';
import { useIsOnline } from '@/hooks/connectivity';

/** Returns the `refreshControl` of a scroll view. Its spinner shows only for a pull by the user. */
export function useRefreshControl(onRefresh) {
	const palette = usePalette();
	const isOnline = useIsOnline();
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function handleRefresh() {
		setIsRefreshing(true);
		await onRefresh();
		setIsRefreshing(false);
	}

	return (
		onRefresh && (
			<RefreshControl
				refreshing={isRefreshing && isOnline}
				onRefresh={handleRefresh}
				tintColor={palette.muted}
				colors={[palette.brand]}
			/>
		)
	);
}
