import { router, useLocalSearchParams } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';

import GroupScreen from '@/components/groups/GroupScreen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useRequestRounds } from '@/hooks/requestRounds';
import { formatRoundMonths } from '@/lib/requestRounds';

import RoundAnswerForm from './RoundAnswerForm';
import RoundMenu from './RoundMenu';

const TIME_OFF_HREF = '/more/time-off';

export default function RequestRoundScreen() {
	const { roundId } = useLocalSearchParams();
	const { hasPermission } = useCurrentGroup();
	const roundsQuery = useRequestRounds();
	const round = roundsQuery.data?.find(({ id }) => id === roundId);

	function renderContent() {
		if (round) {
			return <RoundAnswerForm key={round.id} round={round} />;
		}
		// The cached list can be older than the round.
		return roundsQuery.isFetching ? (
			<ListSkeleton />
		) : (
			<EmptyState
				icon={Megaphone}
				title="No longer asking"
				message="You can still add your dates in Time Out."
			>
				<Button label="Open Time Out" onPress={() => router.dismissTo(TIME_OFF_HREF)} />
			</EmptyState>
		);
	}

	return (
		<GroupScreen
			title={round ? formatRoundMonths(round) : 'Requests'}
			backHref={TIME_OFF_HREF}
			action={round && hasPermission('edit_schedule') && <RoundMenu round={round} />}
			query={roundsQuery}
		>
			<QueryView query={roundsQuery}>{renderContent}</QueryView>
		</GroupScreen>
	);
}
