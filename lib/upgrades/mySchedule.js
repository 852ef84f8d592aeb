import { upgradeShift } from './shift';

/** Format 1 does not say which calls form a block, so each has its own row until the next sync. */
export function upgradeMySchedule(schedule) {
	const calls = schedule.calls.map((call) => ({
		...call,
		shift: { ...upgradeShift(call), startDate: call.date },
		blockStartDate: null,
	}));
	return { calls, coveredCalls: [], lostCalls: [], lastChangeId: null };
}
