import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import { fetchExport } from '@/api/resources/exports';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useServices } from '@/context/ServicesContext';
import { buildFileName } from '@/lib/fileNames';
import { showErrorToast, showToast } from '@/state/toasts';

function showExportError(error) {
	if (error instanceof ApiError) {
		showErrorToast(error);
	} else {
		showToast('The file couldn’t be shared. Try again.', 'error');
	}
}

/** Downloads an export of the current group and opens the share sheet. */
export function useShareExport() {
	const { group } = useCurrentGroup();
	const { fileService } = useServices();
	return useMutation({
		mutationFn: async ({ kind, extension, params, description }) => {
			const content = await fetchExport(group.id, `${kind}.${extension}`, params);
			await fileService.shareFile(buildFileName(group.name, description, extension), content);
		},
		onError: showExportError,
	});
}
