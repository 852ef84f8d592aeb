import { describeSites } from '../mySchedule';

it.each([
	{ coveringFlags: [true, false], expectedFlags: [true, false] },
	{ coveringFlags: [true, true], expectedFlags: [false, false] },
	{ coveringFlags: [true], expectedFlags: [false] },
])(
	'sets hasCoveringLabel to $expectedFlags for isCovering=$coveringFlags',
	({ coveringFlags, expectedFlags }) => {
		const calls = coveringFlags.map((isCovering, index) => ({
			groupId: `group-${index}`,
			isCovering,
		}));

		const sites = Object.values(describeSites(calls));

		expect(sites.map((site) => site.hasCoveringLabel)).toEqual(expectedFlags);
	},
);
