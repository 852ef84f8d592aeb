import { getCalendars } from 'expo-localization';

import CallShareRows from '@/components/members/CallShareRows';
import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { useCreateGroup } from '@/hooks/groups';
import { useSchemaForm } from '@/hooks/schemaForm';
import { FULL_SHARE_PERCENT } from '@/lib/callShares';
import { newGroupSchema } from '@/schemas/group';

import GroupFields from './GroupFields';

/** `onCreated` receives the id of the new group. */
export default function CreateGroupSheet({ onCreated, onClose }) {
	const creation = useCreateGroup();
	const form = useSchemaForm(newGroupSchema, {
		name: '',
		site: '',
		timeZone: getCalendars()[0].timeZone,
		shiftStart: '07:00',
		maxConsecutive: 2,
		holidays: undefined,
		callSharePercent: FULL_SHARE_PERCENT,
	});

	// A phone can report a zone that is no IANA name, such as GMT+05:30.
	function markRejectedTimeZone(error) {
		if (error.parameters?.field === 'timeZone') {
			form.setError('timeZone', { message: 'Choose a time zone from the list.' });
		}
	}

	async function submitGroup(values) {
		const group = await creation.mutateAsync(values, { onError: markRejectedTimeZone });
		onCreated(group.id);
	}

	return (
		<EditorSheet
			title="Create group"
			form={form}
			isFullHeight
			onSubmit={submitGroup}
			onClose={onClose}
		>
			<GroupFields form={form} autoFocus />
			<Section title="You, the Owner">
				<RowGroup>
					<FormField as={CallShareRows} form={form} name="callSharePercent" />
				</RowGroup>
			</Section>
		</EditorSheet>
	);
}
