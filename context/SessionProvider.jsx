import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { configureApiClient } from '@/api/client';
import { useConnectivityMonitor } from '@/hooks/connectivity';
import { useSession } from '@/hooks/session';
import { restoreChoices } from '@/state/choices';
import { eraseUnsentText, persistUnsentText, restoreUnsentText } from '@/state/messages';
import {
	createQueryClient,
	eraseQueryCache,
	persistQueryCache,
	restoreQueryCache,
} from '@/state/queryCache';
import { probeServer } from '@/state/reachability';
import { endSession, readCredentials, resumeSession } from '@/state/session';

import { useServices } from './ServicesContext';

async function restoreSession(secretStore, queryClient) {
	const credentials = await readCredentials(secretStore);
	if (credentials) {
		await restoreQueryCache(queryClient, credentials.userId).catch(console.error);
		resumeSession(credentials);
		await restoreUnsentText(secretStore, credentials.userId).catch(console.error);
	}
}

async function eraseUserData(queryClient, fileService, secretStore) {
	await eraseQueryCache(queryClient);
	fileService.eraseFiles();
	await eraseUnsentText(secretStore);
}

/** Renders its children once the stored session, choices and offline cache are restored. */
export default function SessionProvider({ children }) {
	const { apiUrl, fileService, httpAdapter, secretStore } = useServices();
	const { userId } = useSession();
	const [queryClient] = useState(createQueryClient);
	const [isRestored, setIsRestored] = useState(false);

	useEffect(() => {
		configureApiClient({
			apiUrl,
			httpAdapter,
			onNetworkError: probeServer,
			onUnauthenticated: () => endSession(secretStore, 'unauthenticated'),
		});
		Promise.allSettled([restoreChoices(), restoreSession(secretStore, queryClient)]).then(() =>
			setIsRestored(true),
		);
	}, [apiUrl, httpAdapter, secretStore, queryClient]);

	useEffect(() => {
		if (userId) {
			return persistQueryCache(queryClient, userId);
		}
		if (isRestored) {
			eraseUserData(queryClient, fileService, secretStore).catch(console.error);
		}
	}, [fileService, isRestored, queryClient, secretStore, userId]);

	useEffect(() => {
		if (userId && isRestored) {
			return persistUnsentText(secretStore, userId);
		}
	}, [isRestored, secretStore, userId]);

	useConnectivityMonitor(apiUrl);

	return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
