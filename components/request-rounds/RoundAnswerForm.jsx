import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import TimeOffList from '@/components/time-off/TimeOffList';
import TimeOffSheet from '@/components/time-off/TimeOffSheet';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { DateRangePicker } from '@/components/ui/date-range-picker';
import { Footer } from '@/components/ui/footer';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useAnswerRequestRound, useRoundDays } from '@/hooks/requestRounds';
import { useTimeOff } from '@/hooks/timeOff';
import { formatDateRange } from '@/lib/dates';
import { buildDayNotes, formatDeadline } from '@/lib/requestRounds';
import { showErrorToast, showToast } from '@/state/toasts';

import AnswersRow from './AnswersRow';

function DoneButton({ round }) {
	const answer = useAnswerRequestRound();
	const reportAnswer = () => showToast('Schedulers can see that you’re done');
	return (
		<Button
			label="Done"
			icon={Check}
			requiresNetwork
			isLoading={answer.isPending}
			onPress={() => answer.mutateAsync(round.id).then(reportAnswer, showErrorToast)}
		/>
	);
}

function formatInstruction({ isOverdue, viewerStatus }) {
	const step =
		viewerStatus === 'answered'
			? 'You’re done, and can still add days'
			: 'Tap days to add time out or a wish';
	return isOverdue ? `${step}. They are marked late.` : `${step}.`;
}

/** The round's calendar, the viewer's entries in its months, and Done. */
export default function RoundAnswerForm({ round }) {
	const { viewer } = useCurrentGroup();
	const daysQuery = useRoundDays(round.id);
	const entriesQuery = useTimeOff({ roundId: round.id, memberId: viewer.id });
	const [dates, setDates] = useState(null);
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	const renderHeader = (days) => (
		<>
			<RowGroup>
				<ListRow title={formatDeadline(round)} subtitle={formatInstruction(round)} />
				{round.answers && <AnswersRow round={round} />}
			</RowGroup>
			<DateRangePicker notesByDate={buildDayNotes(days)} value={dates} onChange={setDates} />
			<Text variant="caption">
				“2 out” counts colleagues who are away or have asked for no call. Your days are outlined.
			</Text>
		</>
	);
	const selectionButtons = dates && (
		<View className="flex-row gap-2">
			<Button label="Clear" variant="secondary" className="px-6" onPress={() => setDates(null)} />
			<Button
				label={`Add ${formatDateRange(dates.startDate, dates.endDate)}`}
				className="flex-1"
				requiresNetwork
				onPress={() => setIsSheetOpen(true)}
			/>
		</View>
	);
	const footer =
		selectionButtons ?? (round.viewerStatus === 'waiting' && <DoneButton round={round} />);

	const renderContent = (days) => (
		<>
			<TimeOffList
				query={entriesQuery}
				header={renderHeader(days)}
				onRefresh={() => Promise.all([daysQuery.refetch(), entriesQuery.refetch()])}
			/>
			{footer && <Footer>{footer}</Footer>}
		</>
	);

	return (
		<>
			<QueryView query={daysQuery}>
				{(days) => <QueryView query={entriesQuery}>{() => renderContent(days)}</QueryView>}
			</QueryView>
			{isSheetOpen && (
				<TimeOffSheet
					dates={dates}
					onSaved={() => setDates(null)}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
