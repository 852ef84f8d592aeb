import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import CalendarSubscriptionButton from '@/components/exports/CalendarSubscriptionButton';
import CallActionsSheet from '@/components/swaps/CallActionsSheet';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCurrentMinute } from '@/hooks/clock';
import { useMySchedule } from '@/hooks/schedules';
import { groupCallsByMonth } from '@/lib/mySchedule';
import { hasShiftEnded, isShiftInProgress } from '@/lib/shifts';

import CallRow from './CallRow';
import NextCallCard from './NextCallCard';

function CallList({ schedule, onRefresh, onCallPress }) {
	const now = useCurrentMinute();
	const calls = schedule.calls.filter((call) => !hasShiftEnded(call.shift, now));
	const groupIds = [...new Set(schedule.calls.map((call) => call.groupId))].sort();
	return (
		<CardList
			sections={groupCallsByMonth(calls)}
			keyExtractor={({ positionId, date }) => positionId + date}
			header={calls.length > 0 && <NextCallCard call={calls[0]} now={now} />}
			renderRow={(call, section) => (
				<CallRow
					call={call}
					groupIndex={groupIds.indexOf(call.groupId)}
					isInProgress={isShiftInProgress(call.shift, now)}
					hasDraftLabel={call.isDraft && !section.isDraft}
					onPress={() => onCallPress(call)}
				/>
			)}
			empty={
				<EmptyState
					icon={CalendarCheck}
					title="No call coming up"
					message="Your calls in all of your groups appear here once they are scheduled."
				/>
			}
			onRefresh={onRefresh}
		/>
	);
}

/** Needs no current group. `screenProps` are those of Screen, for the route outside the tabs. */
export default function MyScheduleScreen({ screenProps }) {
	const query = useMySchedule();
	const [selectedCall, setSelectedCall] = useState(null);
	return (
		<Screen
			title="My schedule"
			action={<CalendarSubscriptionButton />}
			query={query}
			{...screenProps}
		>
			<QueryView query={query}>
				{(schedule) => (
					<CallList schedule={schedule} onRefresh={query.refetch} onCallPress={setSelectedCall} />
				)}
			</QueryView>
			{selectedCall && (
				<CallActionsSheet
					groupId={selectedCall.groupId}
					positionId={selectedCall.positionId}
					date={selectedCall.date}
					onClose={() => setSelectedCall(null)}
				/>
			)}
		</Screen>
	);
}
