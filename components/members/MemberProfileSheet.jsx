import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useUpdateMemberProfile } from '@/hooks/members';
import { useSchemaForm } from '@/hooks/schemaForm';
import { memberProfileSchema } from '@/schemas/member';

import CoveringRow from './CoveringRow';
import MemberColorPicker from './MemberColorPicker';

export default function MemberProfileSheet({ member, onClose }) {
	const { id: memberId, displayName, color, isCovering } = member;
	const update = useUpdateMemberProfile();
	const form = useSchemaForm(memberProfileSchema, { displayName, color, isCovering });
	return (
		<EditorSheet
			title="Edit details"
			form={form}
			onSubmit={(values) => update.mutateAsync({ memberId, ...values })}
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
			<Section title="Color">
				<FormField as={MemberColorPicker} form={form} name="color" />
			</Section>
			<RowGroup>
				<FormField as={CoveringRow} form={form} name="isCovering" />
			</RowGroup>
		</EditorSheet>
	);
}
