import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';

import {
	createQueryClient,
	eraseQueryCache,
	persistQueryCache,
	restoreQueryCache,
} from '../queryCache';

const WRITE_DELAY_MS = 3000;
// Two of these fit in the stored cache, and three do not.
const LARGE_DATA = 'x'.repeat(600_000);

let queryClient;
let stopPersisting;

beforeEach(async () => {
	jest.useFakeTimers();
	await AsyncStorage.clear();
	queryClient = createQueryClient();
	stopPersisting = persistQueryCache(queryClient, 'user');
});

const buildQuery = (name, data, isPersisted = true) => ({
	queryKey: [name],
	queryFn: () => data,
	meta: { isPersisted },
});

async function fetchQueries(...queries) {
	for (const query of queries) {
		await queryClient.prefetchQuery({ ...query, staleTime: 0 });
		await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
	}
}

async function restoreQueries(userId = 'user') {
	const restoredClient = createQueryClient();
	await restoreQueryCache(restoredClient, userId);
	return restoredClient.getQueryCache().getAll();
}

const listRestoredNames = async (userId) =>
	(await restoreQueries(userId)).map(({ queryKey }) => queryKey[0]);

it('stores only the queries that have meta.isPersisted', async () => {
	await fetchQueries(buildQuery('month', 'days'), buildQuery('messages', 'text', false));

	expect(await listRestoredNames()).toEqual(['month']);
});

it('restores nothing for another user', async () => {
	await fetchQueries(buildQuery('month', 'days'));

	expect(await listRestoredNames('other-user')).toEqual([]);
});

it('restores the data of a query whose refetch failed, and marks it for a refetch', async () => {
	const query = buildQuery('month', 'days');
	await fetchQueries(query, { ...query, queryFn: () => Promise.reject({ status: 429 }) });

	const [{ state }] = await restoreQueries();

	expect(state).toMatchObject({ data: 'days', status: 'success', isInvalidated: true });
});

it('drops the oldest query that is not in use when the size limit is reached', async () => {
	const queries = ['current', 'older', 'newer'].map((name) => buildQuery(name, LARGE_DATA));
	new QueryObserver(queryClient, queries[0]).subscribe(() => {});

	await fetchQueries(...queries);

	expect(await listRestoredNames()).toEqual(['current', 'newer']);
});

it('drops an optional query in use before an older one that is not optional', async () => {
	const queries = ['current', 'browsed', 'adjacent'].map((name) => ({
		...buildQuery(name, LARGE_DATA),
		meta: { isPersisted: true, isOptional: name !== 'current' },
	}));
	queries.forEach((query) => new QueryObserver(queryClient, query).subscribe(() => {}));

	await fetchQueries(...queries);

	expect(await listRestoredNames()).toEqual(['current', 'adjacent']);
});

it('does not complete a throttled write after the cache is erased', async () => {
	await queryClient.prefetchQuery(buildQuery('month', 'days'));

	stopPersisting();
	await eraseQueryCache(queryClient);
	await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

	expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
