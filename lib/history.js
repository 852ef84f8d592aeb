// The user's wording of the history. `currentGroup` is the value of `useCurrentGroup()`.
import { formatDate, formatDateRange, formatFullDate, formatMonth, formatTimeOfDay } from './dates';
import { formatCount, formatList, joinParts } from './text';

export const CHANGE_KIND_LABELS = {
	autofill: 'Auto-fill',
	manual: 'Manual edit',
	swap: 'Swap',
	import: 'Import',
	removal: 'Removal',
	merge: 'Calls given back in a merge',
	retirement: 'Position retired',
	settings: 'Settings changed',
	cover: 'Cover',
};

const SETTING_LABELS = {
	shift_start: 'hand-off time',
	time_zone: 'time zone',
	holidays: 'holidays',
	uses_observed_holidays: 'observed holiday dates',
	shifts: 'hours',
	skips_holidays: 'call on holidays',
	blocks: 'days taken together',
	points: 'points',
};

const SKIP_REASON_PHRASES = {
	changed_since: 'changed since',
	month_complete: 'in a final month',
	shift_started: 'already worked or under way',
	member_removed: 'that would go back to a former member',
	position_retired: 'that the position no longer has',
};

export function formatChangeSetTitle({ kind, month, undoneKind }) {
	switch (kind) {
		case 'lock':
			return `${formatMonth(month)} marked complete`;
		case 'unlock':
			return `${formatMonth(month)} unlocked`;
		case 'undo':
			return `${CHANGE_KIND_LABELS[undoneKind]} undone`;
		default:
			return CHANGE_KIND_LABELS[kind];
	}
}

/** Returns false for a group's only position. The undo of an import can delete a position. */
function formatPositionName(positionId, { group, positionsById }) {
	const position = positionsById[positionId];
	return position ? group.positions.length > 1 && position.name : 'Removed position';
}

/** Returns what a change of settings or a retirement applied to, and from when; else null. */
export function formatChangeScope({ kind, settingNames, effectiveDate, positionId }, currentGroup) {
	const positionName = positionId && formatPositionName(positionId, currentGroup);
	const dates = effectiveDate ? `from ${formatFullDate(effectiveDate)}` : 'for every date';
	if (kind === 'retirement') {
		return `No ${positionName} call ${dates}`;
	}
	if (settingNames?.includes('start_date')) {
		return joinParts(positionName, `First day moved to ${formatFullDate(effectiveDate)}`);
	}
	if (kind === 'settings') {
		const labels = settingNames.map((name) => SETTING_LABELS[name] ?? 'other settings');
		return joinParts(positionName, `New ${formatList(labels)} ${dates}`);
	}
	return null;
}

export const formatActor = ({ actorMemberId }, { getMember }) =>
	actorMemberId ? `By ${getMember(actorMemberId).displayName}` : 'Automatic';

/** With several positions a day has several slots, so they are counted as calls. */
export const formatSlotCount = (slotCount, { group }) =>
	formatCount(slotCount, group.positions.length > 1 ? 'call' : 'day');

/** Returns "30 days · Jun 1 – 30, 2027". */
export function formatChangeSummary({ changeCount, firstChanges, lastDate }, currentGroup) {
	if (changeCount === 0) {
		return 'Time Out only';
	}
	const firstDate = firstChanges[0].date;
	const year = formatDate(lastDate, 'yyyy');
	const dates = firstDate.startsWith(year)
		? `${formatDateRange(firstDate, lastDate)}, ${year}`
		: `${formatDate(firstDate, 'MMM yyyy')} – ${formatDate(lastDate, 'MMM yyyy')}`;
	const namesPosition = firstChanges.some(({ positionId }) =>
		formatPositionName(positionId, currentGroup),
	);
	return joinParts(formatCount(changeCount, namesPosition ? 'call' : 'day'), dates);
}

export function formatChangedSlot({ date, positionId }, currentGroup) {
	const positionName = formatPositionName(positionId, currentGroup);
	return joinParts(formatDate(date, 'EEE, MMM d, yyyy'), positionName);
}

export function formatReassignment({ previousMemberId, newMemberId }, { getMember }) {
	const formatAssignee = (memberId) => (memberId ? getMember(memberId).displayName : 'Open');
	return `${formatAssignee(previousMemberId)} → ${formatAssignee(newMemberId)}`;
}

function formatCoverChange({ kind, memberId, startTime, endTime }, holderId, { getMember }) {
	const verb = { added: 'covers', changed: 'now covers', removed: 'no longer covers' }[kind];
	const parts = [
		`${getMember(memberId).displayName} ${verb}`,
		holderId && holderId !== memberId && `for ${getMember(holderId).displayName}`,
		startTime && `from ${formatTimeOfDay(startTime)}`,
		endTime && `until ${formatTimeOfDay(endTime)}`,
	];
	return parts.filter(Boolean).join(' ');
}

/** Returns a line for the slot's change of holder, if it has one, and for each change of a cover. */
export function listChangeLines(change, currentGroup) {
	const { previousMemberId, newMemberId, coverChanges } = change;
	const hasNewHolder = previousMemberId !== newMemberId || coverChanges.length === 0;
	return [
		...(hasNewHolder ? [formatReassignment(change, currentGroup)] : []),
		...coverChanges.map((cover) =>
			formatCoverChange(
				cover,
				cover.kind === 'removed' ? previousMemberId : newMemberId,
				currentGroup,
			),
		),
	];
}

/** Returns what an undo removes besides calls, as in "3 members and 1 Time Out entry"; else "". */
export const formatUndoRemovals = ({
	removedPositionCount,
	removedMemberCount,
	removedTimeOffCount,
}) =>
	formatList(
		[
			removedPositionCount > 0 && formatCount(removedPositionCount, 'position'),
			removedMemberCount > 0 && formatCount(removedMemberCount, 'member'),
			removedTimeOffCount > 0 &&
				formatCount(removedTimeOffCount, 'Time Out entry', 'Time Out entries'),
		].filter(Boolean),
	);

export const formatPositionStart = ({ positionId, startDate }, { positionsById }) =>
	`The first day of ${positionsById[positionId]?.name} becomes ${formatFullDate(startDate)}.`;

export const formatUndoSkip = ({ reason, slotCount }, currentGroup) =>
	`${formatSlotCount(slotCount, currentGroup)} ${SKIP_REASON_PHRASES[reason]}`;
