import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useMemberActions, useUpdateMemberProfile } from '@/hooks/members';
import { useRecordForm } from '@/hooks/recordForm';
import { memberProfileSchema } from '@/schemas/member';

import CoveringRow from './CoveringRow';
import MemberColorPicker from './MemberColorPicker';
import MergeMembersSheet from './MergeMembersSheet';

const REFUSAL_MESSAGES = {
	displayName: 'Enter a name.',
	phoneNumber: 'Enter a phone number, such as 555-010-0142 ext. 204.',
};

const FIELDS = {
	displayName: (name) => `The name is now ${name}`,
	phoneNumber: (number) =>
		number ? `The phone number is now ${number}` : 'The phone number was removed',
	color: () => 'The color has changed',
	isCovering: (isCovering) => `They are ${isCovering ? 'now' : 'no longer'} a covering provider`,
};

/** Disabled while `form` has unsaved changes, since a merge closes the form. */
function MergeRow({ member, form, onMerged }) {
	const { isDirty } = useFormState({ control: form.control });
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<RowGroup>
				<ListRow
					title="Merge with another entry"
					subtitle={isDirty ? 'Save your changes first' : 'A duplicate, or someone who returned'}
					hasChevron
					disabled={isDirty}
					onPress={() => setIsOpen(true)}
				/>
			</RowGroup>
			{isOpen && (
				<MergeMembersSheet member={member} onMerged={onMerged} onClose={() => setIsOpen(false)} />
			)}
		</>
	);
}

export default function MemberProfileSheet({ member, onClose }) {
	const { viewer } = useCurrentGroup();
	const canMerge = useMemberActions().data?.[member.id]?.actions.includes('merge');
	const update = useUpdateMemberProfile();
	const form = useRecordForm(memberProfileSchema, member, { fields: FIELDS });

	async function saveProfile(values) {
		try {
			await update.mutateAsync({ memberId: member.id, ...values });
		} catch (error) {
			const field = error.parameters?.field;
			if (Object.hasOwn(REFUSAL_MESSAGES, field)) {
				form.setError(field, { message: REFUSAL_MESSAGES[field] });
			}
			throw error;
		}
	}

	return (
		<EditorSheet
			title="Edit details"
			form={form}
			permission={member.id === viewer.id ? undefined : 'manage_members'}
			onSubmit={form.guardSave(saveProfile)}
			onClose={onClose}
		>
			<FormField
				as={TextField}
				form={form}
				name="displayName"
				label="Display name"
				hint="Shown on the calendar and on the public schedule."
				autoCapitalize="words"
				autoCorrect={false}
			/>
			<FormField
				as={TextField}
				form={form}
				name="phoneNumber"
				label="Phone number"
				placeholder="Optional"
				hint="Only this group’s members see it. Put an extension after a comma."
				inputMode="tel"
			/>
			<RowGroup>
				<FormField as={MemberColorPicker} form={form} name="color" />
				<FormField as={CoveringRow} form={form} name="isCovering" />
			</RowGroup>
			{canMerge && <MergeRow member={member} form={form} onMerged={onClose} />}
		</EditorSheet>
	);
}
