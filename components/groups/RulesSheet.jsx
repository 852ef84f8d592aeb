import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { Section } from '@/components/ui/section';
import { StepperRow } from '@/components/ui/stepper-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useUpdateRules } from '@/hooks/groups';
import { useSchemaForm } from '@/hooks/schemaForm';
import { showToast } from '@/lib/toasts';
import { MIN_DAYS_BETWEEN_CALLS_LIMIT, rulesSchema } from '@/schemas/group';

const SWAP_APPROVAL_OPTIONS = [
	{
		value: 'by_month_status',
		label: 'Owner once final',
		description: 'Any scheduler in a draft month, only the Owner in a final month',
	},
	{
		value: 'any_editor',
		label: 'Any scheduler',
		description: 'A Schedule Editor or the Owner, in any month',
	},
	{
		value: 'not_required',
		label: 'Not needed',
		description: 'A swap applies as soon as the colleague accepts',
	},
];

export default function RulesSheet({ onClose }) {
	const { group } = useCurrentGroup();
	const update = useUpdateRules();
	const form = useSchemaForm(rulesSchema, rulesSchema.parse(group));

	async function saveRules(values) {
		await update.mutateAsync(values);
		showToast('Rules saved');
	}

	const renderSwitch = (name, title, subtitle) => (
		<FormField as={SwitchRow} form={form} name={name} title={title} subtitle={subtitle} />
	);

	return (
		<EditorSheet
			title="Rules"
			subtitle="Days already assigned stay as they are"
			form={form}
			isFullHeight
			onSubmit={saveRules}
			onClose={onClose}
		>
			<Section title="Rest">
				<RowGroup>
					<FormField
						as={StepperRow}
						form={form}
						name="minDaysBetweenCalls"
						title="Days between calls"
						subtitle="A minimum, unless a day would stay open"
						min={0}
						max={MIN_DAYS_BETWEEN_CALLS_LIMIT}
						formatValue={(dayCount) => dayCount || 'Off'}
					/>
					{renderSwitch(
						'avoidsTimeOffEve',
						'Avoid the eve of Time Out',
						'That call runs into the first morning off',
					)}
				</RowGroup>
			</Section>
			<Section title="Holidays">
				<RowGroup>
					{renderSwitch(
						'usesObservedHolidays',
						'Use observed dates',
						'A date that falls on Saturday counts on Friday, and on Sunday counts on Monday',
					)}
					{renderSwitch(
						'hasHolidayCap',
						'Limit holidays per member',
						'At most their share of the year plus one, so a new hire doesn’t get them all',
					)}
				</RowGroup>
			</Section>
			<Section title="Swaps">
				<RowGroup>
					<FormField
						as={OptionPickerRow}
						form={form}
						name="swapApproval"
						title="Swap approval"
						options={SWAP_APPROVAL_OPTIONS}
					/>
				</RowGroup>
			</Section>
		</EditorSheet>
	);
}
