import MemberAvatar from '@/components/members/MemberAvatar';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

/** `value` is a list of member ids. */
export default function EligibleMembersField({ value, onChange, errorMessage }) {
	const { activeMembers } = useCurrentGroup();
	const allIds = activeMembers.map((member) => member.id);
	const areAllSelected = allIds.every((id) => value.includes(id));

	const toggleMember = (memberId) =>
		onChange(
			value.includes(memberId) ? value.filter((id) => id !== memberId) : [...value, memberId],
		);

	return (
		<Section
			title="Who takes it"
			hint="Someone you add owes nothing for days already scheduled. Someone you take off keeps their assigned days until you reassign them."
		>
			{Boolean(errorMessage) && <Callout variant="error" message={errorMessage} />}
			<RowGroup>
				<ChoiceRow
					role="checkbox"
					title="All members"
					subtitle={`${value.length} of ${allIds.length} selected`}
					isSelected={areAllSelected}
					onPress={() => onChange(areAllSelected ? [] : allIds)}
				/>
				{activeMembers.map((member) => (
					<ChoiceRow
						key={member.id}
						role="checkbox"
						title={member.displayName}
						subtitle={member.callSharePercent === 0 && 'Takes no call at present'}
						leading={<MemberAvatar member={member} />}
						isSelected={value.includes(member.id)}
						onPress={() => toggleMember(member.id)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
