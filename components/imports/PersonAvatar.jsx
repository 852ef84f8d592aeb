import UserPlus from 'lucide-react-native/icons/user-plus';

import MemberAvatar from '@/components/members/MemberAvatar';
import { IconCircle } from '@/components/ui/icon-circle';

/** A member who is yet to be added has no initials or color. */
export default function PersonAvatar({ member }) {
	return member.initials ? <MemberAvatar member={member} /> : <IconCircle icon={UserPlus} />;
}
