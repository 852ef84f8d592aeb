import { getCalendars } from 'expo-localization';

import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { StepperRow } from '@/components/ui/stepper-row';
import { TextField } from '@/components/ui/text-field';
import { openGroup, useCreateGroup } from '@/hooks/groups';
import { useSchemaForm } from '@/hooks/schemaForm';
import { groupSchema } from '@/schemas/group';

export default function CreateGroupSheet({ onClose }) {
	const creation = useCreateGroup();
	const form = useSchemaForm(groupSchema, {
		name: '',
		site: '',
		timeZone: getCalendars()[0].timeZone,
		maxConsecutive: 2,
	});

	async function createAndOpenGroup(values) {
		const group = await creation.mutateAsync(values);
		openGroup(group.id);
	}

	return (
		<EditorSheet
			title="Create group"
			form={form}
			isFullHeight
			onSubmit={createAndOpenGroup}
			onClose={onClose}
		>
			<FormField
				as={TextField}
				form={form}
				name="name"
				label="Group name"
				placeholder="Cardiology"
				autoFocus
			/>
			<FormField
				as={TextField}
				form={form}
				name="site"
				label="Site (optional)"
				placeholder="Hospital or practice"
			/>
			<RowGroup>
				<FormField
					as={StepperRow}
					form={form}
					name="maxConsecutive"
					title="Most call days in a row"
					min={1}
					max={7}
				/>
			</RowGroup>
		</EditorSheet>
	);
}
