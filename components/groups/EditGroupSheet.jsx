import { useFormState } from 'react-hook-form';

import { Callout } from '@/components/ui/callout';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useUpdateGroup } from '@/hooks/groups';
import { useSchemaForm } from '@/hooks/schemaForm';
import { groupSchema } from '@/schemas/group';

import GroupFields from './GroupFields';

export default function EditGroupSheet({ onSaved, onClose }) {
	const { name, site, timeZone, shiftStart, maxConsecutive, holidays } = useCurrentGroup().group;
	const update = useUpdateGroup();
	const form = useSchemaForm(groupSchema, {
		name,
		site,
		timeZone,
		shiftStart,
		maxConsecutive,
		holidays,
	});
	const { dirtyFields } = useFormState({ control: form.control });

	async function saveGroup(values) {
		await update.mutateAsync(values);
		onSaved();
	}

	return (
		<EditorSheet title="Edit group" form={form} isFullHeight onSubmit={saveGroup} onClose={onClose}>
			<GroupFields form={form} />
			{(dirtyFields.timeZone || dirtyFields.shiftStart) && (
				<Callout
					variant="warning"
					message="This moves the hand-off of every call, also in final months, and can change who is on call right now."
				/>
			)}
		</EditorSheet>
	);
}
