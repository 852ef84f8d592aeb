// Generates seeded runs whose facts are in every combination that the server can send.
import {
	buildMonthProposal,
	buildOverwritten,
	buildPendingTimeOff,
	buildPositionProposal,
	buildProposalDays,
	buildProposedRun,
} from './autofill';

const MEMBER_IDS = ['amara', 'ben', 'carmen'];
const CONFLICT_KINDS = ['time_off', 'external_call', 'other_position', 'consecutive_limit'];
const RELAXATION_KINDS = [
	'split_block',
	'adjoining_blocks',
	'limit_exceeded',
	'short_rest',
	'holiday_above_cap',
	'time_off_eve',
];
const HOLIDAY_REASONS = [
	'kept',
	'pinned',
	'oldest',
	'others_unavailable',
	'others_at_cap',
	'other_rules',
];
const ORIGIN_SETS = [['proposed'], ['proposed', 'pinned', 'kept', 'skipped'], ['kept', 'skipped']];

/** Uses the Park-Miller generator. */
function createRandom(seed) {
	let state = seed + 1;
	const pickInteger = (count) => (state = (state * 48271) % 2147483647) % count;
	return {
		pickInteger,
		pickItem: (items) => items[pickInteger(items.length)],
		pickSubset: (items) => items.filter(() => pickInteger(3) === 0),
	};
}

function generateDays(month, origins, { pickItem, pickSubset }) {
	const memberIds = pickItem([MEMBER_IDS, [...MEMBER_IDS, null]]);
	const blockStartDate = pickItem([null, `${month}-01`]);
	return buildProposalDays({}, month)
		.slice(0, pickItem([1, 4, 30]))
		.map((day) => {
			const origin = pickItem(origins);
			const memberId =
				origin === 'skipped' ? null : pickItem(origin === 'kept' ? MEMBER_IDS : memberIds);
			const hasConflicts = origin === 'proposed' ? !memberId : Boolean(memberId);
			const conflictKinds = hasConflicts ? pickSubset(CONFLICT_KINDS) : [];
			const isPartlyOpen = origin === 'kept' && pickItem([false, false, true]);
			return { ...day, origin, memberId, conflictKinds, blockStartDate, isPartlyOpen };
		});
}

function generatePosition(positionId, month, origins, random) {
	const { pickInteger, pickItem, pickSubset } = random;
	const days = generateDays(month, origins, random);
	const proposedDays = days.filter((day) => day.origin === 'proposed' && day.memberId);
	const [minCallCount, difference] = [pickInteger(6), pickInteger(4)];
	const kind = difference <= 1 ? 'even' : pickItem(['by_share', 'uneven']);
	const reason = pickItem(HOLIDAY_REASONS);
	const lastYear = pickItem(reason.startsWith('other') ? [2025, 2026] : [null, 2024]);
	const rankedDayCount = pickInteger(proposedDays.length + 1);
	return buildPositionProposal({
		positionId,
		tallyId: pickItem(['primary', positionId]),
		days,
		spread: pickItem([
			null,
			{
				kind,
				minCallCount,
				maxCallCount: minCallCount + difference,
				hasLaterMonth: month !== '2027-12',
			},
		]),
		holidays: pickSubset(MEMBER_IDS).map((memberId) => ({
			label: 'Founders Day',
			memberId,
			reason,
			lastYear,
		})),
		rankedDayCount,
		preferredDayCount: pickInteger(rankedDayCount + 1),
		relaxations: pickSubset(proposedDays).map(({ memberId, date }) => {
			const relaxationKind = pickItem(RELAXATION_KINDS);
			const limitId = relaxationKind === 'limit_exceeded' ? 'limit' : null;
			return { kind: relaxationKind, memberId, dates: [date], limitId };
		}),
	});
}

function generateMonth(month, random) {
	const { pickInteger, pickItem, pickSubset } = random;
	const isComplete = pickInteger(8) === 0;
	const origins = isComplete ? ORIGIN_SETS.at(-1) : pickItem(ORIGIN_SETS);
	const positionIds = pickItem([['primary'], ['primary'], ['primary', 'backup'], []]);
	return buildMonthProposal({
		month,
		isComplete,
		positions: positionIds.map((id) => generatePosition(id, month, origins, random)),
		externalCalls: pickSubset(MEMBER_IDS).map((memberId) => ({
			memberId,
			dayCount: 1 + pickInteger(5),
		})),
		pendingTimeOff: pickSubset(MEMBER_IDS).map((memberId) => buildPendingTimeOff({ memberId })),
		excludedMembers: pickSubset(MEMBER_IDS).map((memberId) => ({
			memberId,
			reason: pickItem(['no_call_share', 'no_position', 'unavailable']),
		})),
	});
}

export function generateRun(seed) {
	const random = createRandom(seed);
	const { pickInteger, pickItem, pickSubset } = random;
	const months = ['2027-11', '2027-12'].map((month) => generateMonth(month, random));
	const wishes = pickSubset(['2027-11-03', '2027-11-20', '2027-12-09']).map((date) => ({
		memberId: pickItem(MEMBER_IDS),
		type: pickItem(['prefer_on', 'prefer_off']),
		startDate: date,
		endDate: date,
		...pickItem([
			{ unmetDates: [], reason: null },
			{ unmetDates: [date], reason: 'limit' },
		]),
	}));
	const overwrittenFields = pickSubset(Object.keys(buildOverwritten()));
	return buildProposedRun({
		months,
		engine: pickItem(['model', 'fallback']),
		proposal: {
			changedCount: pickInteger(3),
			overwritten: buildOverwritten(
				Object.fromEntries(overwrittenFields.map((field) => [field, 1 + pickInteger(4)])),
			),
			isCutShort: pickItem([false, true]),
			wishes,
		},
	});
}
