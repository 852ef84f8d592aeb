// Decides which chips each cell of the month grid shows, and which of them join into a block's bar.
import { parseISO } from 'date-fns/parseISO';

import { isOpen, listCallMemberIds } from './days';

const MAX_MEMBERS_PER_CHIP = 2;
const SUNDAY = 0;

// For one, two, and three or more positions: the sizes of a cell, from the largest.
const CELL_SIZES = [
	[
		{ rowHeight: 66, chipHeights: [26], hasFooter: true, isCompact: false },
		{ rowHeight: 44, chipHeights: [18], hasFooter: false, isCompact: true },
	],
	[
		{ rowHeight: 78, chipHeights: [26, 18], hasFooter: true, isCompact: false },
		{ rowHeight: 58, chipHeights: [18, 18], hasFooter: false, isCompact: true },
		{ rowHeight: 48, chipHeights: [14, 14], hasFooter: false, isCompact: true },
		{ rowHeight: 45, chipHeights: [13, 13], hasFooter: false, isCompact: true },
	],
	[
		{ rowHeight: 87, chipHeights: [26, 18], hasFooter: true, isCompact: false },
		{ rowHeight: 67, chipHeights: [17, 17], hasFooter: true, isCompact: true },
		{ rowHeight: 48, chipHeights: [16], hasFooter: true, isCompact: true },
		{ rowHeight: 45, chipHeights: [14], hasFooter: true, isCompact: true },
	],
];

/** Returns the largest cell size that fits `rowHeight`, or else the smallest. */
export function selectCellSize(positionCount, rowHeight) {
	const sizes = CELL_SIZES[Math.min(Math.max(positionCount, 1), CELL_SIZES.length) - 1];
	return sizes.find((size) => size.rowHeight <= rowHeight) ?? sizes.at(-1);
}

export const listPositionIds = (days) => [
	...new Set(days.flatMap((day) => day.assignments.map(({ positionId }) => positionId))),
];

/** Returns the first `count` items; a later one that `isPreferred` replaces the last of them. */
function selectFirstItems(items, count, isPreferred) {
	const index = items.findIndex(isPreferred);
	return index < count ? items.slice(0, count) : [...items.slice(0, count - 1), items[index]];
}

/** While all positions fit, each keeps its row, which is undefined on a day without its slot. */
function selectRows({ assignments }, { positionIds, memberId, maxChipCount }) {
	if (positionIds.length > maxChipCount) {
		const hasMember = (assignment) => listCallMemberIds(assignment).includes(memberId);
		return selectFirstItems(assignments, maxChipCount, hasMember);
	}
	return positionIds.map((id) => assignments.find(({ positionId }) => positionId === id));
}

/** Returns a value that the calls of one bar share, or null for a call that joins no bar. */
function getBarKey(assignment) {
	const memberIds = assignment?.blockStartDate ? listCallMemberIds(assignment) : [];
	return memberIds.length === 1 && memberIds[0]
		? `${assignment.positionId} ${assignment.blockStartDate} ${memberIds[0]}`
		: null;
}

/**
 * Returns `{ chips, hiddenCount, hasHiddenOpenCall }` for each of the consecutive `days`. A call of
 * `memberId` always has a chip. A chip is null for an empty row, or has one or two `memberIds`.
 */
export function buildMonthChips(days, { positionIds, memberId, maxChipCount }) {
	const rowsByDay = days.map((day) => selectRows(day, { positionIds, memberId, maxChipCount }));
	return days.map((day, dayIndex) => {
		const rows = rowsByDay[dayIndex];
		const chips = rows.map((assignment, rowIndex) => {
			if (!assignment) {
				return null;
			}
			const barKey = getBarKey(assignment);
			const isJoined = (offset) =>
				barKey !== null && barKey === getBarKey(rowsByDay[dayIndex + offset]?.[rowIndex]);
			const memberIds = listCallMemberIds(assignment);
			const preferredId = memberIds.includes(null) ? null : memberId;
			return {
				memberIds: selectFirstItems(memberIds, MAX_MEMBERS_PER_CHIP, (id) => id === preferredId),
				joinsPrevious: isJoined(-1),
				joinsNext: isJoined(1),
				hasLabel: !isJoined(-1) || parseISO(day.date).getDay() === SUNDAY,
			};
		});
		const hiddenCalls = day.assignments.filter((assignment) => !rows.includes(assignment));
		return { chips, hiddenCount: hiddenCalls.length, hasHiddenOpenCall: hiddenCalls.some(isOpen) };
	});
}

/** Returns `days` with only the calls of `positionId`, or unchanged if it is null. */
export const filterDaysByPosition = (days, positionId) =>
	positionId
		? days.map((day) => ({
				...day,
				assignments: day.assignments.filter((item) => item.positionId === positionId),
			}))
		: days;
