import { useWatch } from 'react-hook-form';

import MemberChecklistRow from '@/components/groups/MemberChecklistRow';
import PositionChecklistRow from '@/components/groups/PositionChecklistRow';
import DaysSection from '@/components/positions/DaysSection';
import { RowGroup } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { DAY_TYPES } from '@/lib/dayTypes';
import { MAX_LENGTH_BY_PERIOD } from '@/schemas/limit';
import { POINT_STEP } from '@/schemas/position';

const MAX_AMOUNT = 366;
// Above this, points are offered as whole numbers only.
const MAX_FRACTIONAL_AMOUNT = 20;
const DEFAULT_LENGTH_BY_PERIOD = { days: 14, weeks: 4 };

const UNIT_OPTIONS = [
	{ value: 'calls', label: 'Calls' },
	{
		value: 'weekends',
		label: 'Weekends',
		description: 'A weekend counts once, for one day or all',
	},
	{ value: 'points', label: 'Points', description: 'As set in each position' },
];
const PERIOD_OPTIONS = [
	{ value: 'month', label: 'A month' },
	{ value: 'year', label: 'A year', description: 'The tally year' },
	{ value: 'days', label: 'Any run of days' },
	{ value: 'weeks', label: 'Any run of weeks', description: 'Weeks start on Monday' },
];

const listNumbers = (min, max, step = 1) =>
	Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);

const buildNumberOptions = (numbers) =>
	[...new Set(numbers)]
		.sort((first, second) => first - second)
		.map((value) => ({ value, label: String(value) }));

/** The fields of `limitSchema`. */
export default function LimitFields({ form }) {
	const { group } = useCurrentGroup();
	const { maxCount, unit, period } = useWatch({ control: form.control });
	const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true });
	const fractions = unit === 'points' ? listNumbers(0, MAX_FRACTIONAL_AMOUNT, POINT_STEP) : [];

	function selectUnit(newUnit) {
		setValue('unit', newUnit);
		setValue('maxCount', newUnit === 'points' ? maxCount : Math.round(maxCount));
	}

	function selectPeriod(newPeriod) {
		if (newPeriod !== period) {
			setValue('period', newPeriod);
			setValue('periodLength', DEFAULT_LENGTH_BY_PERIOD[newPeriod] ?? null);
		}
	}

	const renderNumberPicker = (name, title, numbers) => (
		<FormField
			as={OptionPickerRow}
			form={form}
			name={name}
			title={title}
			options={buildNumberOptions(numbers)}
		/>
	);

	return (
		<>
			<RowGroup>
				<FormField as={MemberChecklistRow} form={form} name="memberIds" title="Who" />
				{renderNumberPicker('maxCount', 'At most', [
					maxCount,
					...fractions,
					...listNumbers(0, MAX_AMOUNT),
				])}
				<OptionPickerRow
					title="Counting"
					options={UNIT_OPTIONS}
					value={unit}
					onChange={selectUnit}
				/>
				<OptionPickerRow
					title="Period"
					options={PERIOD_OPTIONS}
					value={period}
					onChange={selectPeriod}
				/>
				{period in MAX_LENGTH_BY_PERIOD &&
					renderNumberPicker(
						'periodLength',
						`Number of ${period}`,
						listNumbers(1, MAX_LENGTH_BY_PERIOD[period]),
					)}
				{group.positions.length > 1 && (
					<FormField as={PositionChecklistRow} form={form} name="positionIds" />
				)}
			</RowGroup>
			<FormField
				as={DaysSection}
				form={form}
				name="days"
				title="Only on these days (optional)"
				days={DAY_TYPES}
			/>
		</>
	);
}
