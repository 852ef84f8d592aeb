import { Pressable, ScrollView, View } from 'react-native';

import MemberChip from '@/components/members/MemberChip';
import { OptionPickerButton } from '@/components/ui/option-picker';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { listCallMemberIds } from '@/lib/days';
import { filterDaysByPosition, listPositionIds } from '@/lib/monthChips';

function PositionFilter({ positions, value, onChange }) {
	const options = [
		{ value: null, label: 'All positions' },
		...positions.map(({ id, name }) => ({ value: id, label: name })),
	];
	return (
		<OptionPickerButton
			title="Show position"
			options={options}
			value={value}
			className="max-w-[45%] pl-4"
			onChange={onChange}
		/>
	);
}

function LegendItem({ member, isHighlighted, onPress }) {
	const { viewer } = useCurrentGroup();
	return (
		<Pressable
			role="switch"
			aria-checked={isHighlighted}
			aria-label={`Highlight ${member.displayName}`}
			className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
			onPress={onPress}
		>
			<MemberChip
				member={member}
				isSolid={isHighlighted || member.id === viewer.id}
				isCompact
				className="min-w-7 px-1"
			/>
			<Text className={['text-sm', isHighlighted ? 'font-semibold' : 'text-muted']}>
				{member.displayName}
			</Text>
		</Pressable>
	);
}

/**
 * Names the members who have call on `days`, and filters by position if the days have several.
 * `focus` is `{ positionId, memberId }`; null shows every position and highlights nobody.
 */
export default function MonthLegend({ days, focus, onFocusChange }) {
	const { group } = useCurrentGroup();
	const positionIds = new Set([...listPositionIds(days), focus.positionId]);
	const positions = group.positions.filter(({ id }) => positionIds.has(id));
	const calls = filterDaysByPosition(days, focus.positionId).flatMap((day) => day.assignments);
	const memberIds = new Set([...calls.flatMap(listCallMemberIds), focus.memberId]);
	const members = group.members
		.filter(({ id }) => memberIds.has(id))
		.sort((first, second) => first.initials.localeCompare(second.initials));
	const toggleMember = (id) =>
		onFocusChange({ ...focus, memberId: id === focus.memberId ? null : id });
	return (
		<View className="flex-1 flex-row items-center">
			{(positions.length > 1 || focus.positionId) && (
				<PositionFilter
					positions={positions}
					value={focus.positionId}
					onChange={(positionId) => onFocusChange({ ...focus, positionId })}
				/>
			)}
			<ScrollView horizontal showsHorizontalScrollIndicator={false} className="ml-4 flex-1">
				<View className="flex-row gap-3.5 pr-4">
					{members.map((member) => (
						<LegendItem
							key={member.id}
							member={member}
							isHighlighted={member.id === focus.memberId}
							onPress={() => toggleMember(member.id)}
						/>
					))}
				</View>
			</ScrollView>
		</View>
	);
}
