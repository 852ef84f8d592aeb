import { CALL_KINDS, DAILY_PATTERNS, listCopiedKinds, storePattern } from '../callKinds';

const [DAY, NIGHT] = CALL_KINDS.find(({ value }) => value === 'day_and_night').patterns;

const replaceHours = (pattern, startTime, endTime) => ({
	...pattern,
	shifts: [{ ...pattern.shifts[0], startTime, endTime }],
});

it('moves the hours of the night with those of the day', () => {
	const day = replaceHours(DAY, '08:00', '20:00');

	expect(storePattern([DAY, NIGHT], 0, day)).toEqual([day, replaceHours(NIGHT, '20:00', '08:00')]);
});

it('keeps the day when the hours of the night change', () => {
	const night = replaceHours(NIGHT, '18:00', '07:00');

	expect(storePattern([DAY, NIGHT], 1, night)).toEqual([DAY, night]);
});

it('keeps a night that has its own hours', () => {
	const day = replaceHours(DAY, '08:00', '20:00');
	const night = replaceHours(NIGHT, '18:00', '07:00');

	expect(storePattern([DAY, night], 0, day)).toEqual([day, night]);
});

it('offers to copy each distinct pattern that is not a preset', () => {
	const positions = [
		{ id: 'primary', name: 'Primary', ...DAILY_PATTERNS[0] },
		{ id: 'a', name: 'Team A', ...DAY },
		{ id: 'b', name: 'Team B', ...DAY },
	];

	expect(listCopiedKinds(positions, '07:00')).toMatchObject([
		{ label: 'Same as Team A', patterns: [DAY] },
	]);
});
