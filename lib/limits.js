import { formatDays, sortDays } from './dayTypes';
import { formatCount, formatList } from './text';

const SINGULAR_BY_UNIT = { calls: 'call', points: 'point', weekends: 'weekend' };
const MAX_NAMED_MEMBER_COUNT = 3;

function formatPeriod({ period, periodLength }) {
	if (period === 'month' || period === 'year') {
		return `a ${period}`;
	}
	const singular = period === 'days' ? 'day' : 'week';
	return periodLength === 1 ? `a ${singular}` : `in any ${periodLength} ${period}`;
}

/** Returns "at most 1 weekend a month". `currentGroup` is the value of `useCurrentGroup()`. */
export function formatLimitAmount(limit, { positionsById }) {
	const positionNames = limit.positionIds.map((id) => positionsById[id]?.name ?? '…');
	const parts = [
		`at most ${formatCount(limit.maxCount, SINGULAR_BY_UNIT[limit.unit])}`,
		limit.days.length > 0 && `on ${formatDays(sortDays(limit.days))}`,
		positionNames.length > 0 && `in ${formatList(positionNames)}`,
		formatPeriod(limit),
	];
	return parts.filter(Boolean).join(' ');
}

function formatSubject(memberIds, getMember) {
	if (memberIds.length === 0) {
		return 'Everyone takes';
	}
	if (memberIds.length > MAX_NAMED_MEMBER_COUNT) {
		return `${memberIds.length} members each take`;
	}
	const names = formatList(memberIds.map((id) => getMember(id).displayName));
	return memberIds.length === 1 ? `${names} takes` : `${names} each take`;
}

/** Returns "Everyone takes at most 3 calls in any 14 days". */
export function formatLimit(limit, currentGroup) {
	const subject = formatSubject(limit.memberIds, currentGroup.getMember);
	return `${subject} ${formatLimitAmount(limit, currentGroup)}`;
}
