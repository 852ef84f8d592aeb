import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import CoverSheet from '@/components/covers/CoverSheet';
import CalendarSubscriptionButton from '@/components/exports/CalendarSubscriptionButton';
import RequestRoundCards from '@/components/request-rounds/RequestRoundCards';
import CallActionsSheet from '@/components/swaps/CallActionsSheet';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCurrentMinute } from '@/hooks/clock';
import { useMarkChangesSeen, useMySchedule } from '@/hooks/mySchedule';
import { buildRows, describeSites, groupRowsByMonth } from '@/lib/mySchedule';

import CallRow from './CallRow';
import NextCallCard from './NextCallCard';

const hasSwappableCall = (row, now) =>
	row.calls.some((call) => !call.isCover && now < Date.parse(call.shift.startsAt));

function CallList({ schedule, onRefresh, onRowPress }) {
	const now = useCurrentMinute();
	const rows = buildRows([...schedule.calls, ...schedule.coveredCalls], now);
	const lostRows = buildRows(schedule.lostCalls, now);
	const [nextRow] = buildRows(schedule.calls, now);
	const sitesByGroup = describeSites([...rows, ...lostRows]);
	const lostSection = { key: 'lost', title: 'No longer yours', data: lostRows, isLost: true };
	useMarkChangesSeen(schedule.lastChangeId);
	return (
		<CardList
			sections={[lostSection, ...groupRowsByMonth(rows)]}
			header={
				<>
					<RequestRoundCards />
					{nextRow && <NextCallCard calls={nextRow.calls} now={now} />}
				</>
			}
			renderRow={(row, section) => (
				<CallRow
					row={row}
					site={sitesByGroup[row.groupId]}
					now={now}
					hasDraftLabel={row.isDraft && !section.isDraft}
					isLost={section.isLost}
					onPress={() => onRowPress({ ...row, canSwap: hasSwappableCall(row, now) })}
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
	const [selectedRow, setSelectedRow] = useState(null);
	const RowSheet = selectedRow?.canSwap ? CallActionsSheet : CoverSheet;
	return (
		<Screen
			title="My schedule"
			action={<CalendarSubscriptionButton />}
			query={query}
			{...screenProps}
		>
			<QueryView query={query}>
				{(schedule) => (
					<CallList schedule={schedule} onRefresh={query.refetch} onRowPress={setSelectedRow} />
				)}
			</QueryView>
			{selectedRow && (
				<RowSheet
					groupId={selectedRow.groupId}
					positionId={selectedRow.positionId}
					date={selectedRow.date}
					dates={selectedRow.dates}
					onClose={() => setSelectedRow(null)}
				/>
			)}
		</Screen>
	);
}
