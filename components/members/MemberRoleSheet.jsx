import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { useChangeMemberRole } from '@/hooks/members';
import { useSchemaForm } from '@/hooks/schemaForm';
import { memberRoleSchema } from '@/schemas/member';

import RolePicker from './RolePicker';

export default function MemberRoleSheet({ member, onClose }) {
	const change = useChangeMemberRole();
	const form = useSchemaForm(memberRoleSchema, { role: member.role });
	return (
		<EditorSheet
			title="Change role"
			subtitle={member.displayName}
			form={form}
			onSubmit={({ role }) => change.mutateAsync({ memberId: member.id, role })}
			onClose={onClose}
		>
			<FormField as={RolePicker} form={form} name="role" />
		</EditorSheet>
	);
}
