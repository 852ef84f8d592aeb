import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { useCallShareForm } from '@/hooks/callShareForm';
import { omitByStartDate } from '@/lib/callShares';
import { leaveSchema } from '@/schemas/member';

import DeleteEntryButton from './DeleteEntryButton';

const EMPTY_LEAVE = { startDate: null, endDate: null };

/** Edits `leave`, or adds a leave if it is absent. */
export default function LeaveOfAbsenceSheet({ member, leave, onClose }) {
	const { form, buildSave } = useCallShareForm(leaveSchema, member, leave ?? EMPTY_LEAVE);
	const saveLeave = buildSave((values, { leaves }) => ({
		leaves: [...omitByStartDate(leaves, leave), values],
	}));
	const deleteLeave = buildSave((_, { leaves }) => ({ leaves: omitByStartDate(leaves, leave) }));
	return (
		<EditorSheet
			title={leave ? 'Edit leave' : 'Add a leave'}
			form={form}
			onSubmit={saveLeave}
			onClose={onClose}
		>
			<Section hint="No call is owed for a leave, so there is none to make up. For a vacation, use Time Out.">
				<RowGroup>
					<FormField as={DatePickerRow} form={form} name="startDate" title="First day" />
					<FormField as={DatePickerRow} form={form} name="endDate" title="Last day" />
				</RowGroup>
			</Section>
			{leave && (
				<DeleteEntryButton
					label="Delete this leave"
					message="Their call share will apply to these dates."
					onDelete={() => deleteLeave().then(onClose)}
				/>
			)}
		</EditorSheet>
	);
}
