import { useQueryClient } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { View } from 'react-native';

import CoverButton from '@/components/covers/CoverButton';
import { Callout } from '@/components/ui/callout';
import { ChipPicker } from '@/components/ui/chip-picker';
import { SaveButton } from '@/components/ui/editor-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentMinute } from '@/hooks/clock';
import { showOverwriteToast } from '@/hooks/overwriteToast';
import { useCandidates, useMonth, useUpdateAssignments } from '@/hooks/schedules';
import { formatDate, getMonthOfDate } from '@/lib/dates';
import { hasConflict, isOpen } from '@/lib/days';
import { formatApiError } from '@/lib/errors';
import { listSaveWarnings } from '@/lib/saveWarnings';
import { formatShiftInterval } from '@/lib/shifts';
import { joinParts } from '@/lib/text';

import BlockSwitch from './BlockSwitch';
import CandidateList from './CandidateList';

function selectInitialCall(assignments, positionId) {
	const requestedCall = assignments.find((item) => item.positionId === positionId);
	return (
		requestedCall ?? assignments.find(isOpen) ?? assignments.find(hasConflict) ?? assignments[0]
	);
}

function DayEditor({ day, initialPositionId, onClose, ...sheetProps }) {
	const { date, assignments } = day;
	const currentGroup = useCurrentGroup();
	const { group, groupId, positionsById, activePositions } = currentGroup;
	const queryClient = useQueryClient();
	const now = useCurrentMinute();
	const update = useUpdateAssignments();
	const [positionId, setPositionId] = useState(
		selectInitialCall(assignments, initialPositionId).positionId,
	);
	// The unsaved member id of each position that the editor has touched; null leaves it open.
	const [choices, setChoices] = useState({});
	// By position id; a position without an entry saves its whole block.
	const [blockChoices, setBlockChoices] = useState({});
	const isBlockIncluded = (id) => blockChoices[id] ?? true;
	const includesBlock = isBlockIncluded(positionId);
	// A successful save closes the sheet, and would otherwise wait for this list to be refetched.
	const enabled = !update.isPending && !update.isSuccess;
	const query = useCandidates({ positionId, date, includesBlock }, { enabled });
	const assignment = assignments.find((item) => item.positionId === positionId);
	const inputs = Object.entries(choices).map(([id, memberId]) => ({
		positionId: id,
		date,
		memberId,
		includesBlock: isBlockIncluded(id),
	}));
	const commitments = query.data?.commitments ?? [];
	const warnings = listSaveWarnings(inputs, { day, commitments, now }, currentGroup);
	const subtitle = joinParts(
		(assignments.length > 1 || activePositions.length > 1) && positionsById[positionId]?.name,
		...day.holidayLabels,
		formatShiftInterval({ date, shift: assignment.shift }, group.timeZone),
	);
	const isOverwritten = update.error?.code === 'later_save_won';

	function handleSaveError(error) {
		if (error.code === 'later_save_won') {
			showOverwriteToast(queryClient, groupId, error.parameters);
			onClose();
		}
	}

	const { [positionId]: chosenId, ...otherChoices } = choices;
	const isReassigned = Boolean(chosenId && assignment.memberId) && chosenId !== assignment.memberId;
	const footer = (warnings.length > 0 || isReassigned) && (
		<>
			{warnings.length > 0 && <Callout variant="warning" message={warnings.join('\n')} />}
			{isReassigned && (
				<CoverButton
					date={date}
					assignment={assignment}
					label="Cover only some hours"
					sheetProps={{ initialAssigneeId: chosenId, onSent: () => setChoices(otherChoices) }}
				/>
			)}
		</>
	);
	const saveButton = (
		<SaveButton
			disabled={inputs.length === 0}
			isLoading={update.isPending}
			onPress={() =>
				update.mutate(inputs, { onSuccess: () => onClose(), onError: handleSaveError })
			}
		/>
	);
	return (
		<Sheet
			subtitle={subtitle}
			isFullHeight
			action={saveButton}
			footer={footer}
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
								<BlockSwitch
									blockDates={blockDates}
									value={includesBlock}
									onChange={(value) => setBlockChoices({ ...blockChoices, [positionId]: value })}
								/>
							)
						}
						date={date}
						assignment={assignment}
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

/** Assigns the positions of `date`, beginning with `initialPositionId` if it has a slot. */
export default function DaySheet({ date, initialPositionId, onClose }) {
	const monthQuery = useMonth(getMonthOfDate(date));
	const day = monthQuery.data?.days.find((item) => item.date === date);
	const sheetProps = {
		title: formatDate(date, 'EEEE, MMM d'),
		permission: 'edit_schedule',
		onClose,
	};
	if (!day) {
		return (
			<Sheet isFullHeight {...sheetProps}>
				<QueryView query={monthQuery} />
			</Sheet>
		);
	}
	if (day.assignments.length === 0) {
		return (
			<Sheet {...sheetProps}>
				<EmptyState
					icon={CalendarOff}
					title="No call on this day"
					message="The group’s hours, under Group settings, include no call on this date."
				/>
			</Sheet>
		);
	}
	// The key discards the choices if a position is added or retired while the sheet is open.
	const positionIds = day.assignments.map(({ positionId }) => positionId);
	return (
		<DayEditor
			key={positionIds.join()}
			day={day}
			initialPositionId={initialPositionId}
			{...sheetProps}
		/>
	);
}
