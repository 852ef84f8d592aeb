import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { formatApiError } from '@/lib/errors';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { ListSkeleton } from './skeleton';

/** Renders `children(data)`, or the loading, offline or error state of a query that has no data. */
export function QueryView({ query, skeleton = <ListSkeleton />, children }) {
	if (query.data !== undefined) {
		return children(query.data);
	}
	if (query.isPaused) {
		return (
			<EmptyState
				icon={WifiOff}
				title="Not available offline"
				message="This will load by itself when you are back online."
			/>
		);
	}
	if (query.isError) {
		return (
			<EmptyState icon={CloudAlert} title="This didn’t load" message={formatApiError(query.error)}>
				<Button label="Try again" variant="secondary" onPress={() => query.refetch()} />
			</EmptyState>
		);
	}
	return skeleton;
}
