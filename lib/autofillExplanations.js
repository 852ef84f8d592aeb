// Words the facts of an AutofillProposal. An explanation is `{ tone, text, details? }`, where
// `details` is a list that continues `text` after a colon.
import { formatDate, formatDateRange } from './dates';
import { formatDays } from './dayTypes';
import { formatCount } from './text';

// Each continues "everyone …".
const OPEN_DAY_CAUSES = {
	no_call_share: 'is not taking call',
	time_off: 'has time out',
	external_call: 'is on call at another site',
	other_position: 'has another position',
	rest_hours: 'would have too little rest',
	consecutive_limit: 'would have too many days in a row',
};

const HOLIDAY_SUFFIXES = {
	oldest: ', the longest ago',
	others_unavailable: '; those due before are unavailable',
	others_at_cap: '; those due before have had their share of holidays',
	other_rules: '; the group’s other rules ruled out those due before',
};

const RELAXATION_TITLES = {
	split_block: 'Block split',
	adjoining_blocks: 'Two blocks in a row, to avoid an open day',
	limit_exceeded: 'Above a limit',
	short_rest: 'Fewer days between calls than the minimum',
	holiday_above_cap: 'More holidays than the yearly limit',
	time_off_eve: 'On call the night before time out',
};

const EXCLUSION_LABELS = {
	no_call_share: 'not taking call',
	no_position: 'no position',
	unavailable: 'unavailable all month',
};

const formatShortDate = (date) => formatDate(date, 'MMM d');

function formatRequestDates({ startDate, endDate, days }) {
	const dates = endDate
		? formatDateRange(startDate, endDate)
		: `from ${formatShortDate(startDate)}`;
	return days.length > 0 ? `${formatDays(days)}, ${dates}` : dates;
}

const isProposed = (day) => day.origin === 'proposed';

const isUnfilled = (day) => isProposed(day) && !day.memberId;

const listDays = (month) => month.positions.flatMap((position) => position.days);

const listRelaxations = (month) => month.positions.flatMap((position) => position.relaxations);

const listKeptConflicts = (month) =>
	listDays(month).filter((day) => day.origin === 'kept' && day.conflictKinds.length > 0);

export const hasProposedDay = (month) => listDays(month).some(isProposed);

const hasProblem = (month) => listDays(month).some(isUnfilled) || listRelaxations(month).length > 0;

function formatSpread({ kind, minCallCount, maxCallCount }) {
	const conjunction = kind === 'even' ? 'or' : 'to';
	const prefix = minCallCount === maxCallCount ? '' : `${minCallCount} ${conjunction} `;
	const suffix = kind === 'by_share' ? ' by call share' : '';
	return `${prefix}${formatCount(maxCallCount, 'call')} each${suffix}`;
}

function explainCoverage({ days, spread }) {
	const coveredCount = days.filter((day) => day.memberId).length;
	const isCovered = coveredCount === days.length;
	const coverage = `${isCovered ? 'All' : `${coveredCount} of`} ${formatCount(days.length, 'day')}`;
	return [
		{
			tone: isCovered ? 'success' : 'info',
			text: `${coverage} covered${spread ? `, ${formatSpread(spread)}` : ''}`,
		},
		spread?.kind === 'uneven' && {
			tone: 'info',
			text: `Uneven because of time out, assigned days or group rules${spread.hasLaterMonth ? '; later months take it into account' : ''}`,
		},
	];
}

function explainHoliday({ label, memberId, reason, lastYear }, { getMember }) {
	const prefix = `${label}: ${getMember(memberId).displayName}`;
	if (reason === 'kept') {
		return { tone: 'info', text: `${prefix}, already assigned` };
	}
	const history = lastYear
		? `last had it in ${lastYear}${HOLIDAY_SUFFIXES[reason]}`
		: 'has never had it';
	return { tone: reason === 'oldest' ? 'success' : 'info', text: `${prefix}, who ${history}` };
}

function explainPosition(position, currentGroup) {
	const { preferredDayCount, rankedDayCount } = position;
	const verb = preferredDayCount === 1 ? 'is' : 'are';
	return [
		...explainCoverage(position),
		...position.holidays.map((holiday) => explainHoliday(holiday, currentGroup)),
		rankedDayCount > 0 && {
			tone: preferredDayCount > 0 ? 'success' : 'info',
			text: `${preferredDayCount} of ${formatCount(rankedDayCount, 'weekday')} ${verb} a top-two choice`,
		},
	];
}

function explainOpenDays(month, { positionsById }) {
	return month.positions.map(({ positionId, days }) => {
		const openDays = days.filter(isUnfilled);
		const causes = Object.entries(OPEN_DAY_CAUSES)
			.filter(([kind]) => openDays.some((day) => day.conflictKinds.includes(kind)))
			.map(([, cause]) => cause);
		const reason = causes.length > 0 ? `everyone ${causes.join(' or ')}` : 'nobody takes this call';
		const scope = month.positions.length > 1 ? ` in ${positionsById[positionId]?.name}` : '';
		return {
			tone: 'error',
			text: `${formatCount(openDays.length, 'open day')}${scope}, because ${reason}`,
			details: openDays.map((day) => formatShortDate(day.date)),
		};
	});
}

function explainMemberFacts(month, { getMember }) {
	const formatDetail = (memberId, note) => `${getMember(memberId).displayName} (${note})`;
	return [
		...Object.entries(RELAXATION_TITLES).map(([kind, text]) => ({
			tone: 'warning',
			text,
			details: listRelaxations(month)
				.filter((relaxation) => relaxation.kind === kind)
				.map(({ memberId, dates }) =>
					formatDetail(memberId, dates.map(formatShortDate).join(', ')),
				),
		})),
		{
			tone: 'warning',
			text: 'Already assigned, but unavailable',
			details: listKeptConflicts(month).map(({ memberId, date }) =>
				formatDetail(memberId, formatShortDate(date)),
			),
		},
		{
			tone: 'info',
			text: 'Requests respected, though not yet approved',
			details: month.pendingTimeOff.map((request) =>
				formatDetail(request.memberId, formatRequestDates(request)),
			),
		},
		{
			tone: 'info',
			text: 'Outside the rotation',
			details: month.excludedMembers.map(({ memberId, reason }) =>
				formatDetail(memberId, EXCLUSION_LABELS[reason]),
			),
		},
	];
}

function explainMonth(month, position, currentGroup) {
	if (month.isComplete) {
		return [{ tone: 'info', text: 'This month is final, so it stays as it is' }];
	}
	if (!hasProposedDay(month)) {
		const text = 'No open day to fill. Replace all reassigns the shifts that have not begun.';
		return [{ tone: 'info', text }];
	}
	return [
		...explainOpenDays(month, currentGroup),
		...explainPosition(position, currentGroup),
		...explainMemberFacts(month, currentGroup),
	];
}

/**
 * Returns the explanations of `position` in `month`. Apply writes the whole `proposal`, so they also
 * give the problems of the month's other positions, and name the other months that have one.
 */
export function listExplanations({ proposal, engine }, month, position, currentGroup) {
	const otherMonths = proposal.months.filter((other) => other !== month && hasProblem(other));
	return [
		...explainMonth(month, position, currentGroup),
		{
			tone: 'warning',
			text: 'Other months with open days or relaxed rules',
			details: otherMonths.map((other) => formatDate(other.month, 'MMMM')),
		},
		engine === 'fallback' && {
			tone: 'info',
			text: 'Fallback: the optimizer was unavailable, so a simpler method applied the same rules',
		},
	].filter((explanation) => explanation && explanation.details?.length !== 0);
}
