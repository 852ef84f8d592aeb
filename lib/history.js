// The user's wording of the history. `currentGroup` is the value of `useCurrentGroup()`.
import { formatDate, formatDateRange, formatMonth } from './dates';
import { formatCount, joinParts } from './text';

export const CHANGE_KIND_LABELS = {
	autofill: 'Auto-fill',
	manual: 'Manual edit',
	swap: 'Swap',
	import: 'Import',
	removal: 'Removal',
	retirement: 'Position retired',
	settings: 'Settings changed',
	cover: 'Cover',
};

const SKIP_REASON_PHRASES = {
	changed_since: 'changed since',
	month_complete: 'in a final month',
	shift_started: 'already worked or under way',
	member_removed: 'that would go back to a former member',
	position_retired: 'in a retired position',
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

export const formatActor = ({ actorMemberId }, { getMember }) =>
	actorMemberId ? `By ${getMember(actorMemberId).displayName}` : 'Automatic';

/** With several positions a day has several slots, so they are counted as calls. */
export const formatSlotCount = (slotCount, { group }) =>
	formatCount(slotCount, group.positions.length > 1 ? 'call' : 'day');

/** Returns "30 days · Jun 1 – 30, 2027". */
export function formatChangeSummary({ changeCount, firstChanges, lastDate }, currentGroup) {
	const firstDate = firstChanges[0].date;
	const year = formatDate(lastDate, 'yyyy');
	const dates = firstDate.startsWith(year)
		? `${formatDateRange(firstDate, lastDate)}, ${year}`
		: `${formatDate(firstDate, 'MMM yyyy')} – ${formatDate(lastDate, 'MMM yyyy')}`;
	return joinParts(formatSlotCount(changeCount, currentGroup), dates);
}

export function formatChangedSlot({ date, positionId }, { group, positionsById }) {
	const positionName = group.positions.length > 1 && positionsById[positionId]?.name;
	return joinParts(formatDate(date, 'EEE, MMM d, yyyy'), positionName);
}

export function formatReassignment({ previousMemberId, newMemberId }, { getMember }) {
	const formatAssignee = (memberId) => (memberId ? getMember(memberId).displayName : 'Open');
	return `${formatAssignee(previousMemberId)} → ${formatAssignee(newMemberId)}`;
}

export const formatUndoSkip = ({ reason, slotCount }, currentGroup) =>
	`${formatSlotCount(slotCount, currentGroup)} ${SKIP_REASON_PHRASES[reason]}`;
