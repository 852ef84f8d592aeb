import { formatDate, formatDateRange } from './dates';
import { formatLimitAmount } from './limits';
import { formatCount } from './text';

const TIME_OFF_PREFIXES = {
	vacation: 'On vacation',
	out: 'Out',
	cme: 'At CME',
	no_call: 'No call',
};

function formatExceededLimit({ limitId }, { isAssigned, currentGroup }) {
	const limit = currentGroup?.group.limits.find(({ id }) => id === limitId);
	const suffix = limit ? `: ${formatLimitAmount(limit, currentGroup)}` : '';
	return `${isAssigned ? 'Over' : 'Would go over'} a limit${suffix}`;
}

const FORMATTERS = {
	member_removed: () => 'No longer in the group; needs cover',
	not_eligible: () => 'Doesn’t take this position',
	no_call_share: () => 'Not taking call on this date',
	time_off: ({ timeOffType, startDate, endDate }) =>
		`${TIME_OFF_PREFIXES[timeOffType]} ${endDate ? formatDateRange(startDate, endDate) : 'on this day'}`,
	external_call: () => 'On call at another site',
	other_position: ({ positionId }, { positionsById, isAssigned }) =>
		`${isAssigned ? 'Also' : 'Already'} ${positionsById[positionId]?.name ?? 'on call'} on this day`,
	rest_hours: ({ amount, limit, positionId }, { positionsById }) =>
		`Only ${formatCount(amount, 'hour')} between this and ${positionsById[positionId]?.name ?? 'a call at another site'} (minimum\u00A0${limit})`,
	consecutive_limit: ({ dayCount, limit }, { isAssigned }) =>
		`${isAssigned ? '' : 'Would be '}${dayCount} days in a row (limit\u00A0${limit})`,
	limit_exceeded: formatExceededLimit,
	short_rest: ({ dayCount, limit }) =>
		`Only ${formatCount(dayCount, 'day')} between calls (minimum\u00A0${limit})`,
	time_off_eve: () => 'Time out starts the next morning',
	split_block: () => 'Splits the block',
};

/**
 * Returns the user's wording of a ConflictResponse. `isAssigned`: the member already has the call.
 * With `currentGroup`, an exceeded limit is described.
 * An installed app can be older than the server, so `kind` can be unknown.
 */
export const formatConflict = (
	conflict,
	positionsById,
	{ isAssigned = false, currentGroup } = {},
) =>
	FORMATTERS[conflict.kind]?.(conflict, { positionsById, isAssigned, currentGroup }) ??
	'Breaks a group rule';

/** Returns the wording of each conflict that `memberId` has in a call. */
export const formatMemberConflicts = ({ conflicts = [] }, memberId, currentGroup) =>
	conflicts
		.filter((conflict) => conflict.memberId === memberId)
		.map((conflict) =>
			formatConflict(conflict, currentGroup.positionsById, { isAssigned: true, currentGroup }),
		);

/** Returns "Nov 17, Ben Lindqvist: On vacation Nov 15 – 19" for each member with a conflict in `call`. */
export function describeCallConflicts(date, call, currentGroup) {
	const memberIds = new Set(call.conflicts.map(({ memberId }) => memberId));
	return [...memberIds].map((memberId) => {
		const reasons = formatMemberConflicts(call, memberId, currentGroup).join('; ');
		return `${formatDate(date, 'MMM d')}, ${currentGroup.getMember(memberId).displayName}: ${reasons}`;
	});
}

export const formatAssignedConflicts = (conflicts, positionsById) =>
	conflicts.map((conflict) => formatConflict(conflict, positionsById, { isAssigned: true }));
