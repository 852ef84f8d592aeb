import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useUpdateGroup } from '@/hooks/groups';
import { useRecordForm } from '@/hooks/recordForm';
import { formatTimeOfDay } from '@/lib/dates';
import { formatZoneCity } from '@/lib/settingsChanges';
import { formatList } from '@/lib/text';
import { groupSchema } from '@/schemas/group';

import DatedEditorSheet from './DatedEditorSheet';
import GroupFields from './GroupFields';

const FIELDS = {
	name: (name) => `The name is now ${name}`,
	site: (site) => (site ? `The site is now ${site}` : 'The site was removed'),
	timeZone: (timeZone) => `The time zone is now ${formatZoneCity(timeZone)}`,
	shiftStart: (time) => `The shift now starts at ${formatTimeOfDay(time)}`,
	maxConsecutive: (dayCount) => `The most call days in a row is now ${dayCount}`,
	holidays: (items) =>
		`The holidays are now: ${formatList(items.map(({ label }) => label)) || 'none'}`,
};

export default function EditGroupSheet({ onSaved, onClose }) {
	const update = useUpdateGroup();
	const form = useRecordForm(groupSchema, useCurrentGroup().group, { fields: FIELDS });

	async function saveGroup(values) {
		await update.mutateAsync(values);
		onSaved();
	}

	return (
		<DatedEditorSheet
			title="Edit group"
			form={form}
			datedNames={['timeZone', 'shiftStart', 'holidays']}
			buildChange={(group) => ({ group })}
			onSave={saveGroup}
			onClose={onClose}
		>
			<GroupFields form={form} />
		</DatedEditorSheet>
	);
}
