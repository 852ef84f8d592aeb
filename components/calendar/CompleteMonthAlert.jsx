import { useState } from 'react';

import { InlineWarning } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCompleteMonths, useMonths } from '@/hooks/schedules';
import { addMonthsToMonth, formatDate } from '@/lib/dates';
import { isOpen, isUnscheduledMonth } from '@/lib/days';
import {
	describeConflicts,
	describeOpenDays,
	formatFinalMonths,
	formatMonthNames,
} from '@/lib/monthProblems';
import { isSupportedDate } from '@/lib/periods';
import { formatCount, preventDateBreaks } from '@/lib/text';
import { showToast } from '@/state/toasts';

const MAX_LATER_MONTH_COUNT = 11;
// How many months after the last selected one are offered.
const LOOKAHEAD_MONTH_COUNT = 2;

/** Returns the later draft months that have calls. Selecting one offers those after it. */
function useLaterDrafts(month, selectedMonths) {
	const laterMonths = Array.from({ length: MAX_LATER_MONTH_COUNT }, (_, index) =>
		addMonthsToMonth(month, index + 1),
	).filter((item) => isSupportedDate(`${item}-01`));
	const lastIndex = laterMonths.findLastIndex((item) => selectedMonths.includes(item));
	const query = useMonths(laterMonths.slice(0, lastIndex + 1 + LOOKAHEAD_MONTH_COUNT));
	return query.loadedMonths.filter((item) => item.status === 'draft' && !isUnscheduledMonth(item));
}

/** `onUnreached` receives the CompletionResponse if the notice cannot reach every member. */
export default function CompleteMonthAlert({ schedule, onUnreached, onClose }) {
	const currentGroup = useCurrentGroup();
	const completion = useCompleteMonths();
	const [selectedMonths, setSelectedMonths] = useState([]);
	const laterDrafts = useLaterDrafts(schedule.month, selectedMonths);
	const schedules = [
		schedule,
		...laterDrafts.filter(({ month }) => selectedMonths.includes(month)),
	];
	const months = schedules.map(({ month }) => month);
	const days = schedules.flatMap((item) => item.days);
	const openDayCount = days.filter((day) => day.assignments.some(isOpen)).length;
	const conflictLines = describeConflicts(days, currentGroup);

	function toggleMonth(month) {
		const otherMonths = selectedMonths.filter((item) => item !== month);
		setSelectedMonths(selectedMonths.includes(month) ? otherMonths : [...otherMonths, month]);
	}

	async function completeMonths() {
		const result = await completion.mutateAsync(months);
		if (result.completedMonths.length === 0) {
			showToast(
				`${formatMonthNames(months)} ${months.length > 1 ? 'were' : 'was'} already final.`,
				'info',
			);
		} else if (result.unreachedMemberIds.length > 0) {
			onUnreached(result);
		} else {
			showToast(`${formatFinalMonths(result.completedMonths)}. The group is being notified.`);
		}
	}

	return (
		<ConfirmationAlert
			permission="edit_schedule"
			title={`Mark ${formatMonthNames(months)} complete?`}
			message={
				months.length > 1
					? 'This locks the months and sends the group one notice. Only the Owner can unlock them.'
					: 'This locks the month and notifies the group. Only the Owner can unlock it.'
			}
			confirmLabel={openDayCount + conflictLines.length > 0 ? 'Complete anyway' : 'Mark complete'}
			onConfirm={completeMonths}
			onClose={onClose}
		>
			{laterDrafts.length > 0 && (
				<RowGroup>
					{laterDrafts.map(({ month }) => (
						<ChoiceRow
							key={month}
							role="checkbox"
							title={`${formatDate(month, 'MMMM')} too`}
							className="min-h-11"
							isSelected={selectedMonths.includes(month)}
							onPress={() => toggleMonth(month)}
						/>
					))}
				</RowGroup>
			)}
			{openDayCount > 0 && (
				<Section title={formatCount(openDayCount, 'open day')}>
					{describeOpenDays(days, currentGroup).map((line, index) => (
						<Text key={index} className="text-sm text-destructive">
							{preventDateBreaks(line)}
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
