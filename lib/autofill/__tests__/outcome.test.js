import {
	buildMonthProposal,
	buildOverwritten,
	buildPositionProposal,
	buildProposedRun,
} from '@/dev/testing/autofill';

import { describeAppliedRun, formatOverwritten, isDestructive } from '../outcome';

const buildProposal = (proposal) => buildProposedRun({ proposal }).proposal;

it.each([
	[{ filledCount: 30, openCount: 0 }, 1, '30 days filled in November 2027', 'success'],
	[{ filledCount: 0, openCount: 30 }, 1, '0 days filled in November 2027; 30 left open', 'info'],
	[{ filledCount: 30, openCount: 0 }, null, 'Nothing was changed', 'info'],
])('describes an Apply of %j with changeSetId %s', (fields, changeSetId, message, type) => {
	expect(describeAppliedRun(buildProposal(fields), { changeSetId })).toEqual({ message, type });
});

it('counts calls instead of days with several positions', () => {
	const positions = [buildPositionProposal(), buildPositionProposal({ positionId: 'backup' })];
	const proposal = buildProposal({ months: [buildMonthProposal({ positions })], filledCount: 60 });

	expect(describeAppliedRun(proposal, { changeSetId: 1 }).message).toMatch(/^60 calls filled/);
});

it.each([
	[{}, null, false],
	[{ autofillCount: 20 }, 'Apply overwrites 20 auto-filled days', false],
	[{ coverCount: 2 }, 'Apply removes 2 covers', true],
	[{ importCount: 3 }, 'Apply overwrites 3 imported days', true],
	[
		{ manualCount: 1, swapCount: 2, coverCount: 1 },
		'Apply overwrites 1 day set by hand and 2 swapped days, and removes 1 cover',
		true,
	],
])('formats the overwritten counts %j', (counts, expectedText, expectedIsDestructive) => {
	const proposal = buildProposal({ overwritten: buildOverwritten(counts) });

	expect(formatOverwritten(proposal)).toBe(expectedText);
	expect(isDestructive(proposal)).toBe(expectedIsDestructive);
});
