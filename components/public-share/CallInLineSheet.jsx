import { EditorSheet, SAVE_CANCELLED } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/text-field';
import { useUpdateCallInLine } from '@/hooks/publicLink';
import { useRecordForm } from '@/hooks/recordForm';
import { callInLineSchema } from '@/schemas/callInLine';

const FIELDS = {
	callInLine: (line) => (line ? `The number is now ${line}` : 'The number was removed'),
};

function describeAudience(position) {
	if (!position) {
		return 'Anyone with the link can see and call this number.';
	}
	return position.isPublic
		? 'Anyone with the link can see and call this number while the position is on call.'
		: 'This position is not public, so only members see its number.';
}

/** Edits the line of `position`, or without one that of the group. */
export default function CallInLineSheet({ title, position, callInLine, onClose }) {
	const update = useUpdateCallInLine();
	const form = useRecordForm(callInLineSchema, { callInLine }, { fields: FIELDS });

	async function saveLine(values) {
		try {
			return await update.mutateAsync({ positionId: position?.id, ...values });
		} catch (error) {
			if (error.parameters?.field !== 'callInLine') {
				throw error;
			}
			form.setError('callInLine', { message: 'Enter a phone number, such as (555) 010-0142.' });
			return SAVE_CANCELLED;
		}
	}

	return (
		<EditorSheet title={title} form={form} onSubmit={form.guardSave(saveLine)} onClose={onClose}>
			<FormField
				as={TextField}
				form={form}
				name="callInLine"
				label="Phone number"
				placeholder={position ? 'Pager or call phone' : 'Office or answering service'}
				hint={`${describeAudience(position)} Put a comma before an extension. Leave it empty to show no number.`}
				inputMode="tel"
				autoFocus
			/>
		</EditorSheet>
	);
}
