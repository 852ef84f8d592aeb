// Decides which chips each cell of the month grid shows, and which of them join into a block's bar.
import { parseISO } from 'date-fns/parseISO';

import { isOpen, listCallMemberIds } from './days';

const MAX_CHIP_COUNT = 2;
const SUNDAY = 0;

export const listPositionIds = (days) => [
	...new Set(days.flatMap((day) => day.assignments.map(({ positionId }) => positionId))),
];

/** Returns the first items and, in place of the last of them, a later one that `isPreferred`. */
function selectFirstItems(items, isPreferred) {
	const index = items.findIndex(isPreferred);
	return index < MAX_CHIP_COUNT
		? items.slice(0, MAX_CHIP_COUNT)
		: [...items.slice(0, MAX_CHIP_COUNT - 1), items[index]];
}

/** While all positions fit, each keeps its row, which is undefined on a day without its slot. */
function selectRows({ assignments }, positionIds, memberId) {
	if (positionIds.length > MAX_CHIP_COUNT) {
		return selectFirstItems(assignments, (item) => listCallMemberIds(item).includes(memberId));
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
export function buildMonthChips(days, positionIds, memberId) {
	const rowsByDay = days.map((day) => selectRows(day, positionIds, memberId));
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
				memberIds: selectFirstItems(memberIds, (id) => id === preferredId),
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
