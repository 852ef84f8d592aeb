import { addDaysToDate, countDaysBetween } from '@/lib/dates';

import { buildConflict, buildShift } from './schedules';

// Ids in a request body must be UUIDs.
const POSITION_ID = '00000000-0000-4000-8000-000000000001';

/** Returns an HoursResponse; the arguments are those of `buildShift`. */
export const buildHours = (startDate, ...times) => ({
	...buildShift(startDate, ...times),
	startDate,
});

/** Returns a SwapCallResponse. */
export const buildSwapCall = (startDate, endDate = startDate) => ({
	positionId: POSITION_ID,
	startDate,
	endDate,
	dates: Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
		addDaysToDate(startDate, index),
	),
	holidayLabels: [],
	covers: [],
});

/** Returns a SwapResponse in which Ben Lindqvist asks the viewer, Amara Okafor, to take a call. */
export function buildSwap(fields) {
	return {
		id: 'swap',
		kind: 'give',
		status: 'pending',
		requesterMemberId: 'ben',
		recipientMemberId: 'amara',
		call: buildSwapCall('2027-11-13'),
		returnCall: null,
		isCover: false,
		coverHours: null,
		createdAt: '2027-11-08T15:00:00Z',
		approver: null,
		conflicts: [],
		actions: ['decline', 'accept'],
		...fields,
	};
}

export const SPLIT_BLOCK_CONFLICT = buildConflict('split_block');
