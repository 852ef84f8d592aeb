import Hospital from 'lucide-react-native/icons/hospital';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

export default function GroupIcon({ icon = Hospital }) {
	return (
		<View className="h-[38px] w-[38px] items-center justify-center rounded-full bg-background">
			<Icon as={icon} color="tint" />
		</View>
	);
}
