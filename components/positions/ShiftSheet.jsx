import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { TimePickerRow } from '@/components/ui/time-picker';
import { useSchemaForm } from '@/hooks/schemaForm';
import { DAY_TYPES } from '@/lib/dayTypes';
import { shiftSchema } from '@/schemas/position';

import DaysSection from './DaysSection';

/** Without `onRemove`, the shift cannot be removed. */
export default function ShiftSheet({ shift, onSave, onRemove, onClose }) {
	const form = useSchemaForm(shiftSchema, shift);
	const { startTime, endTime } = useWatch({ control: form.control });
	return (
		<EditorSheet title="Hours" submitLabel="Done" form={form} onSubmit={onSave} onClose={onClose}>
			<FormField
				as={DaysSection}
				form={form}
				name="days"
				title="Starts on"
				days={DAY_TYPES}
				hint="A holiday has the hours of its weekday unless you give it its own. A day without hours has no call."
			/>
			<Section hint={`It ends on the ${endTime <= startTime ? 'next' : 'same'} day.`}>
				<RowGroup>
					<FormField as={TimePickerRow} form={form} name="startTime" title="From" />
					<FormField as={TimePickerRow} form={form} name="endTime" title="Until" />
				</RowGroup>
			</Section>
			{onRemove && <Button label="Remove these hours" variant="destructive" onPress={onRemove} />}
		</EditorSheet>
	);
}
