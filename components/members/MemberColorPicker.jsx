import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MEMBER_COLORS } from '@/constants/theme';

export default function MemberColorPicker({ value, onChange }) {
	return (
		<Card role="radiogroup" aria-label="Color" className="flex-row flex-wrap p-2">
			{Object.entries(MEMBER_COLORS).map(([color, { name }]) => (
				<Pressable
					key={color}
					role="radio"
					aria-label={name}
					aria-checked={color === value}
					className="h-[52px] w-[16.6%] items-center justify-center active:opacity-60"
					onPress={() => onChange(color)}
				>
					<View
						className="h-[38px] w-[38px] items-center justify-center rounded-full"
						style={{ backgroundColor: color }}
					>
						{color === value && <Icon as={Check} color="primaryForeground" strokeWidth={2.6} />}
					</View>
				</Pressable>
			))}
		</Card>
	);
}
