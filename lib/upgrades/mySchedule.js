import { upgradeShift } from './shift';

export function upgradeMySchedule(schedule) {
	const calls = schedule.calls.map((call) => ({ ...call, shift: upgradeShift(call) }));
	return { ...schedule, calls };
}
