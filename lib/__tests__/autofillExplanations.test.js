import {
	buildMonthProposal,
	buildPositionProposal,
	buildProposalDays,
	buildProposedRun,
} from '@/dev/testing/autofill';
import { buildGroup } from '@/dev/testing/groups';

import { listExplanations } from '../autofillExplanations';

const CURRENT_GROUP = {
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
	['by_share', 6, 12, '6 to 12 calls each by call share'],
])('words a spread of kind %s from %i to %i', (kind, minCallCount, maxCallCount, expected) => {
	expect(listPositionSentences({ spread: { kind, minCallCount, maxCallCount } })).toEqual([
		`All 30 days covered, ${expected}`,
	]);
});

it.each([
	['oldest', null, 'who has never had it'],
	['oldest', 2023, 'who last had it in 2023, the longest ago'],
	['others_unavailable', 2026, 'who last had it in 2026; those due before are unavailable'],
	['kept', 2026, 'already assigned'],
])('words a holiday with reason %s and lastYear %s', (reason, lastYear, expected) => {
	const holiday = { label: 'Thanksgiving', date: '2027-11-25', memberId: 'ben', reason, lastYear };

	expect(listPositionSentences({ holidays: [holiday] })).toContain(
		`Thanksgiving: Ben Lindqvist, ${expected}`,
	);
});

it('says why a day is open', () => {
	const days = buildDaysWithOpenDay(['time_off', 'consecutive_limit']);

	expect(listPositionSentences({ days })[0]).toBe(
		'1 open day, because everyone has time out or would have too many days in a row: Nov 3',
	);
});

it('lists the open days of a position that is not selected', () => {
	const backup = buildPositionProposal({ positionId: 'backup', days: buildDaysWithOpenDay([]) });

	expect(listSentences({ positions: [buildPositionProposal(), backup] })).toContain(
		'1 open day in Backup, because nobody takes this call: Nov 3',
	);
});

it('names another month that has an open day', () => {
	const positions = [buildPositionProposal({ days: buildDaysWithOpenDay([]) })];

	expect(listSentences({ month: '2027-10' }, buildMonthProposal({ positions }))).toContain(
		'Other months with open days or relaxed rules: November',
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
			{ memberId: 'ben', startDate: '2027-11-10', endDate: '2027-11-14', days: [] },
			{ memberId: 'carmen', startDate: '2027-11-01', endDate: null, days: ['wed'] },
		],
	});

	expect(sentences).toContain(
		'Requests respected, though not yet approved: Ben Lindqvist (Nov 10 – 14); Carmen Ruiz (Wed, from Nov 1)',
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
