import { formatCurrentShare, formatSharePeriod, omitByStartDate } from '../callShares';

const FULL_SHARE = { startDate: null, percent: 100 };
const JULY_SHARE = { startDate: '2027-07-01', percent: 50 };
const SHARES = [FULL_SHARE, JULY_SHARE];

it('omits the share that has the same start date as a new one', () => {
	expect(omitByStartDate(SHARES, { ...JULY_SHARE, percent: 25 })).toEqual([FULL_SHARE]);
});

it('ends a period on the day before the next share', () => {
	expect(formatSharePeriod(SHARES, 0)).toBe('Through Jun 30, 2027');
});

it('shows the start date of a member who takes no call yet', () => {
	const member = { callSharePercent: 0, callShares: [JULY_SHARE] };

	expect(formatCurrentShare(member, '2027-05-01')).toBe('Call from Jul 1');
});
