import { useState } from 'react';

import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatImportedShift } from '@/lib/imports';

/** `shifts` are the hours that the file gives. `onConfirm` receives them if they are to be used. */
export default function NewPositionAlert({ name, shifts, onConfirm, onClose }) {
	const [usesFileHours, setUsesFileHours] = useState(shifts.length > 0);
	return (
		<ConfirmationAlert
			title={`Add the position “${name}”?`}
			message="The import adds it, for every member. You can then change it in Group settings."
			confirmLabel="Add position"
			permission="manage_group"
			onConfirm={() => onConfirm(usesFileHours ? shifts : undefined)}
			onClose={onClose}
		>
			{shifts.length > 0 && (
				<RowGroup>
					<SwitchRow
						title="Use the file’s hours"
						subtitle={shifts.map(formatImportedShift).join('\n')}
						value={usesFileHours}
						onChange={setUsesFileHours}
					/>
				</RowGroup>
			)}
		</ConfirmationAlert>
	);
}
