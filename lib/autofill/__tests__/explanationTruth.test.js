// Reads each sentence of the preview back and checks its claim against the facts of the run.
// The server's test_preview_truth.py checks those facts against the saved schedule.
import { buildGroup, buildLimit } from '@/dev/testing/groups';
import { generateRun } from '@/dev/testing/randomProposals';

import { listExplanations } from '../explanations';

const RUN_COUNT = 150;
const GROUP = buildGroup({ limits: [buildLimit()] });
const CURRENT_GROUP = {
	group: GROUP,
	getMember: (id) => GROUP.members.find((member) => member.id === id),
	positionsById: { primary: { name: 'Primary' }, backup: { name: 'Backup' } },
};

// Each maps a fact to the words that may appear only with it.
const OPEN_DAY_WORDS = {
	time_off: 'time out',
	external_call: 'another site',
	other_position: 'another position',
	consecutive_limit: 'days in a row',
};
const HOLIDAY_WORDS = {
	kept: /already assigned$/,
	pinned: /pinned$/,
	oldest: /(longest ago|for the first time)$/,
	others_unavailable: /are unavailable$/,
	others_at_cap: /share of holidays$/,
	other_rules: /other rules came first$/,
};
const RELAXATION_WORDS = {
	split_block: 'Block split',
	adjoining_blocks: 'Blocks back to back',
	limit_exceeded: 'Over the limit “Everyone takes at most 1 weekend a month”',
	short_rest: 'Fewer days between calls',
	holiday_above_cap: 'More holidays than',
	time_off_eve: 'On call the night before',
};
const EXCLUSION_WORDS = {
	no_call_share: 'not taking call',
	no_position: 'no position',
	unavailable: 'unavailable all month',
};
const OVERWRITE_PATTERNS = {
	manualCount: /(\d+) \w+ set by hand/,
	swapCount: /(\d+) swapped/,
	importCount: /(\d+) imported/,
	autofillCount: /(\d+) auto-filled/,
	coverCount: /removes (\d+)/,
};

const listDays = (month) => month.positions.flatMap(({ days }) => days);
const getName = (memberId) => CURRENT_GROUP.getMember(memberId).displayName;
const isUnfilled = (day) => day.origin === 'proposed' && !day.memberId;
const formatKey = (memberId, date) => `${getName(memberId)} ${Number(date.slice(-2))}`;

/** Returns the day numbers of "Nov 1 – 3, Nov 7". */
const parseDayNumbers = (text) =>
	[...text.matchAll(/(\d+)(?: – (\d+))?/g)].flatMap(([, first, last = first]) =>
		Array.from({ length: last - first + 1 }, (_, index) => Number(first) + index),
	);

/** `keys` are the member and day pairs that `details` must list or count. */
function checkMemberDates(details, keys) {
	const parsedKeys = details.flatMap((detail) => {
		const [name, dates] = detail.split(' (');
		if (dates.endsWith('days)')) {
			const memberKeys = [...new Set(keys)].filter((key) => key.startsWith(name));
			return memberKeys.length === Number(dates.match(/\d+/)) ? memberKeys : [detail];
		}
		return parseDayNumbers(dates).map((number) => `${name} ${number}`);
	});
	expect(new Set(parsedKeys)).toEqual(new Set(keys));
}

const checkDayWarning =
	(matchesDay) =>
	({ month, details }) =>
		checkMemberDates(
			details,
			listDays(month)
				.filter(matchesDay)
				.map((day) => formatKey(day.memberId, day.date)),
		);

function checkCoverage(
	{ month, position: { days, spread, tallyId }, text },
	[, coveredCount, dayCount],
) {
	expect(Number(dayCount)).toBe(days.length);
	expect(Number(coveredCount ?? dayCount)).toBe(
		days.filter((day) => day.memberId && !day.isPartlyOpen).length,
	);
	const [spreadText, min, conjunction, max] =
		text.match(/(?:(\d+) (or|to) )?(\d+) calls? each/) ?? [];
	if (spreadText) {
		expect([Number(min ?? max), Number(max)]).toEqual([spread.minCallCount, spread.maxCallCount]);
		expect(conjunction === 'or').toBe(max - min === 1);
		expect(text.includes('fair share')).toBe(spread.kind === 'by_share');
		expect(text.includes('together')).toBe(
			month.positions.filter((item) => item.tallyId === tallyId).length > 1,
		);
	}
}

function checkOpenDays({ month, text, details }, [, count, name = 'Primary']) {
	const days = month.positions
		.find(({ positionId }) => positionId === name.toLowerCase())
		.days.filter(isUnfilled);
	const kinds = days.flatMap((day) => day.conflictKinds);
	expect(Number(count)).toBe(days.length);
	expect(parseDayNumbers(details.join())).toEqual(days.map(({ date }) => Number(date.slice(-2))));
	expect(text.includes('nobody takes')).toBe(kinds.length === 0);
	Object.entries(OPEN_DAY_WORDS).forEach(([kind, words]) =>
		expect(text.includes(words)).toBe(kinds.includes(kind)),
	);
}

function checkHoliday({ position, text }, [, name]) {
	const { reason, lastYear } = position.holidays.find(({ memberId }) => getName(memberId) === name);
	expect(text).toMatch(HOLIDAY_WORDS[reason]);
	if (!['kept', 'pinned'].includes(reason)) {
		expect(Number(text.match(/\d{4}/)) || null).toBe(lastYear);
	}
}

function checkWishes({ run, month, reasons }, [, grantedCount, wishCount]) {
	const wishes = run.proposal.wishes.filter(({ startDate }) => startDate.startsWith(month.month));
	const unmetWishes = wishes.filter(({ unmetDates }) => unmetDates.length > 0);
	expect([Number(wishCount), wishCount - grantedCount]).toEqual([
		wishes.length,
		unmetWishes.length,
	]);
	expect(
		reasons.map((reason) => reason.match(/^(.+) would (like|rather not) .* (\d+)\./).slice(1)),
	).toEqual(
		unmetWishes.map(({ memberId, type, startDate }) => [
			getName(memberId),
			type === 'prefer_on' ? 'like' : 'rather not',
			String(Number(startDate.slice(-2))),
		]),
	);
}

function checkOtherMonths({ run, month, details }) {
	const other = run.proposal.months.find((item) => item !== month);
	const hasProblem = listDays(other).some(
		(day) => isUnfilled(day) || day.isPartlyOpen || day.conflictKinds.length > 0,
	);
	expect(details).toEqual([other.month === '2027-11' ? 'November' : 'December']);
	expect(hasProblem || other.positions.some(({ relaxations }) => relaxations.length > 0)).toBe(
		true,
	);
}

// `[pattern, check]`. A check receives the explanation with its run, month and position, and the match.
const CLAIMS = [
	[/^(?:All|(\d+) of) (\d+) days? covered/, checkCoverage],
	[/^(\d+) open days?(?: in (\w+))?, because/, checkOpenDays],
	[
		/^Nobody is on call for some hours$/,
		({ month, details }) => {
			const days = listDays(month).filter((day) => day.isPartlyOpen);
			const dayNumbers = days.map(({ date }) => Number(date.slice(-2)));
			expect(new Set(parseDayNumbers(details.join()))).toEqual(new Set(dayNumbers));
		},
	],
	[/^Founders Day: ([^,]+),/, checkHoliday],
	[/^(\d+) of (\d+) wish(?:es)? granted$/, checkWishes],
	[/^Other months with open days or warnings$/, checkOtherMonths],
	[
		/can make a month uneven; (later months|no later month)/,
		({ position: { spread, days }, text }, [, outlook]) => {
			expect(spread).toMatchObject({ kind: 'uneven', hasLaterMonth: outlook === 'later months' });
			expect(text.includes('blocks')).toBe(days.some((day) => day.blockStartDate));
		},
	],
	[
		/^(\d+) of (\d+) weekdays? \w+ a top-two choice$/,
		({ position }, [, ...counts]) =>
			expect(counts.map(Number)).toEqual([position.preferredDayCount, position.rankedDayCount]),
	],
	[
		/^Apply (overwrites|removes)/,
		({ run, text }) =>
			Object.entries(OVERWRITE_PATTERNS).forEach(([field, pattern]) =>
				expect(Number(text.match(pattern)?.[1] ?? 0)).toBe(run.proposal.overwritten[field]),
			),
	],
	...Object.entries(RELAXATION_WORDS).map(([kind, words]) => [
		new RegExp(`^${words}`),
		({ month, details }) =>
			checkMemberDates(
				details,
				month.positions
					.flatMap(({ relaxations }) => relaxations)
					.filter((item) => item.kind === kind)
					.map(({ memberId, dates }) => formatKey(memberId, dates[0])),
			),
	]),
	...Object.entries(OPEN_DAY_WORDS).map(([kind, words]) => [
		new RegExp(`^Pinned, but .*${words}$`),
		checkDayWarning((day) => day.origin === 'pinned' && day.conflictKinds.includes(kind)),
	]),
	[
		/^Already assigned, but unavailable$/,
		checkDayWarning((day) => day.origin === 'kept' && day.conflictKinds.length > 0),
	],
	[
		/^Blocked by call at another site$/,
		({ month, details }) =>
			expect(details.map((detail) => detail.replace(/ days?\)$/, ''))).toEqual(
				month.externalCalls.map(({ memberId, dayCount }) => `${getName(memberId)} (${dayCount}`),
			),
	],
	[
		/not yet approved$/,
		({ month, details }) =>
			expect(details).toEqual(
				month.pendingTimeOff.map(({ memberId }) => `${getName(memberId)} (Nov 24 – 26)`),
			),
	],
	[
		/^Outside the rotation$/,
		({ month, details }) =>
			expect(details).toEqual(
				month.excludedMembers.map(
					({ memberId, reason }) => `${getName(memberId)} (${EXCLUSION_WORDS[reason]})`,
				),
			),
	],
	[/^This month is final/, ({ month }) => expect(month.isComplete).toBe(true)],
	[/has no call in this month$/, ({ month }) => expect(month.positions).toEqual([])],
	[
		/^No upcoming day to fill/,
		({ month }) =>
			expect(listDays(month).filter(({ origin }) => !['kept', 'skipped'].includes(origin))).toEqual(
				[],
			),
	],
	[/nothing to apply$/, ({ run }) => expect(run.proposal.changedCount).toBe(0)],
	[/ran out of time/, ({ run }) => expect(run.proposal.isCutShort).toBe(true)],
	[/^Fallback/, ({ run }) => expect(run.engine).toBe('fallback')],
];

const SENTENCES = Array.from({ length: RUN_COUNT }, (_, seed) => generateRun(seed)).flatMap((run) =>
	run.proposal.months.flatMap((month) => {
		const position = month.positions.at(-1);
		return listExplanations(run, month, position, CURRENT_GROUP).map((explanation) => ({
			...explanation,
			run,
			month,
			position,
		}));
	}),
);

it('has a claim for every sentence', () => {
	const texts = SENTENCES.map(({ text }) => text);

	expect(texts.filter((text) => !CLAIMS.some(([pattern]) => pattern.test(text)))).toEqual([]);
});

it.each(CLAIMS)('says %s only when the facts support it', (pattern, checkClaim) => {
	const sentences = SENTENCES.filter(({ text }) => pattern.test(text));

	expect(sentences).not.toHaveLength(0);
	sentences.forEach((sentence) => checkClaim(sentence, sentence.text.match(pattern)));
});
