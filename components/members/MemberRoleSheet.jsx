import { useWatch } from 'react-hook-form';

import { Callout } from '@/components/ui/callout';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { ROLE_LABELS } from '@/constants/roles';
import { useSentInvitesWarning } from '@/hooks/invites';
import { useChangeMemberRole } from '@/hooks/members';
import { useRecordForm } from '@/hooks/recordForm';
import { memberRoleSchema } from '@/schemas/member';

import RolePicker from './RolePicker';

const FIELDS = { role: (role) => `The role is now ${ROLE_LABELS[role]}` };

export default function MemberRoleSheet({ member, onClose }) {
	const invitesWarning = useSentInvitesWarning(member.id);
	const change = useChangeMemberRole();
	const form = useRecordForm(memberRoleSchema, member, { fields: FIELDS });
	const role = useWatch({ control: form.control, name: 'role' });
	return (
		<EditorSheet
			title="Change role"
			subtitle={member.displayName}
			form={form}
			permission="manage_members"
			onSubmit={form.guardSave((values) => change.mutateAsync({ memberId: member.id, ...values }))}
			onClose={onClose}
		>
			<FormField as={RolePicker} form={form} name="role" />
			{role !== 'member_manager' && invitesWarning && (
				<Callout variant="warning" message={invitesWarning} />
			)}
		</EditorSheet>
	);
}
