import { useState } from 'react';

import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCreatePosition } from '@/hooks/positions';
import { formatImportedShift } from '@/lib/imports';

const MAX_POSITION_NAME_LENGTH = 24;

/** Adds a position for `task`, with the hours that the file gives it. */
export default function NewPositionAlert({ task, onCreated, onClose }) {
	const name = task.name.slice(0, MAX_POSITION_NAME_LENGTH).trim();
	const creation = useCreatePosition();
	const [usesFileHours, setUsesFileHours] = useState(task.shifts.length > 0);

	async function createPosition() {
		const shifts = usesFileHours ? task.shifts : undefined;
		const { positions } = await creation.mutateAsync({ name, shifts });
		onCreated(positions.findLast((position) => position.name === name).id);
	}

	return (
		<ConfirmationAlert
			title={`Add the position “${name}”?`}
			message="It is added now, for every member. You can change it in Group settings."
			confirmLabel="Add position"
			permission="manage_group"
			onConfirm={createPosition}
			onClose={onClose}
		>
			{task.shifts.length > 0 && (
				<RowGroup>
					<SwitchRow
						title="Use the file’s hours"
						subtitle={task.shifts.map(formatImportedShift).join('\n')}
						value={usesFileHours}
						onChange={setUsesFileHours}
					/>
				</RowGroup>
			)}
		</ConfirmationAlert>
	);
}
