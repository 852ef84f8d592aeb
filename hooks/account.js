import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
	cancelDeletion,
	fetchAccount,
	fetchDeletion,
	requestDeletion,
} from '@/api/resources/account';

import { buildUserKey } from './queryKeys';

const ACCOUNT_KEY = buildUserKey('account');
const DELETION_KEY = buildUserKey('deletion');

export function useAccount() {
	return useQuery({ queryKey: ACCOUNT_KEY, queryFn: fetchAccount, meta: { isPersisted: true } });
}

export const useDeletion = () => useQuery({ queryKey: DELETION_KEY, queryFn: fetchDeletion });

function useDeletionMutation(mutationFn) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn,
		onSuccess: (deletion) => {
			queryClient.setQueryData(DELETION_KEY, deletion);
			queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
		},
	});
}

export const useRequestDeletion = () => useDeletionMutation(requestDeletion);

export const useCancelDeletion = () => useDeletionMutation(cancelDeletion);
