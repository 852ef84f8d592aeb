import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
	applyImport,
	correctImportReading,
	discardImport,
	fetchImportPreview,
	fetchImportUpload,
	uploadScheduleFile,
} from '@/api/resources/imports';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

const MIN_POLL_INTERVAL_MS = 100;
const MAX_POLL_INTERVAL_MS = 1500;

/**
 * `upload` is the latest successful response, with its `file`. The server's copy is discarded when
 * it is replaced or cleared, or when the component unmounts.
 */
export function useScheduleUpload() {
	const { groupId } = useCurrentGroup();
	const [upload, setUpload] = useState(null);
	const uploadRequest = useMutation({
		mutationFn: (file) => uploadScheduleFile(groupId, file),
		onSuccess: (response, file) => setUpload({ ...response, file }),
	});

	useEffect(() => {
		if (upload) {
			// A failure needs no handling, since the server deletes expired uploads.
			return () => void discardImport(groupId, upload.id).catch(() => {});
		}
	}, [groupId, upload]);

	return { upload, uploadRequest, clearUpload: () => setUpload(null) };
}

/** A pending response has no results, so those of the previous reading stay on screen. */
function mergeReadings(previous, next) {
	const { status, progressPercent, options } = next;
	return previous && status === 'pending'
		? { ...previous, status, progressPercent, options }
		: next;
}

function getPollInterval({ state }) {
	const isPolling = state.data?.status === 'pending' && state.status !== 'error';
	return isPolling && Math.min(MIN_POLL_INTERVAL_MS * state.dataUpdateCount, MAX_POLL_INTERVAL_MS);
}

/** Polls the worker's reading of `upload`. `correction.mutate(options)` has it read again. */
export function useImportReading(upload, { enabled }) {
	const { groupId } = useCurrentGroup();
	const queryClient = useQueryClient();
	// No change to the group affects it, so it is not under the group's key.
	const queryKey = ['importReading', upload.id];
	const query = useQuery({
		queryKey,
		queryFn: () => fetchImportUpload(groupId, upload.id),
		structuralSharing: mergeReadings,
		refetchInterval: getPollInterval,
		enabled,
		gcTime: 0,
	});
	const correction = useMutation({
		mutationFn: (options) => correctImportReading(groupId, upload.id, options),
		onSuccess: async (response) => {
			await queryClient.cancelQueries({ queryKey });
			queryClient.setQueryData(queryKey, response);
		},
	});
	const reading = query.data ?? upload;
	const isReading = correction.isPending || (reading.status === 'pending' && !query.isError);
	return { query, reading, correction, isReading };
}

export function useImportPreview(reading, choices, { enabled }) {
	const { groupId } = useCurrentGroup();
	const { id: uploadId, options } = reading;
	return useQuery({
		queryKey: buildGroupKey(groupId, 'importPreview', uploadId, options, choices),
		queryFn: () => fetchImportPreview(groupId, uploadId, choices),
		placeholderData: keepPreviousData,
		gcTime: 0,
		enabled,
	});
}

export const useApplyImport = () => useGroupMutation(applyImport);
