import { ProgressState } from '@/components/ui/progress-state';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

export default function RunProgress({ options: { month, monthCount }, progressPercent }) {
	const period = monthCount > 1 ? formatCount(monthCount, 'month') : formatDate(month, 'MMMM');
	return (
		<ProgressState
			title={`Filling ${period}…`}
			message="Balancing calls, weekends and holidays"
			percent={progressPercent}
			hasBar={monthCount > 1}
		/>
	);
}
