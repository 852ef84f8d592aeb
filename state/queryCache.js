import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import {
	persistQueryClientRestore,
	persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { clearIdempotencyKeys } from '@/api/idempotency';
import { upgradeQueries } from '@/lib/offlineUpgrades';
import { UPGRADES } from '@/lib/upgrades';

const STORAGE_KEY = 'evencall.queries';
// Increase in a release that changes a persisted response, and rewrite lib/upgrades/.
// A copy that is older than the previous format is discarded and fetched again.
const FORMAT_VERSION = 2;
const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value above 2 MB. A month with 12 positions is about 200 KB.
const MAX_STORED_LENGTH = 1_500_000;
const MAX_NETWORK_RETRY_COUNT = 3;
const STALE_TIME_MS = 30_000;

/** While the app is offline, a retry waits until the server is reachable again. */
function shouldRetryQuery(failureCount, error) {
	return error.code === 'network_error'
		? failureCount < MAX_NETWORK_RETRY_COUNT
		: error.status >= 500 && failureCount < 1;
}

export function createQueryClient() {
	return new QueryClient({
		// Once another action has succeeded, repeating a failed write is a new action and not a retry.
		mutationCache: new MutationCache({ onSuccess: clearIdempotencyKeys }),
		defaultOptions: {
			queries: {
				gcTime: Infinity,
				staleTime: STALE_TIME_MS,
				retry: shouldRetryQuery,
				retryDelay: 300,
				refetchOnReconnect: 'always',
				refetchOnWindowFocus: 'always',
			},
			// An edit made offline fails at once instead of replaying later.
			mutations: { networkMode: 'always', gcTime: 0 },
		},
	});
}

/** Puts the queries in use first, unless `meta.isOptional`, then the most recently fetched. */
function sortByPriority(queries, queryClient) {
	const getRank = ({ queryHash, meta }) =>
		queryClient.getQueryCache().get(queryHash)?.isActive() && !meta.isOptional ? 0 : 1;
	return [...queries].sort(
		(first, second) =>
			getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
	);
}

/** Keeps the queries that fit in MAX_STORED_LENGTH, without the error of a failed refetch. */
function serializeClient(client, queryClient) {
	const queries = [];
	let remainingLength = MAX_STORED_LENGTH;
	for (const query of sortByPriority(client.clientState.queries, queryClient)) {
		const { length } = JSON.stringify(query);
		if (length <= remainingLength) {
			remainingLength -= length;
			const state = { ...query.state, status: 'success', error: null, isInvalidated: true };
			queries.push({ ...query, state });
		}
	}
	return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const buildBuster = (userId, formatVersion = FORMAT_VERSION) => `${formatVersion}:${userId}`;

function deserializeClient(text, userId) {
	const client = JSON.parse(text);
	if (client.buster !== buildBuster(userId, FORMAT_VERSION - 1)) {
		return client;
	}
	const queries = upgradeQueries(client.clientState.queries, UPGRADES);
	return { ...client, buster: buildBuster(userId), clientState: { mutations: [], queries } };
}

function buildPersistOptions(queryClient, userId, storage = AsyncStorage) {
	return {
		queryClient,
		persister: createAsyncStoragePersister({
			storage,
			key: STORAGE_KEY,
			serialize: (client) => serializeClient(client, queryClient),
			deserialize: (text) => deserializeClient(text, userId),
		}),
		buster: buildBuster(userId),
		maxAge: MAX_AGE_MS,
		dehydrateOptions: {
			shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted && state.data !== undefined,
		},
	};
}

export function restoreQueryCache(queryClient, userId) {
	return persistQueryClientRestore(buildPersistOptions(queryClient, userId));
}

/** Stores the queries that have `meta.isPersisted` until the returned function is called. */
export function persistQueryCache(queryClient, userId) {
	let isActive = true;
	const storage = {
		...AsyncStorage,
		// Writes are throttled, so one can still be due after sign-out has erased the cache.
		setItem: (key, value) => isActive && AsyncStorage.setItem(key, value),
	};
	const unsubscribe = persistQueryClientSubscribe(
		buildPersistOptions(queryClient, userId, storage),
	);
	return () => {
		isActive = false;
		unsubscribe();
	};
}

export function eraseQueryCache(queryClient) {
	queryClient.clear();
	return AsyncStorage.removeItem(STORAGE_KEY);
}
