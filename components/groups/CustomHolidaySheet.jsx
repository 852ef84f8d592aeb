import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';

import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StepperRow } from '@/components/ui/stepper-row';
import { TextField } from '@/components/ui/text-field';
import { useSchemaForm } from '@/hooks/schemaForm';
import {
	NON_LEAP_YEAR,
	ORDINAL_LABELS,
	WEEKDAY_LABELS,
	buildHolidayRule,
	describeHolidayRule,
	formatMonthName,
	padToTwoDigits,
} from '@/lib/holidayRules';
import { customHolidaySchema } from '@/schemas/group';

const MAX_DAY_OFFSET = 60;

const listOptions = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));
const listNumbersUpTo = (length) => Array.from({ length }, (_, index) => index + 1);
const countDaysInMonth = (month) => getDaysInMonth(new Date(NON_LEAP_YEAR, Number(month) - 1));

const KIND_OPTIONS = listOptions({ date: 'A date', weekday: 'A weekday', easter: 'Easter' });
const MONTH_OPTIONS = listNumbersUpTo(12)
	.map(padToTwoDigits)
	.map((value) => ({ value, label: formatMonthName(value) }));

export default function CustomHolidaySheet({ onAdd, onClose }) {
	const form = useSchemaForm(customHolidaySchema, {
		label: '',
		kind: 'date',
		month: '01',
		day: 1,
		weekday: 'MON',
		ordinal: '1',
		dayOffset: 0,
	});
	const values = useWatch({ control: form.control });
	const { kind, month, day } = values;
	const rule = buildHolidayRule(values);
	const dayOptions = listNumbersUpTo(countDaysInMonth(month)).map((value) => ({
		value,
		label: String(value),
	}));

	function selectMonth(newMonth) {
		form.setValue('day', Math.min(day, countDaysInMonth(newMonth)));
		form.setValue('month', newMonth, { shouldDirty: true });
	}

	const addHoliday = ({ label }) =>
		onAdd({ key: `custom_${randomUUID().replaceAll('-', '')}`, label, rule });

	const renderPicker = (name, title, options) => (
		<FormField as={OptionPickerRow} form={form} name={name} title={title} options={options} />
	);

	return (
		<EditorSheet
			title="Your own holiday"
			submitLabel="Add holiday"
			form={form}
			isFullHeight
			onSubmit={addHoliday}
			onClose={onClose}
		>
			<FormField
				as={TextField}
				form={form}
				name="label"
				label="Holiday name"
				placeholder="Patriots’ Day"
				autoCapitalize="words"
			/>
			<Section title="Each year it is set by">
				<FormField
					as={SegmentedControl}
					form={form}
					name="kind"
					label="Set by"
					options={KIND_OPTIONS}
				/>
			</Section>
			<RowGroup>
				{kind !== 'easter' && (
					<OptionPickerRow
						title="Month"
						options={MONTH_OPTIONS}
						value={month}
						onChange={selectMonth}
					/>
				)}
				{kind === 'date' && renderPicker('day', 'Day', dayOptions)}
				{kind === 'weekday' && renderPicker('weekday', 'Weekday', listOptions(WEEKDAY_LABELS))}
				{kind === 'weekday' && renderPicker('ordinal', 'Which one', listOptions(ORDINAL_LABELS))}
				{kind !== 'date' && (
					<FormField
						as={StepperRow}
						form={form}
						name="dayOffset"
						title="Days before or after"
						min={-MAX_DAY_OFFSET}
						max={MAX_DAY_OFFSET}
					/>
				)}
			</RowGroup>
			<Callout message={`${describeHolidayRule(rule)}, every year`} />
		</EditorSheet>
	);
}
