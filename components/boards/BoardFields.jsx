import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useGroups } from '@/hooks/groups';

function GroupChecklist({ groups, value, onChange }) {
	const toggleGroup = (id) =>
		onChange(value.includes(id) ? value.filter((item) => item !== id) : [...value, id]);
	return (
		<Section title="Your groups">
			<RowGroup>
				{groups.map(({ id, name, site }) => (
					<ChoiceRow
						key={id}
						role="checkbox"
						title={name}
						subtitle={site}
						isSelected={value.includes(id)}
						onPress={() => toggleGroup(id)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

export function BoardNameField({ form }) {
	return (
		<FormField
			as={TextField}
			form={form}
			name="name"
			label="Board name"
			placeholder="Riverside Hospital"
			autoCapitalize="words"
		/>
	);
}

/** The user's groups that are not among `entries`, and a field for the links of any others. */
export function BoardGroupFields({ form, entries = [] }) {
	const { data: ownGroups = [] } = useGroups();
	const groups = ownGroups.filter(({ id }) => !entries.some((entry) => entry.groupId === id));
	return (
		<>
			{groups.length > 0 && (
				<FormField as={GroupChecklist} form={form} name="groupIds" groups={groups} />
			)}
			<FormField
				as={TextField}
				form={form}
				name="links"
				label="Public links"
				placeholder="One link on each line"
				hint="Any member of a group can copy its link from Public schedule. The board shows only what that page shows."
				className="min-h-24"
				inputMode="url"
				autoCapitalize="none"
				autoCorrect={false}
				multiline
			/>
		</>
	);
}
