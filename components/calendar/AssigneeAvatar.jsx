import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Icon } from '@/components/ui/icon';

/** The avatar of `member`, or the mark of an open day if it is null. */
export default function AssigneeAvatar({ member, size }) {
	if (member) {
		return <MemberAvatar member={member} size={size} />;
	}
	return (
		<View
			className="items-center justify-center rounded-full border border-dashed border-destructive"
			style={{ width: size, height: size }}
		>
			<Icon as={UserRound} color="destructive" size={size / 2} />
		</View>
	);
}
