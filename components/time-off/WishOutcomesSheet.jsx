import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Badge } from '@/components/ui/badge';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useWishOutcomes } from '@/hooks/timeOff';
import { formatDateRange } from '@/lib/dates';
import { formatDateList } from '@/lib/timeOff';
import { describeWishOutcomes, formatWishReason, isWishGranted } from '@/lib/wishes';

function renderOutcome(outcome) {
	const { type, startDate, endDate, unmetDates, reason } = outcome;
	const result = `${type === 'prefer_on' ? 'No call' : 'On call'} ${formatDateList(unmetDates)}.`;
	return (
		<ListRow
			title={formatDateRange(startDate, endDate)}
			subtitle={!isWishGranted(outcome) && `${result} ${formatWishReason(reason)}`}
			trailing={<Badge {...describeWishOutcomes([outcome])} className="bg-background" />}
		/>
	);
}

export default function WishOutcomesSheet({ entry, onClose }) {
	const { viewer, getMember } = useCurrentGroup();
	const query = useWishOutcomes(entry);
	return (
		<Sheet
			title={TIME_OFF_TYPES[entry.type].label}
			subtitle={getMember(entry.memberId).displayName}
			query={query}
			permission={entry.memberId === viewer.id ? undefined : 'edit_schedule'}
			onClose={onClose}
		>
			<QueryView query={query}>
				{(outcomes) => (
					<CardList
						sections={[{ data: outcomes }]}
						keyExtractor={({ startDate }) => startDate}
						renderRow={renderOutcome}
						empty={
							<EmptyState
								icon={CalendarClock}
								title="No result to show"
								message="A wish has a result from when its days are scheduled until a month after them."
							/>
						}
					/>
				)}
			</QueryView>
		</Sheet>
	);
}
