import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { POLLING_DELAY_MESSAGE } from '@/constants/feeds';
import { useCreateFeed, useFeed } from '@/hooks/feeds';
import { showErrorToast } from '@/state/toasts';

import SubscriptionLink from './SubscriptionLink';

function SubscriptionIntroduction({ groupId }) {
	const creation = useCreateFeed(groupId);
	return (
		<>
			<RowGroup>
				<ListRow
					leading={<IconCircle icon={RefreshCw} />}
					title="Subscribe once"
					subtitle="New days and swaps reach Apple Calendar, Google Calendar or Outlook by themselves."
				/>
				<ListRow
					leading={<IconCircle icon={Clock} />}
					title="Changes arrive slowly"
					subtitle={POLLING_DELAY_MESSAGE}
				/>
				<ListRow
					leading={<IconCircle icon={Lock} />}
					title="Keep your link private"
					subtitle="Anyone who has it can see these days. You can turn it off at any time."
				/>
			</RowGroup>
			<Button
				label="Create my link"
				requiresNetwork
				isLoading={creation.isPending}
				onPress={() => creation.mutate(undefined, { onError: showErrorToast })}
			/>
		</>
	);
}

/** The subscription to the whole schedule of `group`, or without one to the user's own calls. */
export default function SubscriptionSheet({ group, onClose }) {
	const query = useFeed(group?.id);
	return (
		<Sheet
			title="Add to your calendar"
			subtitle={group ? `Everyone’s call in ${group.name}` : 'Your call in all of your groups'}
			query={query}
			onClose={onClose}
		>
			<QueryView query={query} skeleton={<ListSkeleton rowCount={4} />}>
				{({ link }) => (
					<ScrollContent className="gap-3 pb-3">
						{link ? (
							<SubscriptionLink groupId={group?.id} link={link} />
						) : (
							<SubscriptionIntroduction groupId={group?.id} />
						)}
					</ScrollContent>
				)}
			</QueryView>
		</Sheet>
	);
}
