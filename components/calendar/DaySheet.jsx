import { useQueryClient } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/callout';
import { ChipPicker } from '@/components/ui/chip-picker';
import { SaveButton } from '@/components/ui/editor-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { showOverwriteToast } from '@/hooks/overwriteToast';
import { useCandidates, useMonth, useUpdateAssignments } from '@/hooks/schedules';
import { formatDate, getMonthOfDate } from '@/lib/dates';
import { hasConflict, isOpen } from '@/lib/days';
import { formatApiError } from '@/lib/errors';
import { formatShiftInterval } from '@/lib/shifts';
import { joinParts } from '@/lib/text';

import CandidateList from './CandidateList';
import WeekendBlockSwitch from './WeekendBlockSwitch';

function DayEditor({ day, subtitle, onClose, ...sheetProps }) {
	const { date, assignments } = day;
	const { groupId, positionsById } = useCurrentGroup();
	const queryClient = useQueryClient();
	const update = useUpdateAssignments();
	const [positionId, setPositionId] = useState(
		(assignments.find(isOpen) ?? assignments.find(hasConflict) ?? assignments[0]).positionId,
	);
	const [includesBlock, setIncludesBlock] = useState(true);
	// The unsaved member id of each position that the editor has touched; null leaves it open.
	const [choices, setChoices] = useState({});
	const query = useCandidates({ positionId, date, includesBlock });
	const positionName = assignments.length > 1 && positionsById[positionId]?.name;
	const isOverwritten = update.error?.code === 'later_save_won';

	function handleSaveError(error) {
		if (error.code === 'later_save_won') {
			showOverwriteToast(queryClient, groupId, error.parameters);
			onClose();
		}
	}

	function saveChoices() {
		const inputs = Object.entries(choices).map(([chosenPositionId, memberId]) => ({
			positionId: chosenPositionId,
			date,
			memberId,
			includesBlock,
		}));
		update.mutate(inputs, { onSuccess: () => onClose(), onError: handleSaveError });
	}

	const saveButton = (
		<SaveButton
			disabled={Object.keys(choices).length === 0}
			isLoading={update.isPending}
			onPress={saveChoices}
		/>
	);
	return (
		<Sheet
			subtitle={joinParts(positionName, subtitle)}
			isFullHeight
			action={saveButton}
			query={query}
			onClose={onClose}
			{...sheetProps}
		>
			<View className="gap-1 px-4">
				{update.isError && !isOverwritten && (
					<Callout variant="error" message={formatApiError(update.error)} />
				)}
				{assignments.length > 1 && (
					<ChipPicker
						label="Position"
						options={assignments.map((item) => ({
							value: item.positionId,
							label: positionsById[item.positionId]?.name,
						}))}
						value={positionId}
						onChange={setPositionId}
					/>
				)}
			</View>
			<QueryView query={query}>
				{({ blockDates, candidates, latestChange }) => (
					<CandidateList
						key={positionId}
						blockSwitch={
							blockDates.length > 1 && (
								<WeekendBlockSwitch
									blockDates={blockDates}
									value={includesBlock}
									onChange={setIncludesBlock}
								/>
							)
						}
						date={date}
						assignment={assignments.find((item) => item.positionId === positionId)}
						candidates={candidates}
						latestChange={latestChange}
						choices={choices}
						isBlock={includesBlock && blockDates.length > 1}
						onChoose={(memberId) => setChoices({ ...choices, [positionId]: memberId })}
					/>
				)}
			</QueryView>
		</Sheet>
	);
}

/** Assigns the positions of `date`, whose month has already loaded. */
export default function DaySheet({ date, onClose }) {
	const { group } = useCurrentGroup();
	const day = useMonth(getMonthOfDate(date)).data?.days.find((item) => item.date === date);
	if (!day) {
		return null;
	}
	const sheetProps = {
		title: formatDate(date, 'EEEE, MMM d'),
		subtitle: joinParts(...day.holidayLabels, formatShiftInterval(day, group.timeZone)),
		permission: 'edit_schedule',
		onClose,
	};
	if (day.assignments.length === 0) {
		return (
			<Sheet {...sheetProps}>
				<EmptyState
					icon={CalendarOff}
					title="No call on this day"
					message="None of the group’s positions is in use on this date."
				/>
			</Sheet>
		);
	}
	// The key discards the choices if a position is added or retired while the sheet is open.
	const positionIds = day.assignments.map(({ positionId }) => positionId);
	return <DayEditor key={positionIds.join()} day={day} {...sheetProps} />;
}
