import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { StepperRow } from '@/components/ui/stepper-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSchemaForm } from '@/hooks/schemaForm';
import { WEEKDAYS, getDayName } from '@/lib/dayTypes';
import { isWholeWeek, orderBlockDays } from '@/lib/patterns';
import { MAX_BLOCK_WEEK_COUNT, blockSchema } from '@/schemas/position';

import DaysSection from './DaysSection';

const FIRST_DAY_OPTIONS = WEEKDAYS.map((day) => ({ value: day, label: getDayName(day) }));

/** Without `onRemove`, the block is new. */
export default function BlockSheet({ block, onSave, onRemove, onClose }) {
	const form = useSchemaForm(blockSchema, { ...block, firstDay: block.days[0] ?? WEEKDAYS[0] });
	const { days, weekCount } = useWatch({ control: form.control });

	const saveBlock = ({ firstDay, ...values }) =>
		onSave({
			...values,
			days: orderBlockDays(values.days, firstDay),
			firstDate: values.weekCount > 1 ? values.firstDate : null,
			includesAdjacentHoliday: values.includesAdjacentHoliday && !isWholeWeek(values.days),
		});

	return (
		<EditorSheet
			title="Block"
			submitLabel="Done"
			form={form}
			onSubmit={saveBlock}
			onClose={onClose}
		>
			<FormField
				as={DaysSection}
				form={form}
				name="days"
				title="Days that one member takes together"
				hint="A block can be longer than your limit of call days in a row."
			/>
			<RowGroup>
				{isWholeWeek(days) ? (
					<FormField
						key="firstDay"
						as={OptionPickerRow}
						form={form}
						name="firstDay"
						title="The week starts on"
						options={FIRST_DAY_OPTIONS}
					/>
				) : (
					<FormField
						key="includesAdjacentHoliday"
						as={SwitchRow}
						form={form}
						name="includesAdjacentHoliday"
						title="With an adjacent holiday"
						subtitle="Such as Labor Day after a weekend"
					/>
				)}
				<FormField
					as={StepperRow}
					form={form}
					name="weekCount"
					title="Weeks at a time"
					min={1}
					max={MAX_BLOCK_WEEK_COUNT}
				/>
				{weekCount > 1 && (
					<FormField as={DatePickerRow} form={form} name="firstDate" title="A block starts on" />
				)}
			</RowGroup>
			{onRemove && <Button label="Remove this block" variant="destructive" onPress={onRemove} />}
		</EditorSheet>
	);
}
