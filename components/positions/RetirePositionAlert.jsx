import { useState } from 'react';

import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useRetirePosition } from '@/hooks/positions';
import { formatFullDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

function describeRetirement({ endDate, keptCallCount, removedCallCount }) {
	const keptCalls =
		keptCallCount > 0 ? ` and keeps ${formatCount(keptCallCount, 'upcoming call')}` : '';
	const sentences = [
		`It runs through ${formatFullDate(endDate)}${keptCalls}.`,
		removedCallCount > 0 && `${formatCount(removedCallCount, 'later call')} will be removed.`,
		'Past calls and final months stay as they are. This can’t be undone.',
	];
	return sentences.filter(Boolean).join(' ');
}

export default function RetirePositionAlert({ position, preview, onClose }) {
	const retirement = useRetirePosition();
	const [seen, setSeen] = useState(preview);

	async function retirePosition() {
		try {
			await retirement.mutateAsync({ positionId: position.id, seen });
		} catch (error) {
			if (error.code === 'form_stale') {
				setSeen({ ...seen, ...error.currentValues });
				error.code = 'retirement_stale';
			}
			throw error;
		}
	}

	return (
		<ConfirmationAlert
			title={`Retire ${position.name}?`}
			message={describeRetirement(seen)}
			confirmLabel="Retire position"
			isDestructive
			permission="manage_group"
			onConfirm={retirePosition}
			onClose={onClose}
		/>
	);
}
