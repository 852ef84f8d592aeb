import { computeTallyYear, formatExcess, selectLargestDeviations } from '../tallies';

it.each([
	[2.333, '+2.3'],
	[-0.667, '−0.7'],
	[-0.04, '0.0'],
])('formats an excess of %p as %p', (excess, expected) => {
	expect(formatExcess(excess)).toBe(expected);
});

it.each([
	['2028-06-30', 7, 2027],
	['2028-07-01', 7, 2028],
	['2028-01-01', 1, 2028],
])('puts %s, with a start month of %i, in tally year %i', (date, startMonth, expected) => {
	expect(computeTallyYear(date, startMonth)).toBe(expected);
});

it('selects the largest deviations of either sign in their original order', () => {
	const rows = [{ excess: 2 }, { excess: 0.5 }, { excess: -3 }];

	expect(selectLargestDeviations(rows, 2)).toEqual([{ excess: 2 }, { excess: -3 }]);
});
