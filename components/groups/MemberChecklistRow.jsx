import MemberAvatar from '@/components/members/MemberAvatar';
import { ChecklistRow } from '@/components/ui/checklist-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { sortMembersByName } from '@/lib/memberOrder';

/** A ChecklistRow of the active members. `value` is a list of member ids. */
export default function MemberChecklistRow(props) {
	const options = sortMembersByName(useCurrentGroup().activeMembers).map((member) => ({
		value: member.id,
		label: member.displayName,
		description: member.callSharePercent === 0 && 'Takes no call at present',
		leading: <MemberAvatar member={member} />,
	}));
	return <ChecklistRow itemNoun="member" options={options} {...props} />;
}
