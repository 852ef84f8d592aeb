// Formats the facts of a MonthProposal that concern single members, over all of its positions.
import { getMonthOfDate } from '../dates';
import { formatLimit } from '../limits';
import { formatCount } from '../text';
import { formatPeriod } from '../timeOff';
import { formatWishReason, isWishGranted } from '../wishes';
import { formatDateRuns, listMonthDays } from './days';

const MAX_LISTED_RUN_COUNT = 3;

const RELAXATION_TITLES = {
	split_block: 'Block split',
	adjoining_blocks: 'Blocks back to back, to avoid an open day',
	limit_exceeded: 'Over a limit',
	short_rest: 'Fewer days between calls than the minimum',
	holiday_above_cap: 'More holidays than the yearly limit',
	time_off_eve: 'On call the night before time out',
};

// Each continues "Pinned, but …".
const PIN_CONFLICTS = {
	not_eligible: 'doesn’t take this position',
	no_call_share: 'not taking call then',
	time_off: 'has time out',
	external_call: 'on call at another site',
	other_position: 'also has another position',
	rest_hours: 'too little rest between shifts',
	consecutive_limit: 'too many days in a row',
	limit_exceeded: 'over a limit',
	short_rest: 'too few days between calls',
	time_off_eve: 'time out starts the next morning',
	split_block: 'splits a block',
};

const EXCLUSION_LABELS = {
	no_call_share: 'not taking call',
	no_position: 'no position',
	unavailable: 'unavailable all month',
};

const formatDetail = (memberId, note, { getMember }) =>
	`${getMember(memberId).displayName} (${note})`;

/** Returns the wording of each conflict of a kept or pinned day that has a member. */
export function listDayWarnings({ origin, conflictKinds }) {
	if (origin === 'pinned') {
		return conflictKinds.map(
			(kind) => `Pinned, but ${PIN_CONFLICTS[kind] ?? 'breaks a group rule'}`,
		);
	}
	return origin === 'kept' && conflictKinds.length > 0 ? ['Already assigned, but unavailable'] : [];
}

function formatRelaxation({ kind, limitId }, currentGroup) {
	const limit = currentGroup.group.limits.find(({ id }) => id === limitId);
	return limit
		? `Over the limit “${formatLimit(limit, currentGroup)}”`
		: (RELAXATION_TITLES[kind] ?? 'A group rule is relaxed');
}

function formatWarningDates(dates) {
	const runs = formatDateRuns(dates);
	return runs.length > MAX_LISTED_RUN_COUNT
		? formatCount(new Set(dates).size, 'call day')
		: runs.join(', ');
}

const listDistinct = (items, field) => [...new Set(items.map((item) => item[field]))];

/** Returns one warning for each rule that is not kept, with each member's dates. */
export function explainWarnings(month, currentGroup) {
	const warnings = [
		...month.positions
			.flatMap((position) => position.relaxations)
			.map((relaxation) => ({ ...relaxation, text: formatRelaxation(relaxation, currentGroup) })),
		...listMonthDays(month).flatMap((day) =>
			listDayWarnings(day).map((text) => ({ text, memberId: day.memberId, dates: [day.date] })),
		),
	];
	return listDistinct(warnings, 'text').map((text) => {
		const ruleWarnings = warnings.filter((warning) => warning.text === text);
		const details = listDistinct(ruleWarnings, 'memberId').map((memberId) => {
			const dates = ruleWarnings.flatMap((item) => (item.memberId === memberId ? item.dates : []));
			return formatDetail(memberId, formatWarningDates(dates), currentGroup);
		});
		return { tone: 'warning', text, details };
	});
}

function formatUnmetWish({ memberId, type, unmetDates, reason }, { getMember }) {
	const wish = type === 'prefer_on' ? 'would like call' : 'would rather not take';
	const dates = formatDateRuns(unmetDates).join(', ');
	return `${getMember(memberId).displayName} ${wish} ${dates}. ${formatWishReason(reason)}`;
}

/** A wish that spans two months is counted in both. */
export function explainWishes(proposal, { month }, currentGroup) {
	const wishes = proposal.wishes.filter(
		({ startDate, endDate }) =>
			getMonthOfDate(startDate) <= month && month <= getMonthOfDate(endDate),
	);
	const unmetWishes = wishes.filter((wish) => !isWishGranted(wish));
	return (
		wishes.length > 0 && {
			tone: unmetWishes.length === 0 ? 'success' : 'info',
			text: `${wishes.length - unmetWishes.length} of ${formatCount(wishes.length, 'wish', 'wishes')} granted`,
			reasons: unmetWishes.map((wish) => formatUnmetWish(wish, currentGroup)),
		}
	);
}

/** Returns "Nov 24 – 26" or "Every Wed" for a PendingTimeOff that overlaps `month`. */
export const formatRequestPeriod = (request, { month }) =>
	formatPeriod(request, Number(month.slice(0, 4)));

export const explainAvailability = (month, currentGroup) => [
	{
		tone: 'info',
		text: 'Blocked by call at another site',
		details: month.externalCalls.map(({ memberId, dayCount }) =>
			formatDetail(memberId, formatCount(dayCount, 'day'), currentGroup),
		),
	},
	{
		tone: 'info',
		text: 'Counted as time out, though not yet approved',
		details: month.pendingTimeOff.map((request) =>
			formatDetail(request.memberId, formatRequestPeriod(request, month), currentGroup),
		),
	},
	{
		tone: 'info',
		text: 'Outside the rotation',
		details: month.excludedMembers.map(({ memberId, reason }) =>
			formatDetail(memberId, EXCLUSION_LABELS[reason], currentGroup),
		),
	},
];
