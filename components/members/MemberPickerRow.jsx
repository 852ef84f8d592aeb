import { OptionPickerRow } from '@/components/ui/option-picker';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { sortMembersByName } from '@/lib/memberOrder';

import MemberAvatar from './MemberAvatar';

/** Picks the id of one active member of the current group. */
export default function MemberPickerRow({ value, onChange }) {
	const { activeMembers, viewer } = useCurrentGroup();
	const options = sortMembersByName(activeMembers).map((member) => ({
		value: member.id,
		label: member.displayName,
		description: member.id === viewer.id ? 'You' : undefined,
		leading: <MemberAvatar member={member} />,
	}));
	return <OptionPickerRow title="Member" options={options} value={value} onChange={onChange} />;
}
