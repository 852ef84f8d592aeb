import { InlineWarning } from '@/components/ui/callout';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCompleteMonth } from '@/hooks/schedules';
import { formatDate } from '@/lib/dates';
import { isOpen } from '@/lib/days';
import { describeConflicts, describeOpenDays } from '@/lib/monthProblems';
import { formatCount } from '@/lib/text';
import { showToast } from '@/lib/toasts';

export default function CompleteMonthAlert({ schedule, onClose }) {
	const { month, days } = schedule;
	const currentGroup = useCurrentGroup();
	const completion = useCompleteMonth();
	const monthName = formatDate(month, 'MMMM');
	const openDayCount = days.filter((day) => day.assignments.some(isOpen)).length;
	const conflictLines = describeConflicts(days, currentGroup);

	async function completeMonth() {
		await completion.mutateAsync(month);
		showToast(`${monthName} is final. The group has been notified.`);
	}

	return (
		<ConfirmationAlert
			permission="edit_schedule"
			title={`Mark ${monthName} complete?`}
			message="This locks the month and notifies the group. Only the Owner can unlock it."
			confirmLabel={openDayCount + conflictLines.length > 0 ? 'Complete anyway' : 'Mark complete'}
			onConfirm={completeMonth}
			onClose={onClose}
		>
			{openDayCount > 0 && (
				<Section title={formatCount(openDayCount, 'open day')}>
					{describeOpenDays(days, currentGroup).map((line, index) => (
						<Text key={index} className="text-sm text-destructive">
							{line}
						</Text>
					))}
				</Section>
			)}
			{conflictLines.length > 0 && (
				<Section title={formatCount(conflictLines.length, 'conflict')}>
					{conflictLines.map((line, index) => (
						<InlineWarning key={index} message={line} />
					))}
				</Section>
			)}
		</ConfirmationAlert>
	);
}
