import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { YearStepper } from '@/components/ui/year-stepper';
import { mergeClassNames } from '@/lib/classNames';
import { addMonthsToMonth, formatDate, formatMonth } from '@/lib/dates';

function MonthOption({ month, isSelected, onPress }) {
	return (
		<Pressable
			role="radio"
			aria-label={formatMonth(month)}
			aria-checked={isSelected}
			className="w-1/4 p-1 active:opacity-60"
			onPress={onPress}
		>
			<View
				className={mergeClassNames(
					'min-h-11 items-center justify-center rounded-xl bg-card',
					isSelected && 'bg-primary',
				)}
			>
				<Text className={mergeClassNames('font-semibold text-md', isSelected && 'text-white')}>
					{formatDate(month, 'MMM')}
				</Text>
			</View>
		</Pressable>
	);
}

export default function MonthPicker({ value, onChange }) {
	const [year, monthNumber] = value.split('-');
	const months = Array.from({ length: 12 }, (_, index) => addMonthsToMonth(`${year}-01`, index));
	return (
		<View className="gap-1">
			<YearStepper
				value={Number(year)}
				onChange={(newYear) => onChange(`${newYear}-${monthNumber}`)}
			/>
			<View role="radiogroup" aria-label="Month" className="-mx-1 flex-row flex-wrap">
				{months.map((month) => (
					<MonthOption
						key={month}
						month={month}
						isSelected={month === value}
						onPress={() => onChange(month)}
					/>
				))}
			</View>
		</View>
	);
}
