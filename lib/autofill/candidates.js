import { formatConflict } from '../conflicts';
import { sortMembersByName } from '../memberOrder';
import { listMonthDays } from './days';

// The candidates' other conflicts depend on saved calls, which the proposal may replace. The run
// that follows a pin reports those.
const AVAILABILITY_KINDS = ['not_eligible', 'no_call_share', 'time_off', 'external_call'];

/**
 * Returns `{ member, callCount, warnings }` for each DayCandidateResponse other than the member of
 * `day`, those without a warning first. `callCount` is of all positions in the proposal's `month`.
 */
export function listPinCandidates(candidates, month, day, { getMember, positionsById }) {
	const monthDays = listMonthDays(month);
	const members = candidates
		.map(({ memberId }) => getMember(memberId))
		.filter((member) => !member.isRemoved && member.id !== day.memberId);
	const rows = sortMembersByName(members).map((member) => {
		const { conflicts } = candidates.find(({ memberId }) => memberId === member.id);
		const calls = monthDays.filter(({ memberId }) => memberId === member.id);
		const warnings = [
			...conflicts
				.filter(({ kind }) => AVAILABILITY_KINDS.includes(kind))
				.map((conflict) => formatConflict(conflict, positionsById)),
			...calls
				.filter(({ date }) => date === day.date)
				.map(({ positionId }) => `Has ${positionsById[positionId]?.name} on this day`),
		];
		return { member, callCount: calls.length, warnings: [...new Set(warnings)] };
	});
	return rows.sort((first, second) => first.warnings.length - second.warnings.length);
}
