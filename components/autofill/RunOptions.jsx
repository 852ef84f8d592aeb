import { Pressable, View } from 'react-native';

import { SelectionMark } from '@/components/ui/choice-row';
import { OptionPickerButton } from '@/components/ui/option-picker';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/classNames';
import { addMonthsToMonth, formatMonth } from '@/lib/dates';
import { formatCount } from '@/lib/text';

const MAX_MONTH_COUNT = 12;

const listMonthCountOptions = (month) =>
	Array.from({ length: MAX_MONTH_COUNT }, (_, index) => ({
		value: index + 1,
		label: formatCount(index + 1, 'month'),
		description: `Through ${formatMonth(addMonthsToMonth(month, index))}`,
	}));

/** `onChange` receives the changed fields of `options`. */
export default function RunOptions({ options, disabled, onChange }) {
	const { month, monthCount, replacesAll } = options;
	return (
		<View className={mergeClassNames('flex-row items-center gap-3', disabled && 'opacity-40')}>
			<Pressable
				role="checkbox"
				aria-checked={replacesAll}
				disabled={disabled}
				className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60"
				onPress={() => onChange({ replacesAll: !replacesAll })}
			>
				<SelectionMark role="checkbox" isSelected={replacesAll} />
				<View className="flex-1">
					<Text className="font-medium text-md">Replace all</Text>
					<Text variant="caption">
						{replacesAll ? 'On: overwrites edits and swaps' : 'Off: keeps assigned days'}
					</Text>
				</View>
			</Pressable>
			<OptionPickerButton
				title="Months to fill"
				options={listMonthCountOptions(month)}
				value={monthCount}
				disabled={disabled}
				onChange={(value) => onChange({ monthCount: value })}
			/>
		</View>
	);
}
