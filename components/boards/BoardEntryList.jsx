import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { InlineWarning } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAddBoardEntries, useRemoveBoardEntry } from '@/hooks/boards';
import { useSchemaForm } from '@/hooks/schemaForm';
import { joinParts } from '@/lib/text';
import { boardEntriesSchema } from '@/schemas/board';

import { BoardGroupFields } from './BoardFields';

const formatEntry = (entry) => joinParts(entry.groupName, entry.site);

function AddGroupsSheet({ board, onClose }) {
	const addition = useAddBoardEntries();
	const form = useSchemaForm(boardEntriesSchema, { groupIds: [], links: '' });
	return (
		<EditorSheet
			title="Add groups"
			form={form}
			onSubmit={(values) => addition.mutateAsync({ boardId: board.id, ...values })}
			onClose={onClose}
		>
			<BoardGroupFields form={form} entries={board.entries} />
		</EditorSheet>
	);
}

function EntryRow({ entry, onRemove }) {
	const removeButton = (
		<IconButton
			icon={X}
			label={`Remove ${formatEntry(entry)}`}
			color="muted"
			size={18}
			requiresNetwork
			onPress={onRemove}
		/>
	);
	return (
		<ListRow title={entry.groupName} subtitle={entry.site} action={removeButton}>
			{!entry.isAvailable && (
				<InlineWarning message="Unavailable. Its link no longer works; add the current one." />
			)}
		</ListRow>
	);
}

export default function BoardEntryList({ board }) {
	const removal = useRemoveBoardEntry();
	const [isAdding, setIsAdding] = useState(false);
	const [entryToRemove, setEntryToRemove] = useState(null);
	return (
		<Section title="Groups">
			{board.entries.length > 0 && (
				<RowGroup>
					{board.entries.map((entry) => (
						<EntryRow key={entry.id} entry={entry} onRemove={() => setEntryToRemove(entry)} />
					))}
				</RowGroup>
			)}
			<Button
				label="Add groups"
				icon={Plus}
				variant="secondary"
				requiresNetwork
				onPress={() => setIsAdding(true)}
			/>
			{isAdding && <AddGroupsSheet board={board} onClose={() => setIsAdding(false)} />}
			{entryToRemove && (
				<ConfirmationAlert
					title={`Remove ${formatEntry(entryToRemove)}?`}
					message="It leaves this board. The group’s own public page does not change."
					confirmLabel="Remove"
					isDestructive
					onConfirm={() => removal.mutateAsync({ boardId: board.id, entryId: entryToRemove.id })}
					onClose={() => setEntryToRemove(null)}
				/>
			)}
		</Section>
	);
}
