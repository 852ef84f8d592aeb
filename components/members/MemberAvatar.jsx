import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** Decorative: show the member's name beside it. */
export default function MemberAvatar({ member, size = 38 }) {
	const fontSize = size * (member.initials.length > 2 ? 0.31 : 0.38);
	return (
		<View
			aria-hidden
			className="items-center justify-center rounded-full"
			style={{ width: size, height: size, backgroundColor: member.color }}
		>
			<Text
				allowFontScaling={false}
				className="font-semibold text-white"
				style={{ fontSize, lineHeight: size }}
			>
				{member.initials}
			</Text>
		</View>
	);
}
