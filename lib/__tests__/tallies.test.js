import { formatExcess, selectLargestDeviations, shortenNames } from '../tallies';

it.each([
	[2.333, '+2.3'],
	[-0.667, '−0.7'],
	[-0.04, '0.0'],
])('formats an excess of %p as %p', (excess, expected) => {
	expect(formatExcess(excess)).toBe(expected);
});

it.each([
	['Dr. Amara Okafor, MD', 'Okafor'],
	['Ben Lindqvist Jr.', 'Lindqvist'],
	['Former member', 'Former member'],
	['Resident 12', 'Resident 12'],
])('shortens %p to %p', (displayName, expected) => {
	expect(shortenNames([displayName])).toEqual([expected]);
});

it('keeps the whole names of members who share a surname', () => {
	expect(shortenNames(['Ada Park', 'Jin Park', 'Felix Tran'])).toEqual([
		'Ada Park',
		'Jin Park',
		'Tran',
	]);
});

it('selects the largest deviations of either sign in their original order', () => {
	const rows = [{ excess: 2 }, { excess: 0.5 }, { excess: -3 }];

	expect(selectLargestDeviations(rows, 2)).toEqual([{ excess: 2 }, { excess: -3 }]);
});
