import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { Text } from './text';

export function StepperRow({
	title,
	subtitle,
	value,
	onChange,
	min,
	max,
	step = 1,
	formatValue = String,
}) {
	// iOS has no live regions. VoiceOver reads the new value of the focused button instead.
	const accessibilityValue = { text: formatValue(value) };
	const stepper = (
		<View className="-mr-1.5 flex-row items-center">
			<IconButton
				icon={Minus}
				label={`Decrease ${title}`}
				accessibilityValue={accessibilityValue}
				size={18}
				circleClassName="bg-background"
				disabled={value <= min}
				onPress={() => onChange(Math.max(value - step, min))}
			/>
			<Text
				aria-live="polite"
				className={['text-center font-semibold', Number.isInteger(step) ? 'min-w-7' : 'min-w-11']}
			>
				{formatValue(value)}
			</Text>
			<IconButton
				icon={Plus}
				label={`Increase ${title}`}
				accessibilityValue={accessibilityValue}
				size={18}
				circleClassName="bg-background"
				disabled={value >= max}
				onPress={() => onChange(Math.min(value + step, max))}
			/>
		</View>
	);
	return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}
