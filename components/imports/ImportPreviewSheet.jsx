import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { DiscardAlert } from '@/components/ui/discard-alert';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressState } from '@/components/ui/progress-state';
import { QueryView } from '@/components/ui/query-view';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useApplyImport, useImportPreview, useImportReading } from '@/hooks/imports';
import { formatApiError } from '@/lib/errors';
import { EMPTY_CHOICES } from '@/lib/imports';

import FileSummary from './FileSummary';
import ImportFooter from './ImportFooter';
import ImportPreview from './ImportPreview';

// After these errors the server has no usable copy of the file.
const UPLOAD_AGAIN_CODES = ['import_not_found', 'import_reading_failed'];

export default function ImportPreviewSheet({ upload, uploadRequest, onApplied, onClose }) {
	const [choices, setChoices] = useState(EMPTY_CHOICES);
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const applyRequest = useApplyImport();
	// Apply deletes the upload, so a refetch after it would fail.
	const isUploadStored = applyRequest.isIdle || applyRequest.isError;
	const readingState = useImportReading(upload, { enabled: isUploadStored });
	const { reading, correction, isReading, query: readingQuery } = readingState;
	const hasEntries = reading.rowCount > 0;
	const previewQuery = useImportPreview(reading, choices, {
		enabled: isUploadStored && hasEntries && reading.status === 'ready',
	});
	const preview = hasEntries ? previewQuery.data : undefined;
	const isRead = reading.sheets.length > 0;
	const errors = [uploadRequest, applyRequest, correction, readingQuery, previewQuery].map(
		(request) => request.error,
	);
	const needsUpload = errors.some((error) => UPLOAD_AGAIN_CODES.includes(error?.code));
	// Without data, the body of the sheet shows the error of a query.
	const footerError = errors.find(
		(error) =>
			error &&
			(isRead || error !== readingQuery.error) &&
			(preview || error !== previewQuery.error),
	);

	function correctReading(options) {
		if (!correction.isPending) {
			applyRequest.reset();
			// The choices refer to names and tasks by index, which another reading can change.
			correction.mutate(options, { onSuccess: () => setChoices(EMPTY_CHOICES) });
		}
	}

	function applyPreview() {
		const variables = { ...choices, uploadId: upload.id, planHash: preview.planHash };
		applyRequest.mutate(variables, { onSuccess: onApplied });
	}

	function requestClose() {
		// Closing would hide the result of a request that cannot be cancelled.
		if (applyRequest.isPending || uploadRequest.isPending) {
			return;
		}
		if (choices === EMPTY_CHOICES && correction.isIdle) {
			onClose();
		} else {
			setIsConfirmingDiscard(true);
		}
	}

	function renderAction() {
		if (needsUpload || (readingQuery.isError && !isRead && readingQuery.error.status !== 422)) {
			return (
				<Button
					label="Read the file again"
					requiresNetwork
					isLoading={uploadRequest.isPending}
					onPress={() => uploadRequest.mutate(upload.file)}
				/>
			);
		}
		if (!isRead) {
			const label = readingQuery.isError ? 'Back' : 'Cancel';
			return <Button label={label} variant="secondary" onPress={onClose} />;
		}
		return (
			<ImportFooter
				preview={preview}
				reading={reading}
				isOutdated={previewQuery.isPlaceholderData || reading.status !== 'ready'}
				isLoading={applyRequest.isPending || isReading}
				onApply={applyPreview}
			/>
		);
	}

	const footer = (
		<>
			{footerError && <Callout variant="error" message={formatApiError(footerError)} />}
			{renderAction()}
		</>
	);

	return (
		<Sheet title="Import preview" footer={footer} isFullHeight onClose={requestClose}>
			{!isRead && readingQuery.isError && (
				<EmptyState
					icon={FileX}
					title="This file wasn’t read"
					message={formatApiError(readingQuery.error)}
				/>
			)}
			{!isRead && !readingQuery.isError && (
				<ProgressState
					title="Reading the file…"
					message={upload.file.name}
					percent={reading.progressPercent}
				/>
			)}
			{isRead && (
				<ScrollContent>
					<FileSummary
						fileName={upload.file.name}
						readingState={readingState}
						onCorrect={correctReading}
					/>
					{hasEntries && (
						<QueryView query={previewQuery} skeleton={<ListSkeleton className="p-0" />}>
							{() => <ImportPreview preview={preview} choices={choices} onChange={setChoices} />}
						</QueryView>
					)}
				</ScrollContent>
			)}
			{isConfirmingDiscard && (
				<DiscardAlert onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
			)}
		</Sheet>
	);
}
