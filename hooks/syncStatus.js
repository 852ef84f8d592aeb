import { useEffect, useState } from 'react';

import { useIsOnline } from './connectivity';

// A refetch that ends sooner does not shift the layout with a banner.
const SLOW_REFETCH_MS = 1000;

function useIsOutdated({ isFetching, dataUpdatedAt }) {
	const [isOutdated, setIsOutdated] = useState(false);

	useEffect(() => {
		if (isFetching && dataUpdatedAt > 0) {
			const timer = setTimeout(() => setIsOutdated(true), SLOW_REFETCH_MS);
			return () => {
				clearTimeout(timer);
				setIsOutdated(false);
			};
		}
	}, [dataUpdatedAt, isFetching]);

	return isOutdated;
}

/** Returns offline, failed, outdated (earlier data during a slow refetch) or current. */
export function useSyncStatus(query) {
	const isOnline = useIsOnline();
	const isOutdated = useIsOutdated(query ?? {});
	if (!isOnline) {
		return 'offline';
	}
	if (query?.isRefetchError) {
		return 'failed';
	}
	return isOutdated ? 'outdated' : 'current';
}
