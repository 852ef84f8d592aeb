import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';

import RegenerateCodeAlert from '@/components/public-share/RegenerateCodeAlert';
import { OverflowMenu } from '@/components/ui/action-menu';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { useDeleteBoard, useRegenerateBoardLink, useRenameBoard } from '@/hooks/boards';
import { useRecordForm } from '@/hooks/recordForm';
import { boardNameSchema } from '@/schemas/board';

import { BoardNameField } from './BoardFields';

const FIELDS = { name: (name) => `The name is now ${name}` };

function RenameBoardSheet({ board, onClose }) {
	const rename = useRenameBoard();
	const form = useRecordForm(boardNameSchema, board, { fields: FIELDS });
	return (
		<EditorSheet
			title="Rename board"
			form={form}
			onSubmit={form.guardSave((values) => rename.mutateAsync({ boardId: board.id, ...values }))}
			onClose={onClose}
		>
			<BoardNameField form={form} />
		</EditorSheet>
	);
}

function RegenerateBoardAlert({ board, onClose }) {
	const regeneration = useRegenerateBoardLink();
	return (
		<RegenerateCodeAlert
			onRegenerate={() => regeneration.mutateAsync(board.id)}
			onClose={onClose}
		/>
	);
}

function DeleteBoardAlert({ board, onClose }) {
	const deletion = useDeleteBoard();
	return (
		<ConfirmationAlert
			title={`Delete ${board.name}?`}
			message="Its link and QR code stop working at once, on wall displays too. The groups’ own public pages do not change."
			confirmLabel="Delete"
			isDestructive
			onConfirm={() => deletion.mutateAsync(board.id)}
			onClose={onClose}
		/>
	);
}

const ACTIONS = [
	{ label: 'Rename', icon: Pencil, Dialog: RenameBoardSheet },
	{ label: 'Regenerate code', icon: RefreshCw, isDestructive: true, Dialog: RegenerateBoardAlert },
	{ label: 'Delete board', icon: Trash, isDestructive: true, Dialog: DeleteBoardAlert },
];

/** `onSelect` receives an action, whose `Dialog` takes `board` and `onClose`. */
export default function BoardMenu({ board, onSelect }) {
	const actions = ACTIONS.map((action) => ({ ...action, onPress: () => onSelect(action) }));
	return <OverflowMenu title={board.name} actions={actions} />;
}
