import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

// The years that the API accepts.
export const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

export function YearStepper({ value, onChange }) {
	return (
		<View className="-mr-2.5 flex-row items-center">
			<Text variant="title" role="heading" aria-live="polite" className="flex-1">
				{value}
			</Text>
			<IconButton
				icon={ChevronLeft}
				label="Previous year"
				disabled={value <= MIN_YEAR}
				onPress={() => onChange(value - 1)}
			/>
			<IconButton
				icon={ChevronRight}
				label="Next year"
				disabled={value >= MAX_YEAR}
				onPress={() => onChange(value + 1)}
			/>
		</View>
	);
}
