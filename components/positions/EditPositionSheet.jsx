import DatedEditorSheet from '@/components/groups/DatedEditorSheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useUpdatePosition } from '@/hooks/positions';
import { useRecordForm } from '@/hooks/recordForm';
import { formatFullDate } from '@/lib/dates';
import { formatBlock, formatPointRange, formatShifts } from '@/lib/patterns';
import { describeMemberChanges, describeSwitch } from '@/lib/settingsChanges';
import { formatList } from '@/lib/text';
import { positionSchema } from '@/schemas/position';

import PositionFields from './PositionFields';

const buildFields = ({ group, getMember }) => ({
	name: (name) => `The name is now ${name}`,
	shifts: (shifts) => `The hours are now: ${formatShifts(shifts, group.shiftStart)}`,
	skipsHolidays: describeSwitch('No call on holidays'),
	blocks: (blocks) => `The blocks are now: ${formatList(blocks.map(formatBlock)) || 'none'}`,
	points: (points) => `It is now worth ${formatPointRange(points)}`,
	isPublic: describeSwitch('Show on the public page'),
	startDate: (date) => `The first day is now ${formatFullDate(date)}`,
	eligibleMemberIds: (ids, previousIds) => describeMemberChanges(ids, previousIds, getMember),
	tallyPositionId: (id) => `It now counts ${id ? 'together with another position' : 'on its own'}`,
});

function buildValues({ shifts, skipsHolidays, blocks, ...values }) {
	return { ...values, patterns: [{ shifts, skipsHolidays, blocks }] };
}

export default function EditPositionSheet({ position, onClose }) {
	const positionId = position.id;
	const update = useUpdatePosition();
	const form = useRecordForm(positionSchema, position, {
		fields: buildFields(useCurrentGroup()),
		buildValues,
		setNames: ['eligibleMemberIds'],
	});

	return (
		<DatedEditorSheet
			title="Edit position"
			form={form}
			datedNames={['patterns', 'points']}
			buildChange={({ patterns, points }) => ({ positionId, position: { ...patterns[0], points } })}
			onSave={({ patterns, ...values }) =>
				update.mutateAsync({ positionId, ...values, ...patterns[0] })
			}
			onClose={onClose}
		>
			<PositionFields form={form} position={position} />
		</DatedEditorSheet>
	);
}
