import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Pressable, View } from 'react-native';

import { useIsOnline } from '@/hooks/connectivity';

import { Icon } from './icon';
import { Text } from './text';

const formatSyncTime = (timestamp) =>
	`Last synced ${format(timestamp, isToday(timestamp) ? 'h:mm a' : 'MMM d, h:mm a')}`;

/** Says that the data on screen may be out of date: offline, or after `query` failed to refetch. */
export function SyncBanner({ query }) {
	const isOnline = useIsOnline();
	if (isOnline && !query?.isRefetchError) {
		return null;
	}
	return (
		<View
			role="status"
			aria-live="polite"
			className="flex-row items-center gap-2 bg-warning-surface px-4 py-2"
		>
			<Icon as={isOnline ? CloudAlert : WifiOff} color="warning" size={15} />
			<Text className="font-semibold text-sm text-warning">
				{isOnline ? 'Not updated' : 'Offline'}
			</Text>
			<Text className="flex-1 text-sm text-warning">
				{query?.dataUpdatedAt ? formatSyncTime(query.dataUpdatedAt) : ''}
			</Text>
			{isOnline && (
				<Pressable
					role="button"
					hitSlop={14}
					className="active:opacity-60"
					onPress={() => query.refetch()}
				>
					<Text className="font-semibold text-sm text-warning underline">Retry</Text>
				</Pressable>
			)}
		</View>
	);
}
