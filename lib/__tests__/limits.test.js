import { buildLimit } from '@/dev/testing/groups';

import { formatLimit } from '../limits';

const CURRENT_GROUP = {
	getMember: (id) => ({ displayName: id }),
	positionsById: { primary: { name: 'Primary' } },
};

it.each([
	[{}, 'Everyone takes at most 1 weekend a month'],
	[
		{ maxCount: 3, unit: 'calls', period: 'days', periodLength: 14 },
		'Everyone takes at most 3 calls in any 14 days',
	],
	[
		{ maxCount: 7.5, unit: 'points', period: 'year', memberIds: ['Amy', 'Bob'] },
		'Amy and Bob each take at most 7.5 points a year',
	],
	[
		{ unit: 'calls', memberIds: ['Amy'], days: ['holiday', 'fri'], positionIds: ['primary'] },
		'Amy takes at most 1 call on Fri and holidays in Primary a month',
	],
])('formats %j', (fields, expected) => {
	expect(formatLimit(buildLimit(fields), CURRENT_GROUP)).toBe(expected);
});
