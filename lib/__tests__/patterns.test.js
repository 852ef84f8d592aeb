import { CALL_KINDS, detectCallKind } from '../callKinds';
import { WEEKDAYS } from '../dayTypes';
import { orderBlockDays, simplifyShifts, storeRule } from '../patterns';
import { clipToDay, formatGaps, listGaps, listShiftIntervals } from '../weekCoverage';

const WORKDAYS = WEEKDAYS.slice(0, 5);

const buildShift = (days, startTime = '07:00', endTime = '07:00') => ({ days, startTime, endTime });

it.each(CALL_KINDS.filter(({ patterns }) => patterns))('detects $value', ({ value, patterns }) => {
	expect(detectCallKind(patterns)).toBe(value);
});

it.each([
	[
		['mon', 'sat', 'sun'],
		['sat', 'sun', 'mon'],
	],
	[
		['fri', 'sun'],
		['fri', 'sun'],
	],
	[WEEKDAYS.slice(0, 6), WEEKDAYS.slice(0, 6)],
])('orders the block %j after its longest break', (days, expected) => {
	expect(orderBlockDays(days, 'wed')).toEqual(expected);
});

it('removes the days of a new shift from the other shifts', () => {
	const weekendShift = buildShift(['sat', 'sun'], '08:00');

	expect(storeRule([buildShift(WEEKDAYS)], 1, weekendShift)).toEqual([
		buildShift(WORKDAYS),
		weekendShift,
	]);
});

it('stores no shifts for 24 hours from the hand-off on every day', () => {
	expect(simplifyShifts([buildShift(WORKDAYS), buildShift(['sat', 'sun'])], '07:00')).toEqual([]);
});

it.each([
	[[[buildShift(WEEKDAYS)]], ''],
	[[[buildShift(WEEKDAYS, '07:00', '19:00')], [buildShift(WEEKDAYS, '19:00', '07:00')]], ''],
	[[[buildShift(WORKDAYS)]], 'Sat 7:00 AM to Mon 7:00 AM'],
	[[[buildShift(WEEKDAYS, '07:00', '19:00')]], 'Every day, 7:00 PM to 7:00 AM'],
	[[[buildShift(['sat', 'sun'])]], 'Mon 7:00 AM to Sat 7:00 AM'],
])('finds the uncovered hours of %j', (shiftLists, expected) => {
	expect(formatGaps(listGaps(shiftLists.flatMap(listShiftIntervals)))).toBe(expected);
});

it('draws the end of the Sunday shift on Monday', () => {
	expect(clipToDay(listShiftIntervals([buildShift(['sun'])]), 0)).toEqual([{ start: 0, end: 420 }]);
});
