import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Callout, InlineWarning } from '@/components/ui/callout';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useUndoChangeSet, useUndoPreview } from '@/hooks/history';
import { describeCallConflicts } from '@/lib/conflicts';
import {
	CHANGE_KIND_LABELS,
	formatPositionStart,
	formatSlotCount,
	formatUndoRemovals,
	formatUndoSkip,
} from '@/lib/history';
import { formatCount, formatList } from '@/lib/text';
import { showErrorToast, showToast } from '@/state/toasts';

const hasEffect = (undo) =>
	undo.restoredSlotCount > 0 || undo.positionStarts.length > 0 || formatUndoRemovals(undo) !== '';

function describePreview(preview, currentGroup) {
	const removals = formatUndoRemovals(preview);
	const skips = preview.skips.map((skip) => formatUndoSkip(skip, currentGroup));
	const sentences = [
		!hasEffect(preview) && 'Nothing to restore.',
		preview.restoredSlotCount > 0 &&
			`${formatSlotCount(preview.restoredSlotCount, currentGroup)} will be restored to the earlier name, or left open if there was none.`,
		removals && `${removals} that it added will be removed.`,
		...preview.positionStarts.map((start) => formatPositionStart(start, currentGroup)),
		skips.length > 0 && `Not undone: ${formatList(skips)}.`,
		preview.skips.some((skip) => skip.reason === 'month_complete') &&
			'Once a month is unlocked, its days can be undone in History.',
	];
	return sentences.filter(Boolean).join(' ');
}

function describeResult(result, currentGroup) {
	if (result.restoredSlotCount > 0) {
		return `${formatSlotCount(result.restoredSlotCount, currentGroup)} restored`;
	}
	const removals = formatUndoRemovals(result);
	return removals ? `${removals} removed` : 'First day restored';
}

function RestoredConflicts({ preview: { conflictingSlotCount, firstConflicts } }) {
	const currentGroup = useCurrentGroup();
	const unlistedCount = conflictingSlotCount - firstConflicts.length;
	return (
		<Section
			title={`This brings back ${formatCount(conflictingSlotCount, 'conflict')}`}
			hint={unlistedCount > 0 && `And ${unlistedCount} more on later days.`}
		>
			{firstConflicts
				.flatMap((call) => describeCallConflicts(call.date, call, currentGroup))
				.map((line, index) => (
					<InlineWarning key={index} message={line} />
				))}
		</Section>
	);
}

/** Undoes a change set of `kind` autofill or import, exactly as its confirmation describes. */
export default function UndoButton({ changeSetId, kind, isPartlyUndone, onUndone }) {
	const currentGroup = useCurrentGroup();
	const previewRequest = useUndoPreview(changeSetId);
	const undo = useUndoChangeSet();
	const [preview, setPreview] = useState(null);
	const kindName = CHANGE_KIND_LABELS[kind].toLowerCase();
	const loadPreview = () => previewRequest.mutateAsync().then(setPreview);

	async function sendUndo() {
		try {
			const result = await undo.mutateAsync({ changeSetId, planHash: preview.planHash });
			showToast(describeResult(result, currentGroup));
			onUndone();
		} catch (error) {
			if (error.code === 'undo_stale') {
				await loadPreview();
			}
			throw error;
		}
	}

	return (
		<>
			{preview && !hasEffect(preview) && (
				<Callout message={describePreview(preview, currentGroup)} />
			)}
			<Button
				label={isPartlyUndone ? 'Undo the rest' : `Undo ${kindName}`}
				icon={Undo2}
				variant="secondary"
				requiresNetwork
				isLoading={previewRequest.isPending}
				onPress={() => loadPreview().catch(showErrorToast)}
			/>
			{preview && hasEffect(preview) && (
				<ConfirmationAlert
					permission="edit_schedule"
					title={`Undo this ${kindName}?`}
					message={describePreview(preview, currentGroup)}
					confirmLabel="Undo"
					isDestructive
					onConfirm={sendUndo}
					onClose={() => setPreview(null)}
				>
					{preview.changesCurrentShift && (
						<Callout variant="warning" message="This changes who is on call right now." />
					)}
					{preview.conflictingSlotCount > 0 && <RestoredConflicts preview={preview} />}
				</ConfirmationAlert>
			)}
		</>
	);
}
