import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/text';

/** `onChange` receives the changed options of the run. */
export default function PinsRow({ pins, disabled, onChange }) {
	const dayCount = new Set(pins.map(({ date }) => date)).size;
	return (
		dayCount > 0 && (
			<View className="flex-row items-center gap-2">
				<View className="w-6 items-center">
					<Icon as={Pin} color="muted" size={18} />
				</View>
				<Text className="flex-1 font-medium text-md">{formatCount(dayCount, 'day')} pinned</Text>
				<Button
					label="Unpin all"
					variant="link"
					className="px-0"
					disabled={disabled}
					onPress={() => onChange({ pins: [] })}
				/>
			</View>
		)
	);
}
