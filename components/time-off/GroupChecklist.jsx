import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Section } from '@/components/ui/section';
import { toggleItem } from '@/lib/selections';

/** Selects the viewer's other `groups` that get a copy of an entry. A null `value` selects all. */
export default function GroupChecklist({ groups, currentGroupId, value, onChange }) {
	const selectedIds = value ?? groups.map(({ id }) => id);
	const otherGroups = groups.filter(({ id }) => id !== currentGroupId);
	return (
		<Section title="Also for" hint="Each group decides for itself, and sees nothing of the others.">
			<RowGroup>
				{otherGroups.map(({ id, name, site }) => (
					<ChoiceRow
						key={id}
						role="checkbox"
						title={name}
						subtitle={site}
						isSelected={selectedIds.includes(id)}
						onPress={() => onChange(toggleItem(selectedIds, id))}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
