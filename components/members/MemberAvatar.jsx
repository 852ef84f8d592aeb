import { View } from 'react-native';

import { Text } from '@/components/ui/text';

const MAX_FONT_RATIO = 0.38;
// Font size times letter count, over the diameter, at which the widest letters still fit.
const LETTER_FIT_RATIO = 0.96;

/** Decorative: show the member's name beside it. */
export default function MemberAvatar({ member, size = 38 }) {
	const fontSize = size * Math.min(MAX_FONT_RATIO, LETTER_FIT_RATIO / member.initials.length);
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
