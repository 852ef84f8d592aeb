import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { usePublicLink } from '@/hooks/publicLink';
import { joinParts } from '@/lib/text';

import LinkSharing from './LinkSharing';
import OwnerControls from './OwnerControls';
import { QrCodeSkeleton } from './QrCodeCard';

export default function PublicShareScreen() {
	const { group, activePositions, hasPermission } = useCurrentGroup();
	const linkQuery = usePublicLink();
	return (
		<Screen title="Public schedule" backHref="/more" query={linkQuery}>
			<QueryView query={linkQuery} skeleton={<QrCodeSkeleton />}>
				{({ url, callInLine }) => (
					<ScrollContent className="gap-3 py-4" onRefresh={linkQuery.refetch}>
						{!activePositions.some((position) => position.isPublic) && (
							<Callout
								variant="warning"
								message="No position is public, so the page shows no names. The Owner can change this in Group settings."
							/>
						)}
						<LinkSharing url={url} caption={joinParts(group.name, group.site)} />
						<RowGroup>
							<ListRow
								title="Hospital boards"
								subtitle="Several groups on one page"
								leading={<IconCircle icon={LayoutGrid} />}
								hasChevron
								onPress={() => router.push('/more/boards')}
							/>
						</RowGroup>
						{hasPermission('manage_group') && <OwnerControls callInLine={callInLine} />}
					</ScrollContent>
				)}
			</QueryView>
		</Screen>
	);
}
