import { useWatch } from 'react-hook-form';

import PositionChecklistRow from '@/components/groups/PositionChecklistRow';
import { RowGroup } from '@/components/ui/card';
import { ChecklistRow } from '@/components/ui/checklist-row';
import { DatePickerRow } from '@/components/ui/date-picker';
import { DateRangePicker } from '@/components/ui/date-range-picker';
import { DayPicker } from '@/components/ui/day-picker';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { WEEK_ORDINALS, formatRepetition, isAbsenceType } from '@/lib/timeOff';
import { ALL_WEEKS, buildRepetition, isFormRepeating } from '@/lib/timeOffForm';

const WEEK_OPTIONS = ALL_WEEKS.map((week) => ({
	value: week,
	label: `${WEEK_ORDINALS[week - 1]} week`,
	description: `Days ${week * 7 - 6} to ${Math.min(week * 7, 31)} of the month`,
}));

function WeekdayField({ hint, errorMessage, value, onChange }) {
	return (
		<Section hint={hint} errorMessage={errorMessage}>
			<DayPicker label="Weekdays" value={value} onChange={onChange} />
		</Section>
	);
}

function RepetitionFields({ form, values }) {
	const hint = values.days.length > 0 && formatRepetition(buildRepetition(values));
	return (
		<>
			<FormField as={WeekdayField} form={form} name="days" hint={hint} />
			<RowGroup>
				<FormField
					as={ChecklistRow}
					form={form}
					name="weeksOfMonth"
					title="Weeks of the month"
					itemNoun="week"
					options={WEEK_OPTIONS}
				/>
				<FormField as={DatePickerRow} form={form} name="repeatStartDate" title="First day" />
				<FormField as={SwitchRow} form={form} name="hasEnd" title="Ends" />
				{values.hasEnd && (
					<FormField as={DatePickerRow} form={form} name="repeatEndDate" title="Last day" />
				)}
			</RowGroup>
		</>
	);
}

/** The dates of an entry. Unless it is an absence, it can repeat and be limited to positions. */
export default function PeriodFields({ form }) {
	const { activePositions } = useCurrentGroup();
	const values = useWatch({ control: form.control });
	return (
		<>
			{!isAbsenceType(values.type) && (
				<RowGroup>
					{activePositions.length > 1 && (
						<FormField as={PositionChecklistRow} form={form} name="positionIds" />
					)}
					<FormField as={SwitchRow} form={form} name="repeats" title="Repeats" />
				</RowGroup>
			)}
			{isFormRepeating(values) ? (
				<RepetitionFields form={form} values={values} />
			) : (
				<FormField as={DateRangePicker} form={form} name="dates" />
			)}
		</>
	);
}
