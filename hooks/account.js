import { useQuery } from '@tanstack/react-query';

import { fetchAccount } from '@/api/resources/account';

import { buildUserKey } from './queryKeys';

export function useAccount() {
	return useQuery({
		queryKey: buildUserKey('account'),
		queryFn: fetchAccount,
		meta: { isPersisted: true },
	});
}
