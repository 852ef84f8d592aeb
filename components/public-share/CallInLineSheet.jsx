import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/text-field';
import { useUpdateCallInLine } from '@/hooks/publicLink';
import { useSchemaForm } from '@/hooks/schemaForm';
import { callInLineSchema } from '@/schemas/group';

export default function CallInLineSheet({ callInLine, onClose }) {
	const update = useUpdateCallInLine();
	const form = useSchemaForm(callInLineSchema, { callInLine });
	return (
		<EditorSheet title="Call-in line" form={form} onSubmit={update.mutateAsync} onClose={onClose}>
			<FormField
				as={TextField}
				form={form}
				name="callInLine"
				label="Phone number"
				placeholder="Office or answering service"
				hint="Anyone with the link can see and call this number. Put a comma before an extension. Leave it empty to show no number."
				inputMode="tel"
				autoFocus
			/>
		</EditorSheet>
	);
}
