import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
	applyImport,
	discardImport,
	fetchImportPreview,
	uploadScheduleFile,
} from '@/api/resources/imports';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import { useGroupMutation } from './groupMutation';
import { buildGroupKey } from './queryKeys';

/**
 * `upload` is the latest successful response, with its `file`. The server's copy is discarded when
 * it is replaced or cleared, or when the component unmounts.
 */
export function useScheduleUpload() {
	const { groupId } = useCurrentGroup();
	const [upload, setUpload] = useState(null);
	const uploadRequest = useMutation({
		mutationFn: (variables) => uploadScheduleFile(groupId, variables),
		onSuccess: (response, { file }) => setUpload({ ...response, file }),
	});

	useEffect(() => {
		if (upload) {
			// A failure needs no handling, since the server deletes expired uploads.
			return () => void discardImport(groupId, upload.id).catch(() => {});
		}
	}, [groupId, upload]);

	return { upload, uploadRequest, clearUpload: () => setUpload(null) };
}

export function useImportPreview(uploadId, choices, { enabled }) {
	const { groupId } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'importPreview', uploadId, choices),
		queryFn: () => fetchImportPreview(groupId, uploadId, choices),
		placeholderData: keepPreviousData,
		gcTime: 0,
		enabled,
	});
}

export const useApplyImport = () => useGroupMutation(applyImport);
