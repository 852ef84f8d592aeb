import Undo2 from 'lucide-react-native/icons/undo-2';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useUndoChangeSet, useUndoPreview } from '@/hooks/history';
import { CHANGE_KIND_LABELS, formatSlotCount, formatUndoSkip } from '@/lib/history';
import { formatList } from '@/lib/text';
import { showErrorToast, showToast } from '@/lib/toasts';

/** Undoes a change set of `kind` autofill or import, after a confirmation that gives the counts. */
export default function UndoButton({ changeSetId, kind, onUndone }) {
	const currentGroup = useCurrentGroup();
	const previewRequest = useUndoPreview(changeSetId);
	const undo = useUndoChangeSet();
	const preview = previewRequest.data;
	const kindName = CHANGE_KIND_LABELS[kind].toLowerCase();
	const skips = preview?.skips.map((skip) => formatUndoSkip(skip, currentGroup)) ?? [];
	const skipNote = skips.length > 0 ? ` Undo leaves alone ${formatList(skips)}.` : '';

	async function sendUndo() {
		const { restoredSlotCount } = await undo.mutateAsync(changeSetId);
		showToast(`${formatSlotCount(restoredSlotCount, currentGroup)} restored`);
		onUndone();
	}

	return (
		<>
			{preview?.restoredSlotCount === 0 && <Callout message={`Nothing to restore.${skipNote}`} />}
			<Button
				label={`Undo ${kindName}`}
				icon={Undo2}
				variant="secondary"
				requiresNetwork
				isLoading={previewRequest.isPending}
				onPress={() => previewRequest.mutateAsync().catch(showErrorToast)}
			/>
			{preview?.restoredSlotCount > 0 && (
				<ConfirmationAlert
					permission="edit_schedule"
					title={`Undo this ${kindName}?`}
					message={`${formatSlotCount(preview.restoredSlotCount, currentGroup)} will be restored to the earlier name, or left open if there was none.${skipNote}`}
					confirmLabel="Undo"
					isDestructive
					onConfirm={sendUndo}
					onClose={previewRequest.reset}
				>
					{preview.changesCurrentShift && (
						<Callout variant="warning" message="This changes who is on call right now." />
					)}
				</ConfirmationAlert>
			)}
		</>
	);
}
