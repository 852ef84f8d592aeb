import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useRetirePosition } from '@/hooks/positions';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

function describeRetirement({ endDate, keptCallCount, removedCallCount }) {
	const sentences = [
		keptCallCount > 0
			? `Final months don’t change, so it runs through ${formatDate(endDate, 'MMM d, yyyy')} and keeps ${formatCount(keptCallCount, 'upcoming call')}.`
			: 'It ends with the current shift.',
		removedCallCount > 0 && `${formatCount(removedCallCount, 'later call')} will be removed.`,
		'Past calls stay in the calendar and tallies. This can’t be undone.',
	];
	return sentences.filter(Boolean).join(' ');
}

export default function RetirePositionAlert({ position, preview, onClose }) {
	const retirement = useRetirePosition();
	return (
		<ConfirmationAlert
			title={`Retire ${position.name}?`}
			message={describeRetirement(preview)}
			confirmLabel="Retire position"
			isDestructive
			onConfirm={() => retirement.mutateAsync(position.id)}
			onClose={onClose}
		/>
	);
}
