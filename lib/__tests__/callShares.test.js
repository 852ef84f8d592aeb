import { formatCurrentShare, formatSharePeriod, insertCallShare, insertLeave } from '../callShares';

const FULL_SHARE = { startDate: null, percent: 100 };
const JULY_SHARE = { startDate: '2027-07-01', percent: 50 };
const SHARES = [FULL_SHARE, JULY_SHARE];

it('inserts a share in date order', () => {
	const share = { startDate: '2027-03-01', percent: 80 };

	expect(insertCallShare(SHARES, share)).toEqual([FULL_SHARE, share, JULY_SHARE]);
});

it('replaces the share that has the same start date', () => {
	const share = { ...JULY_SHARE, percent: 25 };

	expect(insertCallShare(SHARES, share)).toEqual([FULL_SHARE, share]);
});

it('resumes the previous share on the day after a leave', () => {
	expect(insertLeave(SHARES, { startDate: '2027-03-01', endDate: '2027-03-31' })).toEqual([
		FULL_SHARE,
		{ startDate: '2027-03-01', percent: 0 },
		{ startDate: '2027-04-01', percent: 100 },
		JULY_SHARE,
	]);
});

it('postpones a share that starts during a leave', () => {
	expect(insertLeave(SHARES, { startDate: '2027-06-01', endDate: '2027-07-31' })).toEqual([
		FULL_SHARE,
		{ startDate: '2027-06-01', percent: 0 },
		{ startDate: '2027-08-01', percent: 50 },
	]);
});

it('ends a period on the day before the next share', () => {
	expect(formatSharePeriod(SHARES, 0)).toBe('Through Jun 30, 2027');
});

it('shows the start date of a member who takes no call yet', () => {
	const member = { callSharePercent: 0, callShares: [JULY_SHARE] };

	expect(formatCurrentShare(member, '2027-05-01')).toBe('Call from Jul 1');
});
