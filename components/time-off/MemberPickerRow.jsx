import MemberAvatar from '@/components/members/MemberAvatar';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

/** Picks the id of one active member of the current group. */
export default function MemberPickerRow({ value, onChange }) {
	const { activeMembers, viewer } = useCurrentGroup();
	const options = activeMembers.map((member) => ({
		value: member.id,
		label: member.displayName,
		description: member.id === viewer.id ? 'You' : undefined,
		leading: <MemberAvatar member={member} />,
	}));
	return <OptionPickerRow title="Member" options={options} value={value} onChange={onChange} />;
}
