import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Pressable, View } from 'react-native';

import { useSyncStatus } from '@/hooks/syncStatus';

import { Icon } from './icon';
import { Text } from './text';

const BANNERS = {
	offline: { icon: WifiOff, label: 'Offline' },
	failed: { icon: CloudAlert, label: 'Not updated' },
	outdated: { icon: RefreshCw, label: 'Updating' },
};

const formatSyncTime = (timestamp) =>
	`Last synced ${format(timestamp, isToday(timestamp) ? 'h:mm a' : 'MMM d, h:mm a')}`;

/** Says that the data of `query` may be out of date. */
export function SyncBanner({ query }) {
	const status = useSyncStatus(query);
	if (status === 'current') {
		return null;
	}
	const { icon, label } = BANNERS[status];
	return (
		<View
			role="status"
			aria-live="polite"
			className="flex-row items-center gap-2 bg-warning-surface px-4 py-2"
		>
			<Icon as={icon} color="warning" size={15} />
			<Text className="font-semibold text-sm text-warning">{label}</Text>
			<Text className="flex-1 text-sm text-warning">
				{query?.dataUpdatedAt ? formatSyncTime(query.dataUpdatedAt) : ''}
			</Text>
			{status === 'failed' && (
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
