import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Callout, InlineWarning } from '@/components/ui/callout';
import { DiscardAlert } from '@/components/ui/discard-alert';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useApplyImport, useImportPreview } from '@/hooks/imports';
import { formatApiError } from '@/lib/errors';
import { formatSlotCount } from '@/lib/history';
import { EMPTY_CHOICES, listUndecidedNames } from '@/lib/imports';
import { formatCount } from '@/lib/text';

import FileSummary from './FileSummary';
import ImportPreview from './ImportPreview';

function formatApplyLabel(preview, currentGroup) {
	const undecidedCount = listUndecidedNames(preview).length;
	if (undecidedCount > 0) {
		return `${formatCount(undecidedCount, 'name')} to decide`;
	}
	return preview.canApply
		? `Import ${formatSlotCount(preview.writeCount, currentGroup)}`
		: 'Nothing to import';
}

function DuplicateWarning({ preview }) {
	const currentGroup = useCurrentGroup();
	const chosenCount = preview.duplicates.filter((duplicate) => duplicate.chosenMemberId).length;
	const slotCount = preview.duplicateCount - chosenCount;
	const message = `${formatSlotCount(slotCount, currentGroup)} with several names will be left out.`;
	return slotCount > 0 && <InlineWarning message={message} />;
}

export default function ImportPreviewSheet({ upload, uploadRequest, onApplied, onClose }) {
	const currentGroup = useCurrentGroup();
	const [choices, setChoices] = useState(EMPTY_CHOICES);
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const applyRequest = useApplyImport();
	// Apply deletes the upload, so the refetch that follows every write would fail.
	const previewQuery = useImportPreview(upload.id, choices, {
		enabled: applyRequest.isIdle || applyRequest.isError,
	});
	const preview = previewQuery.data;
	const error = uploadRequest.error ?? applyRequest.error ?? (preview && previewQuery.error);
	const isExpired = previewQuery.error?.code === 'import_not_found';

	function uploadAgain(dateOrder) {
		applyRequest.reset();
		uploadRequest.mutate({ file: upload.file, dateOrder });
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
		if (choices === EMPTY_CHOICES) {
			onClose();
		} else {
			setIsConfirmingDiscard(true);
		}
	}

	const footer = (
		<>
			{error && <Callout variant="error" message={formatApiError(error)} />}
			{preview?.canApply && <DuplicateWarning preview={preview} />}
			{preview?.changesCurrentShift && (
				<Callout variant="warning" message="This changes who is on call right now." />
			)}
			{isExpired ? (
				<Button
					label="Read the file again"
					requiresNetwork
					isLoading={uploadRequest.isPending}
					onPress={() => uploadAgain(upload.dateOrder)}
				/>
			) : (
				<Button
					label={preview ? formatApplyLabel(preview, currentGroup) : 'Import'}
					requiresNetwork
					disabled={!preview?.canApply || previewQuery.isPlaceholderData}
					isLoading={applyRequest.isPending || uploadRequest.isPending}
					onPress={applyPreview}
				/>
			)}
		</>
	);

	return (
		<Sheet title="Import preview" footer={footer} isFullHeight onClose={requestClose}>
			<QueryView query={previewQuery} skeleton={<ListSkeleton className="grow p-4" />}>
				{() => (
					<ImportPreview
						preview={preview}
						choices={choices}
						header={<FileSummary upload={upload} onDateOrderChange={uploadAgain} />}
						onChange={setChoices}
					/>
				)}
			</QueryView>
			{isConfirmingDiscard && (
				<DiscardAlert onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
			)}
		</Sheet>
	);
}
