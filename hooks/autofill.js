import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
	applyAutofillRun,
	createAutofillRun,
	discardAutofillRun,
	fetchAutofillRun,
} from '@/api/resources/autofill';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

// A small group's month is ready within 200 ms, so the interval starts short and grows.
const MIN_POLL_INTERVAL_MS = 50;
const MAX_POLL_INTERVAL_MS = 300;

const isPollingNeeded = ({ data, error }) => !error && (!data || data.status === 'pending');

function useRunCreation(groupId, options) {
	const { mutateAsync, variables, data, error } = useMutation({
		mutationFn: (runOptions) => createAutofillRun(groupId, runOptions),
	});

	useEffect(() => {
		const creation = mutateAsync(options).catch(() => null);
		return () => {
			// A failure needs no handling, since the server deletes expired runs.
			creation.then((run) => run && discardAutofillRun(groupId, run.id)).catch(() => {});
		};
	}, [groupId, options, mutateAsync]);

	return variables === options ? { runId: data?.id, error } : {};
}

/**
 * Starts a run for each new `options` object and polls it until it ends. The run is discarded when
 * `options` changes or the component unmounts. `error` is set if a request or the run failed.
 */
export function useAutofillRun(options) {
	const { groupId } = useCurrentGroup();
	const { runId, error: creationError } = useRunCreation(groupId, options);
	const { data: run, error: fetchError } = useQuery({
		queryKey: buildGroupKey(groupId, 'autofill', runId),
		queryFn: () => fetchAutofillRun(groupId, runId),
		enabled: ({ state }) => Boolean(runId) && isPollingNeeded(state),
		refetchInterval: ({ state }) =>
			Math.min(MIN_POLL_INTERVAL_MS * (state.dataUpdateCount + 1), MAX_POLL_INTERVAL_MS),
		gcTime: 0,
	});
	const runError = run?.error && { code: run.error };
	return { run, error: creationError ?? fetchError ?? runError };
}

export const useApplyAutofillRun = () => useGroupMutation(applyAutofillRun);
