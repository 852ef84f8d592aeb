import { EditorSheet } from '@/components/ui/editor-sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCreatePosition } from '@/hooks/positions';
import { useSchemaForm } from '@/hooks/schemaForm';
import { DAILY_PATTERNS, buildPositionInputs } from '@/lib/callKinds';
import { positionSchema } from '@/schemas/position';

import PositionFields from './PositionFields';

export default function AddPositionSheet({ onClose }) {
	const { activeMembers } = useCurrentGroup();
	const creation = useCreatePosition();
	const form = useSchemaForm(positionSchema, {
		name: '',
		patterns: DAILY_PATTERNS,
		points: {},
		isPublic: true,
		startDate: null,
		eligibleMemberIds: activeMembers.map((member) => member.id),
		tallyPositionId: null,
	});

	function addPositions({ name, patterns, points, ...sharedValues }) {
		const inputs = buildPositionInputs(patterns, name).map((input) => ({ ...input, points }));
		return creation.mutateAsync({ ...inputs[0], ...sharedValues, companions: inputs.slice(1) });
	}

	return (
		<EditorSheet
			title="Add position"
			form={form}
			permission="manage_group"
			isFullHeight
			onSubmit={addPositions}
			onClose={onClose}
		>
			<PositionFields form={form} />
		</EditorSheet>
	);
}
