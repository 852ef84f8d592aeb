import {
	buildMonthProposal,
	buildPendingTimeOff,
	buildPositionProposal,
	buildProposalDays,
	buildProposedRun,
} from '@/dev/testing/autofill';
import { buildGroup, buildLimit } from '@/dev/testing/groups';

import { listExplanations } from '../explanations';

const CURRENT_GROUP = {
	group: buildGroup({ limits: [buildLimit()] }),
	getMember: (id) => buildGroup().members.find((member) => member.id === id),
	positionsById: { primary: { name: 'Primary' }, backup: { name: 'Backup' } },
};

const buildDaysWithOpenDay = (conflictKinds) =>
	buildProposalDays({ 3: { memberId: null, conflictKinds } });

function listSentences(monthFields, ...otherMonths) {
	const month = buildMonthProposal(monthFields);
	const run = buildProposedRun({ months: [month, ...otherMonths] });
	return listExplanations(run, month, month.positions[0], CURRENT_GROUP).map(({ text, details }) =>
		details ? `${text}: ${details.join('; ')}` : text,
	);
}

const listPositionSentences = (fields) =>
	listSentences({ positions: [buildPositionProposal(fields)] });

it.each([
	['even', 10, 10, '10 calls each'],
	['even', 0, 1, '0 or 1 call each'],
	['by_share', 6, 12, '6 to 12 calls each, by fair share'],
])('formats a spread of kind %s from %i to %i', (kind, minCallCount, maxCallCount, expected) => {
	expect(listPositionSentences({ spread: { kind, minCallCount, maxCallCount } })).toEqual([
		`All 30 days covered, ${expected}`,
	]);
});

it.each([
	['oldest', null, 'for the first time'],
	['oldest', 2023, 'who last had it in 2023, the longest ago'],
	['others_unavailable', 2026, 'who last had it in 2026; those due before are unavailable'],
	['kept', 2026, 'already assigned'],
	['pinned', 2026, 'pinned'],
])('formats a holiday with reason %s and lastYear %s', (reason, lastYear, expected) => {
	const holiday = { label: 'Thanksgiving', date: '2027-11-25', memberId: 'ben', reason, lastYear };

	expect(listPositionSentences({ holidays: [holiday] })).toContain(
		`Thanksgiving: Ben Lindqvist, ${expected}`,
	);
});

it('says why a day is open', () => {
	const days = buildDaysWithOpenDay(['time_off', 'consecutive_limit']);

	expect(listPositionSentences({ days })[0]).toBe(
		'1 open day, because everyone who takes this call has time out or would have too many days in a row: Nov 3',
	);
});

it('lists the open days of a position that is not selected', () => {
	const backup = buildPositionProposal({ positionId: 'backup', days: buildDaysWithOpenDay([]) });

	expect(listSentences({ positions: [buildPositionProposal(), backup] })).toContain(
		'1 open day in Backup, because nobody takes this call then: Nov 3',
	);
});

it('names another month that has an open day', () => {
	const positions = [buildPositionProposal({ days: buildDaysWithOpenDay([]) })];

	expect(listSentences({ month: '2027-10' }, buildMonthProposal({ positions }))).toContain(
		'Other months with open days or warnings: November',
	);
});

it.each([
	['split_block', 'Block split'],
	['short_rest', 'Fewer days between calls than the minimum'],
	['holiday_above_cap', 'More holidays than the yearly limit'],
	['time_off_eve', 'On call the night before time out'],
])('names the relaxed rule %s', (kind, expected) => {
	const relaxations = [{ kind, memberId: 'ben', dates: ['2027-11-06'] }];

	expect(listPositionSentences({ relaxations })).toContain(`${expected}: Ben Lindqvist (Nov 6)`);
});

it('says that a member takes two weeks in a row', () => {
	const dates = buildProposalDays()
		.slice(0, 14)
		.map(({ date }) => date);

	expect(
		listPositionSentences({ relaxations: [{ kind: 'adjoining_blocks', memberId: 'ben', dates }] }),
	).toContain('Blocks back to back, to avoid an open day: Ben Lindqvist (Nov 1 – 14)');
});

it('describes an exceeded limit', () => {
	const dates = ['2027-11-06', '2027-11-07', '2027-11-20'];
	const relaxations = [{ kind: 'limit_exceeded', limitId: 'limit', memberId: 'ben', dates }];

	expect(listPositionSentences({ relaxations })).toContain(
		'Over the limit “Everyone takes at most 1 weekend a month”: Ben Lindqvist (Nov 6 – 7, Nov 20)',
	);
});

it('does not mention later months in the last month of the tally year', () => {
	const spread = { kind: 'uneven', minCallCount: 6, maxCallCount: 12, hasLaterMonth: false };

	expect(listPositionSentences({ spread })[1]).toMatch(
		/; no later month of the year is left to even it out$/,
	);
});

it('says that the counts of a shared tally are of its positions together', () => {
	const positions = [buildPositionProposal(), buildPositionProposal({ positionId: 'backup' })];

	expect(listSentences({ positions })).toEqual([
		'All 30 days covered in Primary, 10 calls each in Primary and Backup together',
	]);
});

it('counts the days blocked by call at another site', () => {
	expect(listSentences({ externalCalls: [{ memberId: 'ben', dayCount: 4 }] })).toContain(
		'Blocked by call at another site: Ben Lindqvist (4 days)',
	);
});

it('warns of the conflicts of a pinned day', () => {
	const days = buildProposalDays({ 2: { origin: 'pinned', conflictKinds: ['time_off'] } });

	expect(listPositionSentences({ days })).toContain(
		'Pinned, but has time out: Ben Lindqvist (Nov 2)',
	);
});

it('counts the preferences that are met', () => {
	expect(listPositionSentences({ preferredDayCount: 17, rankedDayCount: 22 })).toContain(
		'17 of 22 weekdays are a top-two choice',
	);
});

it('warns of a kept day whose member is unavailable', () => {
	const days = buildProposalDays({ 2: { origin: 'kept', conflictKinds: ['time_off'] } });

	expect(listPositionSentences({ days })).toContain(
		'Already assigned, but unavailable: Ben Lindqvist (Nov 2)',
	);
});

it('lists pending requests', () => {
	const sentences = listSentences({
		pendingTimeOff: [
			buildPendingTimeOff(),
			buildPendingTimeOff({ memberId: 'carmen', endDate: null, days: ['wed'] }),
		],
	});

	expect(sentences).toContain(
		'Counted as time out, though not yet approved: Ben Lindqvist (Nov 24 – 26); Carmen Ruiz (Every Wed)',
	);
});

it('lists the members outside the rotation', () => {
	const excludedMembers = [{ memberId: 'carmen', reason: 'no_call_share' }];

	expect(listSentences({ excludedMembers })).toContain(
		'Outside the rotation: Carmen Ruiz (not taking call)',
	);
});

it('says that a complete month is not changed', () => {
	expect(listSentences({ isComplete: true })).toEqual([
		'This month is final, so it stays as it is',
	]);
});
