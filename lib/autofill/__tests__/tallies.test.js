import {
	buildMonthProposal,
	buildPositionProposal,
	buildProposedRun,
	buildTally,
	buildTotal,
} from '@/dev/testing/autofill';
import { buildGroup } from '@/dev/testing/groups';

import { buildTallyTable } from '../tallies';

function buildTable(proposalFields, { tallyStartMonth = 1, ...monthFields } = {}) {
	const group = buildGroup({ tallyStartMonth });
	const month = buildMonthProposal(monthFields);
	const { proposal } = buildProposedRun({ months: [month], proposal: proposalFields });
	return buildTallyTable(proposal, month, month.positions[0], {
		group,
		getMember: (id) => group.members.find((member) => member.id === id),
		positionsById: { primary: { name: 'Primary' }, backup: { name: 'Backup' } },
	});
}

it('has no heading or summary for one tally without points', () => {
	const table = buildTable({ tallies: [buildTally([51], [5])], totals: [buildTotal([51], [5])] });

	expect(table).toMatchObject({ heading: '', rows: [{ summary: '' }] });
});

it('gives the points and the fair share after Apply', () => {
	const { rows } = buildTable({ tallies: [buildTally([40, 50.5], [4, 6], { fairShare: 55.24 })] });

	expect(rows[0].summary).toBe('56.5 points, fair share 55.2');
});

it('gives the total over all positions when there is another tally', () => {
	const tallies = [buildTally([30], [5]), buildTally([32], [5], { positionId: 'backup' })];

	const { rows } = buildTable({ tallies, totals: [buildTotal([62], [10])] });

	expect(rows).toMatchObject([{ summary: '72 calls in all positions' }]);
});

it('names the positions of a shared tally', () => {
	const positions = [buildPositionProposal(), buildPositionProposal({ positionId: 'backup' })];

	expect(buildTable({}, { positions }).heading).toBe('Primary + Backup');
});

it('shows only the tally year of the month, and names it', () => {
	const tallies = [buildTally([30], [5], { year: 2026 }), buildTally([0], [5])];

	const table = buildTable({ tallies }, { month: '2027-06', tallyYear: 2026, tallyStartMonth: 7 });

	expect(table).toMatchObject({ heading: 'Jul 2026 – Jun 2027', rows: [{ year: 2026 }] });
});
