import { Button } from '@/components/ui/button';
import { Callout, InlineWarning } from '@/components/ui/callout';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatSlotCount } from '@/lib/history';
import { countUnreadCalls } from '@/lib/importReading';
import {
	formatImportCounts,
	includeAdditions,
	isTaskImported,
	listUndecidedNames,
} from '@/lib/imports';
import { formatCount, formatList } from '@/lib/text';

function formatApplyLabel(preview, currentGroup) {
	const undecidedCount = listUndecidedNames(preview).length;
	if (undecidedCount > 0) {
		return `${formatCount(undecidedCount, 'name')} to decide`;
	}
	return preview.canApply
		? `Import ${formatImportCounts(preview, currentGroup)}`
		: 'Nothing to import';
}

function listOmissions(preview, reading, currentGroup) {
	const chosenCount = preview.duplicates.filter((duplicate) => duplicate.chosenMemberId).length;
	const duplicateCount = preview.duplicateCount - chosenCount;
	const skipCount = preview.skips.reduce((sum, skip) => sum + skip.slotCount, 0);
	const taskCount = preview.tasks.filter((task) => !isTaskImported(task)).length;
	const cellCount = countUnreadCalls(reading);
	return [
		duplicateCount + skipCount > 0 && formatSlotCount(duplicateCount + skipCount, currentGroup),
		taskCount > 0 && formatCount(taskCount, 'skipped task'),
		cellCount > 0 && formatCount(cellCount, 'unreadable cell'),
	].filter(Boolean);
}

/** The Import button, under what it leaves out. `preview` is absent until there is one. */
export default function ImportFooter({ preview, reading, isOutdated, isLoading, onApply }) {
	const storedGroup = useCurrentGroup();
	const currentGroup = preview ? includeAdditions(storedGroup, preview) : storedGroup;
	const omissions = preview?.canApply ? listOmissions(preview, reading, currentGroup) : [];
	return (
		<>
			{omissions.length > 0 && (
				<InlineWarning message={`${formatList(omissions)} will be left out.`} />
			)}
			{preview?.changesCurrentShift && (
				<Callout variant="warning" message="This changes who is on call right now." />
			)}
			<Button
				label={preview ? formatApplyLabel(preview, currentGroup) : 'Import'}
				requiresNetwork
				disabled={!preview?.canApply || isOutdated}
				isLoading={isLoading}
				onPress={onApply}
			/>
		</>
	);
}
