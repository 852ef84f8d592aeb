import { RowGroup } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { Section } from '@/components/ui/section';
import { StepperRow } from '@/components/ui/stepper-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { BALANCE_PERIOD_OPTIONS, SWAP_APPROVAL_OPTIONS } from '@/constants/rules';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useUpdateRules } from '@/hooks/groups';
import { useRecordForm } from '@/hooks/recordForm';
import { formatDate } from '@/lib/dates';
import { describeSwitch } from '@/lib/settingsChanges';
import { MIN_DAYS_BETWEEN_CALLS_LIMIT, MIN_REST_HOURS_LIMIT, rulesSchema } from '@/schemas/group';
import { showToast } from '@/state/toasts';

import DatedEditorSheet from './DatedEditorSheet';

const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
	value: index + 1,
	label: formatDate(`2000-${String(index + 1).padStart(2, '0')}`, 'MMMM'),
}));

const formatAmount = (amount) => String(amount || 'Off');

const defineStepper = (title, subtitle, max) => ({
	props: { as: StepperRow, title, subtitle, min: 0, max, formatValue: formatAmount },
	describeChange: (amount) => `“${title}” is now ${formatAmount(amount)}`,
});

const defineSwitch = (title, subtitle) => ({
	props: { as: SwitchRow, title, subtitle },
	describeChange: describeSwitch(title),
});

const definePicker = (title, options) => ({
	props: { as: OptionPickerRow, title, options },
	describeChange: (value) =>
		`“${title}” is now ${options.find((option) => option.value === value).label}`,
});

const RULES_BY_SECTION = {
	Rest: {
		minDaysBetweenCalls: defineStepper(
			'Days between calls',
			'A minimum, unless a day would stay open',
			MIN_DAYS_BETWEEN_CALLS_LIMIT,
		),
		minRestHours: defineStepper(
			'Hours between shifts',
			'Around a shift of under 24 hours',
			MIN_REST_HOURS_LIMIT,
		),
		avoidsTimeOffEve: defineSwitch(
			'Avoid the eve of Time Out',
			'That call runs into the first morning off',
		),
	},
	Fairness: {
		balancePeriod: definePicker('Even out call', BALANCE_PERIOD_OPTIONS),
		tallyStartMonth: definePicker('Tally year starts in', MONTH_OPTIONS),
	},
	Holidays: {
		usesObservedHolidays: defineSwitch(
			'Use observed dates',
			'A date that falls on Saturday counts on Friday, and on Sunday counts on Monday',
		),
		hasHolidayCap: defineSwitch(
			'Limit holidays per member',
			'At most their share of the year plus one, so a new hire doesn’t get them all',
		),
	},
	Swaps: { swapApproval: definePicker('Swap approval', SWAP_APPROVAL_OPTIONS) },
};

const FIELDS = Object.fromEntries(
	Object.values(RULES_BY_SECTION)
		.flatMap(Object.entries)
		.map(([name, rule]) => [name, rule.describeChange]),
);

export default function RulesSheet({ onClose }) {
	const update = useUpdateRules();
	const form = useRecordForm(rulesSchema, useCurrentGroup().group, { fields: FIELDS });

	async function saveRules(values) {
		await update.mutateAsync(values);
		showToast('Rules saved');
	}

	return (
		<DatedEditorSheet
			title="Rules"
			subtitle="Days already assigned stay as they are"
			form={form}
			datedNames={['usesObservedHolidays']}
			buildChange={(rules) => ({ rules })}
			onSave={saveRules}
			onClose={onClose}
		>
			{Object.entries(RULES_BY_SECTION).map(([title, rules]) => (
				<Section key={title} title={title}>
					<RowGroup>
						{Object.entries(rules).map(([name, { props }]) => (
							<FormField key={name} form={form} name={name} {...props} />
						))}
					</RowGroup>
				</Section>
			))}
		</DatedEditorSheet>
	);
}
