import { formatDateRange } from './dates';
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
	excluded_weekday: () => 'Never takes call on this weekday',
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
 * With `currentGroup`, an exceeded limit is spelled out.
 * An installed app can be older than the server, so `kind` can be unknown.
 */
export const formatConflict = (
	conflict,
	positionsById,
	{ isAssigned = false, currentGroup } = {},
) =>
	FORMATTERS[conflict.kind]?.(conflict, { positionsById, isAssigned, currentGroup }) ??
	'Breaks a group rule';

export const formatAssignedConflicts = (conflicts, positionsById) =>
	conflicts.map((conflict) => formatConflict(conflict, positionsById, { isAssigned: true }));
