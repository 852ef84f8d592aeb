import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import Hospital from 'lucide-react-native/icons/hospital';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plane from 'lucide-react-native/icons/plane';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';

import GroupScreen from '@/components/groups/GroupScreen';
import { RowGroup } from '@/components/ui/card';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useSwapActionCount } from '@/hooks/swaps';
import { usePendingTimeOffCount } from '@/hooks/timeOff';

function LinkRow({ href, icon, title, badgeCount }) {
	return (
		<ListRow
			title={title}
			leading={<Icon as={icon} color="tint" size={22} />}
			trailing={<CountBadge count={badgeCount} suffix="waiting" />}
			hasChevron
			onPress={() => router.push(href)}
		/>
	);
}

export default function MoreMenuScreen() {
	const { group, hasPermission } = useCurrentGroup();
	const swapActionCount = useSwapActionCount();
	const pendingTimeOffCount = usePendingTimeOffCount();
	return (
		<GroupScreen title="More">
			<ScrollContent>
				<Section title="Your call">
					<RowGroup>
						<LinkRow
							href="/more/time-off"
							icon={Plane}
							title="Time Out"
							badgeCount={pendingTimeOffCount}
						/>
						<LinkRow
							href="/more/swaps"
							icon={ArrowLeftRight}
							title="Swaps"
							badgeCount={swapActionCount}
						/>
						<LinkRow href="/more/preferences" icon={ListOrdered} title="Preferences" />
					</RowGroup>
				</Section>
				<Section title={group.name}>
					<RowGroup>
						<LinkRow href="/more/members" icon={Users} title="Members" />
						<LinkRow href="/more/public-share" icon={QrCode} title="Public schedule" />
						<LinkRow href="/more/history" icon={History} title="History" />
						<LinkRow href="/more/export" icon={Printer} title="Print and export" />
						{hasPermission('edit_schedule') && (
							<LinkRow href="/more/import" icon={FileUp} title="Import a schedule" />
						)}
						{hasPermission('manage_group') && (
							<LinkRow
								href="/more/group-settings"
								icon={SlidersHorizontal}
								title="Group settings"
							/>
						)}
					</RowGroup>
				</Section>
				<Section title="Account">
					<RowGroup>
						<LinkRow href="/groups" icon={Hospital} title="All groups" />
						<LinkRow href="/more/settings" icon={Settings} title="Settings" />
					</RowGroup>
				</Section>
			</ScrollContent>
		</GroupScreen>
	);
}
