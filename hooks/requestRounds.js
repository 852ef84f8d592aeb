import { useQuery } from '@tanstack/react-query';

import {
	answerRequestRound,
	createRequestRound,
	deleteRequestRound,
	fetchRequestRounds,
	fetchRoundDays,
	fetchUnansweredRounds,
	updateRoundDeadline,
} from '@/api/resources/requestRounds';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey, buildUserKey } from './queryKeys';

/** The rounds, in all of the user's groups, that wait for the user's answer. */
export const useUnansweredRounds = () =>
	useQuery({ queryKey: buildUserKey('requestRounds'), queryFn: fetchUnansweredRounds });

export function useRequestRounds() {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'requestRounds'),
		queryFn: () => fetchRequestRounds(groupId),
	});
}

export function useRoundDays(roundId) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'roundDays', roundId),
		queryFn: () => fetchRoundDays(groupId, roundId),
	});
}

export const useCreateRequestRound = () => useGroupMutation(createRequestRound);

export const useUpdateRoundDeadline = () => useGroupMutation(updateRoundDeadline);

export const useAnswerRequestRound = () => useGroupMutation(answerRequestRound);

export const useDeleteRequestRound = () => useGroupMutation(deleteRequestRound);
