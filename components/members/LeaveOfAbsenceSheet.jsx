import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { useSchemaForm } from '@/hooks/schemaForm';
import { insertLeave } from '@/lib/callShares';
import { leaveSchema } from '@/schemas/member';

export default function LeaveOfAbsenceSheet({ callShares, onSave, onClose }) {
	const form = useSchemaForm(leaveSchema, { startDate: null, endDate: null });
	return (
		<EditorSheet
			title="Add a leave"
			form={form}
			onSubmit={(leave) => onSave(insertLeave(callShares, leave))}
			onClose={onClose}
		>
			<Section hint="No call is owed for a leave, so there is none to make up. For a vacation, use Time Out.">
				<RowGroup>
					<FormField as={DatePickerRow} form={form} name="startDate" title="First day" />
					<FormField as={DatePickerRow} form={form} name="endDate" title="Last day" />
				</RowGroup>
			</Section>
		</EditorSheet>
	);
}
