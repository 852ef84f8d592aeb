// The editor's choices for an import, and the wording of its preview.
import { formatFullDate, formatTimeOfDay } from './dates';
import { formatDays } from './dayTypes';
import { formatSlotCount } from './history';
import { formatCount, formatList } from './text';

export const EMPTY_CHOICES = {
	tasks: [],
	newPositions: [],
	names: [],
	duplicates: [],
	overwritesAssigned: false,
};

export const SKIP_REASON_LABELS = {
	month_complete: 'In a final month',
	position_retired: 'After the position was retired',
	no_slot: 'The position has no call on these dates',
	cover_outside_shift: 'A time in the file is outside the shift',
	name_skipped: 'You skipped the name',
	member_removed: 'A past member can’t take call after leaving',
};

export const getSlotKey = ({ date, positionId }) => date + positionId;

const CHOICE_KEY_GETTERS = {
	tasks: (choice) => choice.taskIndex,
	names: (choice) => choice.nameIndex,
	duplicates: getSlotKey,
};

/** Returns `choices` with `newChoices` in the list `kind`, replacing those for the same items. */
export function mergeChoices(choices, kind, newChoices) {
	const getKey = CHOICE_KEY_GETTERS[kind];
	const entries = [...choices[kind], ...newChoices].map((choice) => [getKey(choice), choice]);
	return { ...choices, [kind]: [...new Map(entries).values()] };
}

/** Returns `choices` with `taskChoice`, and with only those new positions that a task goes to. */
export function mergeTaskChoice(choices, taskChoice, newPosition) {
	const { tasks } = mergeChoices(choices, 'tasks', [taskChoice]);
	const newPositions = [...choices.newPositions, newPosition].filter(
		(position) => position && tasks.some((task) => task.positionId === position.id),
	);
	return { ...choices, tasks, newPositions };
}

/** Returns `currentGroup` with the members and positions that `preview` adds. */
export const includeAdditions = (currentGroup, { newMembers, newPositions }) => ({
	...currentGroup,
	group: { ...currentGroup.group, positions: [...currentGroup.group.positions, ...newPositions] },
	activePositions: [...currentGroup.activePositions, ...newPositions],
	positionsById: {
		...currentGroup.positionsById,
		...Object.fromEntries(newPositions.map((position) => [position.id, position])),
	},
	getMember: (id) => newMembers.find((member) => member.id === id) ?? currentGroup.getMember(id),
});

export const formatImportRange = ({ startDate, endDate }) =>
	[...new Set([startDate, endDate])].map(formatFullDate).join(' – ');

export const formatEntryCount = (count) => formatCount(count, 'entry', 'entries');

/** Describes a member of the group or of `preview.newMembers`; empty for a current member. */
export function formatMemberStatus({ isRemoved, isPast }) {
	if (isRemoved || isPast) {
		return 'Past member';
	}
	return isPast === false ? 'New member' : '';
}

export const listUndecidedNames = (preview) => preview.names.filter((name) => !name.action);

/** Returns "61 days and 3 Time Out entries" for a preview or an applied import. */
export const formatImportCounts = ({ writeCount, timeOffCount }, currentGroup) =>
	formatList(
		[
			writeCount > 0 && formatSlotCount(writeCount, currentGroup),
			timeOffCount > 0 && formatTimeOffCount(timeOffCount),
		].filter(Boolean),
	);

export const formatTimeOffCount = (count) =>
	formatCount(count, 'Time Out entry', 'Time Out entries');

/** Returns "Ben Lund covers from 12:00 PM until 3:00 PM". */
export function formatImportedCover({ memberId, startTime, endTime }, { getMember }) {
	return [
		`${getMember(memberId).displayName} covers`,
		startTime && `from ${formatTimeOfDay(startTime)}`,
		endTime && `until ${formatTimeOfDay(endTime)}`,
	]
		.filter(Boolean)
		.join(' ');
}

/** Returns "Mon to Fri: 5:00 PM – 7:00 AM" for a shift that the file's times suggest. */
export const formatImportedShift = ({ days, startTime, endTime }) =>
	`${formatDays(days)}: ${formatTimeOfDay(startTime)} – ${formatTimeOfDay(endTime)}`;

export const isTaskImported = (task) => Boolean(task.positionId ?? task.timeOffType);
