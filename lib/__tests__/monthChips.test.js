import { buildAssignment } from '@/dev/testing/schedules';

import { buildMonthChips } from '../monthChips';

/** Returns the chips of a block from Friday, 2027-11-12, with one of `memberIds` a day. */
function buildBlockChips(memberIds) {
	const days = memberIds.map((memberId, index) => ({
		date: `2027-11-${12 + index}`,
		assignments: [buildAssignment(memberId, { blockStartDate: '2027-11-12' })],
	}));
	return buildMonthChips(days, {
		positionIds: ['primary'],
		memberId: 'amara',
		maxChipCount: 1,
	}).map(({ chips }) => chips[0]);
}

it('joins the days of a block, and labels the bar once in each week', () => {
	expect(buildBlockChips(['ben', 'ben', 'ben'])).toMatchObject([
		{ joinsPrevious: false, joinsNext: true, hasLabel: true },
		{ joinsPrevious: true, joinsNext: true, hasLabel: false },
		{ joinsPrevious: true, joinsNext: false, hasLabel: true },
	]);
});

it('does not join the days of a block that have different members', () => {
	const chips = buildBlockChips(['ben', 'carmen']);

	expect(chips.map((chip) => chip.joinsNext)).toEqual([false, false]);
});

it('keeps the second position in its row on a day without the first', () => {
	const days = [
		{ date: '2027-11-13', assignments: [buildAssignment('ben', { positionId: 'night' })] },
	];

	const [{ chips }] = buildMonthChips(days, {
		positionIds: ['day', 'night'],
		memberId: 'amara',
		maxChipCount: 2,
	});

	expect(chips).toMatchObject([null, { memberIds: ['ben'] }]);
});
