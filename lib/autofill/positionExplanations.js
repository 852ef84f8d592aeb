// Formats the facts of one PositionProposal. See explanations.js for the shape of an explanation.
import { formatCount, formatList } from '../text';
import { formatDateRuns, isCovered, isUnfilled, listMonthDays } from './days';

export const PARTLY_OPEN_TEXT = 'Nobody is on call for some hours';

// Each continues "everyone …".
const OPEN_DAY_CAUSES = {
	time_off: 'has time out',
	external_call: 'is on call at another site',
	other_position: 'has another position',
	rest_hours: 'would have too little rest',
	consecutive_limit: 'would have too many days in a row',
};
const OTHER_OPEN_DAY_CAUSE = 'is ruled out by a group rule';

const HOLIDAY_SUFFIXES = {
	oldest: ', the longest ago',
	others_unavailable: '; those due before are unavailable',
	others_at_cap: '; those due before have had their share of holidays',
	other_rules: '; the group’s other rules came first',
};
const HOLIDAY_ORIGINS = { kept: 'already assigned', pinned: 'pinned' };

/** Returns the names of the positions of `month` that count toward the tally of `position`. */
export const listTallyPositionNames = (month, position, { positionsById }) =>
	month.positions
		.filter(({ tallyId }) => tallyId === position.tallyId)
		.map(({ positionId }) => positionsById[positionId]?.name ?? '…');

function formatSpread({ kind, minCallCount, maxCallCount }, positionNames) {
	const conjunction = kind === 'even' ? 'or' : 'to';
	const prefix = minCallCount === maxCallCount ? '' : `${minCallCount} ${conjunction} `;
	const scope = positionNames.length > 1 ? ` in ${formatList(positionNames)} together` : '';
	const suffix = kind === 'by_share' ? ', by fair share' : '';
	return `${prefix}${formatCount(maxCallCount, 'call')} each${scope}${suffix}`;
}

/** Returns " in Backup", or nothing if `month` has one position. */
const formatPositionScope = (month, positionId, { positionsById }) =>
	month.positions.length > 1 ? ` in ${positionsById[positionId]?.name}` : '';

function explainCoverage(month, position, currentGroup) {
	const { positionId, days, spread } = position;
	const positionNames = listTallyPositionNames(month, position, currentGroup);
	const scope = formatPositionScope(month, positionId, currentGroup);
	const coveredCount = days.filter(isCovered).length;
	const isFull = coveredCount === days.length;
	const prefix = isFull && days.length > 1 ? 'All' : `${coveredCount} of`;
	const suffix = spread && coveredCount > 0 ? `, ${formatSpread(spread, positionNames)}` : '';
	return {
		tone: isFull ? 'success' : 'info',
		text: `${prefix} ${formatCount(days.length, 'day')} covered${scope}${suffix}`,
	};
}

function explainUnevenSpread({ days, spread }) {
	const hasBlocks = days.some((day) => day.blockStartDate);
	const causes = `${hasBlocks ? 'Whole blocks, time' : 'Time'} out, assigned days or group rules`;
	const outlook = spread.hasLaterMonth
		? 'later months take it into account'
		: 'no later month of the year is left to even it out';
	return { tone: 'info', text: `${causes} can make a month uneven; ${outlook}` };
}

function explainHoliday({ label, memberId, reason, lastYear }, { getMember }) {
	const prefix = `${label}: ${getMember(memberId).displayName}`;
	if (reason in HOLIDAY_ORIGINS) {
		return { tone: 'info', text: `${prefix}, ${HOLIDAY_ORIGINS[reason]}` };
	}
	const history = lastYear
		? `who last had it in ${lastYear}${HOLIDAY_SUFFIXES[reason] ?? ''}`
		: 'for the first time';
	return { tone: reason === 'oldest' ? 'success' : 'info', text: `${prefix}, ${history}` };
}

function explainPreferences({ preferredDayCount, rankedDayCount }) {
	const verb = preferredDayCount === 1 ? 'is' : 'are';
	return {
		tone: preferredDayCount > 0 ? 'success' : 'info',
		text: `${preferredDayCount} of ${formatCount(rankedDayCount, 'weekday')} ${verb} a top-two choice`,
	};
}

export const explainPosition = (month, position, currentGroup) => [
	explainCoverage(month, position, currentGroup),
	position.spread?.kind === 'uneven' && explainUnevenSpread(position),
	...position.holidays.map((holiday) => explainHoliday(holiday, currentGroup)),
	position.rankedDayCount > 0 && explainPreferences(position),
];

/** Returns the clause after "because" for the unfilled `days`. */
export function formatOpenDayCause(days) {
	const kinds = days.flatMap((day) => day.conflictKinds);
	const causes = new Set(kinds.map((kind) => OPEN_DAY_CAUSES[kind] ?? OTHER_OPEN_DAY_CAUSE));
	return causes.size > 0
		? `everyone who takes this call ${[...causes].join(' or ')}`
		: 'nobody takes this call then';
}

export function explainOpenDays(month, currentGroup) {
	return month.positions.map(({ positionId, days }) => {
		const openDays = days.filter(isUnfilled);
		const scope = formatPositionScope(month, positionId, currentGroup);
		return {
			tone: 'error',
			text: `${formatCount(openDays.length, 'open day')}${scope}, because ${formatOpenDayCause(openDays)}`,
			details: formatDateRuns(openDays.map((day) => day.date)),
		};
	});
}

export const explainPartlyOpenDays = (month) => ({
	tone: 'error',
	text: PARTLY_OPEN_TEXT,
	details: formatDateRuns(
		listMonthDays(month)
			.filter((day) => day.isPartlyOpen)
			.map((day) => day.date),
	),
});
