import MemberAvatar from '@/components/members/MemberAvatar';
import { RowGroup } from '@/components/ui/card';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { sortMembersByName } from '@/lib/memberOrder';

/** Picks the member without an account whom an invite is for. Absent if there is none. */
export default function InvitedMemberPicker({ value, onChange }) {
	const memberOptions = sortMembersByName(useCurrentGroup().activeMembers)
		.filter((member) => !member.hasAccount)
		.map((member) => ({
			value: member.id,
			label: member.displayName,
			leading: <MemberAvatar member={member} />,
		}));
	if (memberOptions.length === 0) {
		return null;
	}
	return (
		<Section hint="Already added by name? Choose them, and they keep their calls.">
			<RowGroup>
				<OptionPickerRow
					title="Invite is for"
					options={[{ value: null, label: 'Someone new' }, ...memberOptions]}
					value={value}
					onChange={onChange}
				/>
			</RowGroup>
		</Section>
	);
}
