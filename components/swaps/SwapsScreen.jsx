import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import GroupScreen from '@/components/groups/GroupScreen';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { CountBadge } from '@/components/ui/count-badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { openGroup } from '@/hooks/groups';
import { useSwapCounts, useSwaps } from '@/hooks/swaps';

import ClosedSwapRow from './ClosedSwapRow';
import OpenSwapCard from './OpenSwapCard';

const SECTION_TITLES = {
	incoming: 'Asked of you',
	approval: 'Awaiting approval',
	offered: 'Open offers',
	outgoing: 'Your requests',
	closed: 'Last 30 days',
};

function getSectionKey({ status, kind, requesterMemberId }, viewerMemberId) {
	if (status !== 'pending') {
		return status === 'awaiting_approval' ? 'approval' : 'closed';
	}
	if (requesterMemberId === viewerMemberId) {
		return 'outgoing';
	}
	return kind === 'offer' ? 'offered' : 'incoming';
}

function buildSections(swaps, viewerMemberId) {
	return Object.entries(SECTION_TITLES).map(([key, title]) => ({
		key,
		title,
		data: swaps.filter((swap) => getSectionKey(swap, viewerMemberId) === key),
	}));
}

function renderSwap(swap, section) {
	return section.key === 'closed' ? <ClosedSwapRow swap={swap} /> : <OpenSwapCard swap={swap} />;
}

function OtherGroupsSection({ swapCounts }) {
	return (
		<Section title="In your other groups">
			<RowGroup>
				{swapCounts.map(({ groupId, groupName, actionCount }) => (
					<ListRow
						key={groupId}
						title={groupName}
						trailing={<CountBadge count={actionCount} suffix="waiting" />}
						hasChevron
						onPress={() => openGroup(groupId, '/more/swaps')}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

export default function SwapsScreen() {
	const { group, viewer } = useCurrentGroup();
	const swapsQuery = useSwaps();
	const otherCounts = useSwapCounts().filter(({ groupId }) => groupId !== group.id);

	return (
		<GroupScreen title="Swaps" backHref="/more" query={swapsQuery}>
			<QueryView query={swapsQuery}>
				{(swaps) => (
					<CardList
						sections={buildSections(swaps, viewer.id)}
						renderRow={renderSwap}
						header={otherCounts.length > 0 && <OtherGroupsSection swapCounts={otherCounts} />}
						empty={
							<EmptyState
								icon={ArrowLeftRight}
								title={`No requests in ${group.name}`}
								message="To swap a call or get cover for it, tap it in My schedule."
							>
								<Button label="Open My schedule" onPress={() => router.navigate('/my-schedule')} />
							</EmptyState>
						}
						onRefresh={swapsQuery.refetch}
					/>
				)}
			</QueryView>
		</GroupScreen>
	);
}
