import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { joinParts } from '@/lib/text';

export default function HolidayLabel({ labels }) {
	if (labels.length === 0) {
		return null;
	}
	return (
		<View className="flex-row items-center gap-1">
			<Icon as={Star} color="warning" size={13} strokeWidth={2.2} />
			<Text className="flex-1 font-medium text-sm text-warning">{joinParts(...labels)}</Text>
		</View>
	);
}
