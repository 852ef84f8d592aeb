// What the Day Sheet says about a save before it is sent.
import { formatDate } from './dates';
import { isShiftInProgress } from './shifts';
import { formatList } from './text';

function describeCommitment({ date, swapMemberIds, coverMemberIds }, newMemberId, { getMember }) {
	const formatNames = (ids) => formatList(ids.map((id) => getMember(id).displayName));
	const keptCoverIds = coverMemberIds.filter((id) => id !== newMemberId);
	return [
		swapMemberIds.length > 0 &&
			`Saving cancels the swap that ${formatNames(swapMemberIds)} agreed.`,
		keptCoverIds.length > 0 &&
			`The cover by ${formatNames(keptCoverIds)} on ${formatDate(date, 'MMM d')} stays. Only the other hours change.`,
	];
}

/**
 * Returns the warnings for the AssignmentInputs `inputs`, which all have the date of `day`.
 * `commitments` are the CommitmentResponses of that date.
 */
export function listSaveWarnings(inputs, { day, commitments, now }, currentGroup) {
	const warnings = inputs.flatMap(({ positionId, memberId, includesBlock }) => {
		const assignment = day.assignments.find((item) => item.positionId === positionId);
		const replacesWorkedHours =
			assignment.memberId &&
			assignment.memberId !== memberId &&
			isShiftInProgress(assignment.shift, now);
		return [
			replacesWorkedHours &&
				'This call has begun, and saving changes its hours already worked too. To hand over only the rest, use Get cover.',
			...commitments
				.filter((item) => item.positionId === positionId && item.memberId !== memberId)
				.filter((item) => includesBlock || item.date === day.date)
				.flatMap((item) => describeCommitment(item, memberId, currentGroup)),
		];
	});
	return [...new Set(warnings.filter(Boolean))];
}
