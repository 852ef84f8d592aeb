import { EditorSheet } from '@/components/ui/editor-sheet';
import { useCreateBoard } from '@/hooks/boards';
import { useSchemaForm } from '@/hooks/schemaForm';
import { boardSchema } from '@/schemas/board';

import { BoardGroupFields, BoardNameField } from './BoardFields';

export default function CreateBoardSheet({ onCreated, onClose }) {
	const creation = useCreateBoard();
	const form = useSchemaForm(boardSchema, { name: '', groupIds: [], links: '' });
	return (
		<EditorSheet
			title="New board"
			form={form}
			isFullHeight
			onSubmit={async (values) => onCreated((await creation.mutateAsync(values)).id)}
			onClose={onClose}
		>
			<BoardNameField form={form} />
			<BoardGroupFields form={form} />
		</EditorSheet>
	);
}
