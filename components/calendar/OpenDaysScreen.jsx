import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import CoverSheet from '@/components/covers/CoverSheet';
import GroupScreen from '@/components/groups/GroupScreen';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentMinute } from '@/hooks/clock';
import { useOpenDays } from '@/hooks/schedules';
import { formatDate, formatMonth } from '@/lib/dates';
import { groupIntoSections } from '@/lib/sections';
import { formatShiftInterval, hasShiftEnded } from '@/lib/shifts';
import { formatCount, joinParts } from '@/lib/text';

import DateColumn from './DateColumn';
import DaySheet from './DaySheet';

const getSectionTitle = ({ date, monthStatus }) =>
	joinParts(formatMonth(date), monthStatus === 'complete' ? 'Final' : 'Draft');

const openMonth = (month) => router.navigate({ pathname: '/', params: { month } });

/** The Day Sheet edits only a draft, and assigns the whole shift. */
const needsCover = ({ monthStatus, assignment }) =>
	monthStatus === 'complete' || assignment.segments.length > 1;

function AssignmentSheet({ call, onClose }) {
	const { groupId } = useCurrentGroup();
	const { date, assignment } = call;
	return needsCover(call) ? (
		<CoverSheet
			groupId={groupId}
			positionId={assignment.positionId}
			date={date}
			onClose={onClose}
		/>
	) : (
		<DaySheet date={date} initialPositionId={assignment.positionId} onClose={onClose} />
	);
}

function OpenCallRow({ call, onAssign }) {
	const { date, assignment } = call;
	const { group, positionsById } = useCurrentGroup();
	const now = useCurrentMinute();
	const intervals = assignment.segments
		.filter((segment) => !segment.memberId && !hasShiftEnded(segment, now))
		.map((segment) => formatShiftInterval({ date, shift: segment }, group.timeZone));
	const label = needsCover(call) ? 'Get cover' : 'Assign';
	return (
		<ListRow
			title={group.positions.length > 1 ? positionsById[assignment.positionId]?.name : 'Open'}
			subtitle={intervals.join(', ')}
			leading={<DateColumn date={date} />}
			action={
				<Button
					label={label}
					aria-label={`${label} ${formatDate(date)}`}
					variant="link"
					requiresNetwork
					onPress={onAssign}
				/>
			}
		/>
	);
}

function OpenDaysList({ openDays: { callCount, firstCalls, unfilledMonth }, onAssign, onRefresh }) {
	const unlistedCount = callCount - firstCalls.length;
	const unfilledMonthRow = unfilledMonth && (
		<RowGroup>
			<ListRow
				title={`${formatDate(unfilledMonth, 'MMMM')} has no calls yet`}
				subtitle="Open it to fill the month"
				hasChevron
				onPress={() => openMonth(unfilledMonth)}
			/>
		</RowGroup>
	);
	const emptyState = (
		<EmptyState
			icon={CalendarCheck}
			title="No open days"
			message="Every upcoming call has someone, in each month that is filled or final."
		>
			<Button label="Open Calendar" onPress={() => router.navigate('/')} />
		</EmptyState>
	);
	return (
		<CardList
			sections={groupIntoSections(firstCalls, getSectionTitle)}
			keyExtractor={({ date, assignment }) => date + assignment.positionId}
			renderRow={(call) => <OpenCallRow call={call} onAssign={() => onAssign(call)} />}
			header={unfilledMonthRow}
			footer={
				unlistedCount > 0 ? (
					<Callout
						message={`${formatCount(unlistedCount, 'later call')} will be listed as you fill these.`}
					/>
				) : null
			}
			empty={unfilledMonth ? null : emptyState}
			onRefresh={onRefresh}
		/>
	);
}

export default function OpenDaysScreen() {
	const canEdit = useCurrentGroup().hasPermission('edit_schedule');
	const query = useOpenDays();
	const [editedCall, setEditedCall] = useState(null);
	return (
		<GroupScreen title="Open days" backHref="/more" query={query}>
			{canEdit ? (
				<QueryView query={query}>
					{(openDays) => (
						<OpenDaysList openDays={openDays} onAssign={setEditedCall} onRefresh={query.refetch} />
					)}
				</QueryView>
			) : (
				<EmptyState
					icon={Lock}
					title="For schedulers"
					message="The Owner and Schedule Editors fill open days. The Calendar shows them in red."
				/>
			)}
			{editedCall && <AssignmentSheet call={editedCall} onClose={() => setEditedCall(null)} />}
		</GroupScreen>
	);
}
