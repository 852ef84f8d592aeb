import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { Section } from '@/components/ui/section';
import { StepperRow } from '@/components/ui/stepper-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useToday } from '@/hooks/onCall';
import { useCreateRequestRound } from '@/hooks/requestRounds';
import { useSchemaForm } from '@/hooks/schemaForm';
import { addDaysToDate, addMonthsToMonth, formatMonth, getMonthOfDate } from '@/lib/dates';
import { formatRoundMonths } from '@/lib/requestRounds';
import { formatCount } from '@/lib/text';
import { MAX_ROUND_MONTH_COUNT, requestRoundSchema } from '@/schemas/timeOff';
import { showToast } from '@/state/toasts';

const DEFAULT_ANSWER_DAY_COUNT = 14;
const OFFERED_MONTH_COUNT = 18;

const listMonthOptions = (firstMonth) =>
	Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) =>
		addMonthsToMonth(firstMonth, index),
	).map((month) => ({ value: month, label: formatMonth(month) }));

function showCreatedToast(round) {
	const count = round.answers.filter(({ status }) => status === 'no_account').length;
	const message = `Asking for ${formatRoundMonths(round)}`;
	if (count > 0) {
		showToast(
			`${message}. Not reached: ${formatCount(count, 'member')} without an account.`,
			'info',
		);
	} else {
		showToast(message);
	}
}

export default function AskForRequestsSheet({ onClose }) {
	const { group } = useCurrentGroup();
	const today = useToday();
	const creation = useCreateRequestRound();
	const deadline = addDaysToDate(today, DEFAULT_ANSWER_DAY_COUNT);
	const month = addMonthsToMonth(getMonthOfDate(deadline), 1);
	const form = useSchemaForm(requestRoundSchema, { month, monthCount: 1, deadline });
	return (
		<EditorSheet
			title="Ask for requests"
			subtitle={group.name}
			form={form}
			permission="edit_schedule"
			submitLabel="Ask"
			onSubmit={(values) => creation.mutateAsync(values).then(showCreatedToast)}
			onClose={onClose}
		>
			<Section hint="Members who take call get a notice, and a reminder two days before the deadline. A later request is accepted and marked late.">
				<RowGroup>
					<FormField
						as={OptionPickerRow}
						form={form}
						name="month"
						title="First month"
						options={listMonthOptions(getMonthOfDate(today))}
					/>
					<FormField
						as={StepperRow}
						form={form}
						name="monthCount"
						title="Months"
						min={1}
						max={MAX_ROUND_MONTH_COUNT}
					/>
					<FormField as={DatePickerRow} form={form} name="deadline" title="Deadline" />
				</RowGroup>
			</Section>
		</EditorSheet>
	);
}
