import { useSelector } from '@legendapp/state/react';
import { useMutation } from '@tanstack/react-query';

import { revokeAllLoginSessions, revokeLoginSession } from '@/api/resources/auth';
import { useServices } from '@/context/ServicesContext';
import { endSession, session$ } from '@/state/session';

export function useSession() {
	const userId = useSelector(session$.userId);
	const signOutCause = useSelector(session$.signOutCause);
	return { userId, isSignedIn: userId !== null, signOutCause };
}

/** Revokes the bearer token. The phone's data is erased even if the server cannot be reached. */
export function useSignOut() {
	const { secretStore } = useServices();
	return useMutation({ mutationFn: revokeLoginSession, onSettled: () => endSession(secretStore) });
}

/** This phone stays signed in if the request fails, since the other phones do. */
export function useSignOutOnAllPhones() {
	const { secretStore } = useServices();
	return useMutation({
		mutationFn: revokeAllLoginSessions,
		onSuccess: () => endSession(secretStore),
	});
}
