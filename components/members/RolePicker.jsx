import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { ROLE_LABELS } from '@/constants/roles';

const ASSIGNABLE_ROLES = [
	{ role: 'view_only', description: 'Sees the schedule, requests time out' },
	{ role: 'schedule_editor', description: 'Fills, edits and finalizes months' },
	{ role: 'member_manager', description: 'Invites, removes and changes roles' },
];

export default function RolePicker({ value, onChange }) {
	return (
		<RowGroup role="radiogroup" aria-label="Role">
			{ASSIGNABLE_ROLES.map(({ role, description }) => (
				<ChoiceRow
					key={role}
					title={ROLE_LABELS[role]}
					subtitle={description}
					isSelected={role === value}
					onPress={() => onChange(role)}
				/>
			))}
		</RowGroup>
	);
}
