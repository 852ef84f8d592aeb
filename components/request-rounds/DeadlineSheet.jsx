import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { useRecordForm } from '@/hooks/recordForm';
import { useUpdateRoundDeadline } from '@/hooks/requestRounds';
import { formatDate } from '@/lib/dates';
import { formatRoundMonths } from '@/lib/requestRounds';
import { deadlineSchema } from '@/schemas/timeOff';

const FIELDS = { deadline: (date) => `The deadline is now ${formatDate(date)}` };

export default function DeadlineSheet({ round, onClose }) {
	const update = useUpdateRoundDeadline();
	const form = useRecordForm(deadlineSchema, round, { fields: FIELDS });
	return (
		<EditorSheet
			title="Change deadline"
			subtitle={formatRoundMonths(round)}
			form={form}
			permission="edit_schedule"
			onSubmit={form.guardSave((values) => update.mutateAsync({ id: round.id, ...values }))}
			onClose={onClose}
		>
			<Section hint="Members who have not answered get a notice.">
				<RowGroup>
					<FormField as={DatePickerRow} form={form} name="deadline" title="Deadline" />
				</RowGroup>
			</Section>
		</EditorSheet>
	);
}
