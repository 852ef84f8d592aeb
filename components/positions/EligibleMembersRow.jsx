import MemberAvatar from '@/components/members/MemberAvatar';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { ChoiceRow } from '@/components/ui/choice-row';
import { PickerRow } from '@/components/ui/picker-row';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { sortMembersByName } from '@/lib/memberOrder';
import { formatCount } from '@/lib/text';

const TITLE = 'Who takes it';

/** `value` is a list of member ids. */
export default function EligibleMembersRow({ value, onChange, errorMessage }) {
	const { activeMembers } = useCurrentGroup();
	const allIds = activeMembers.map((member) => member.id);
	const areAllSelected = allIds.every((id) => value.includes(id));
	const countLabel = formatCount(value.length, 'member');

	function renderMember(member) {
		const isSelected = value.includes(member.id);
		return (
			<ChoiceRow
				role="checkbox"
				title={member.displayName}
				subtitle={member.callSharePercent === 0 && 'Takes no call at present'}
				leading={<MemberAvatar member={member} />}
				isSelected={isSelected}
				onPress={() =>
					onChange(isSelected ? value.filter((id) => id !== member.id) : [...value, member.id])
				}
			/>
		);
	}

	function renderSheet(closeSheet) {
		const header = (
			<>
				<Callout message="Someone you add owes nothing for days already scheduled. Someone you take off keeps their assigned days until you reassign them." />
				<RowGroup>
					<ChoiceRow
						role="checkbox"
						title="All members"
						isSelected={areAllSelected}
						onPress={() => onChange(areAllSelected ? [] : allIds)}
					/>
				</RowGroup>
			</>
		);
		return (
			<Sheet
				title={TITLE}
				subtitle={countLabel}
				isFullHeight
				footer={<Button label="Done" onPress={closeSheet} />}
				onClose={closeSheet}
			>
				<CardList
					header={header}
					sections={[{ data: sortMembersByName(activeMembers) }]}
					renderRow={renderMember}
				/>
			</Sheet>
		);
	}

	return (
		<PickerRow
			title={TITLE}
			valueLabel={areAllSelected ? 'All members' : countLabel}
			errorMessage={errorMessage}
			renderSheet={renderSheet}
		/>
	);
}
