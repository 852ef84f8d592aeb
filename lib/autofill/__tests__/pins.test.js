import {
	buildMonthProposal,
	buildPositionProposal,
	buildProposalDays,
} from '@/dev/testing/autofill';

import { listBlockDays, trimPins } from '../pins';

const BLOCK_FIELDS = { blockStartDate: '2027-11-29' };

const buildMonth = (month, fieldsByDay) =>
	buildMonthProposal({
		month,
		positions: [buildPositionProposal({ days: buildProposalDays(fieldsByDay, month) })],
	});

it('lists the pinnable days of a block across months', () => {
	const months = [
		buildMonth('2027-11', { 29: { ...BLOCK_FIELDS, isPinnable: false }, 30: BLOCK_FIELDS }),
		buildMonth('2027-12', { 1: BLOCK_FIELDS }),
	];

	const days = listBlockDays(months, { positionId: 'primary', ...BLOCK_FIELDS });

	expect(days.map(({ date }) => date)).toEqual(['2027-11-30', '2027-12-01']);
});

it('drops the pins after the last month', () => {
	const pins = [{ date: '2027-11-30' }, { date: '2027-12-01' }];

	expect(trimPins({ month: '2027-11', monthCount: 1, pins }).pins).toEqual([pins[0]]);
});
