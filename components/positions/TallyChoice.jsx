import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatList } from '@/lib/text';

const getTallyId = (position) => position.tallyPositionId ?? position.id;

/**
 * Asks whether a position counts together with one that has some of its `memberIds`, and is absent
 * if none has. `value` is the position's tallyPositionId. A new position has no `positionId`.
 */
export default function TallyChoice({ positionId, memberIds, value, onChange }) {
	const { group } = useCurrentGroup();
	const others = group.positions.filter(({ id }) => id !== positionId);
	const formatNames = (tallyId) =>
		formatList(others.filter((item) => getTallyId(item) === tallyId).map(({ name }) => name));
	const overlappingIds = others
		.filter(
			(item) => !item.isRetired && item.eligibleMemberIds.some((id) => memberIds.includes(id)),
		)
		.map(getTallyId);
	const tallyIds = [...new Set([...overlappingIds, value])].filter((id) => id && id !== positionId);
	// The positions that count toward this one's tally. They follow it to another.
	const followerNames = formatNames(positionId);

	if (tallyIds.length === 0 && !followerNames) {
		return null;
	}
	return (
		<Section
			title="Does it count together with another position?"
			hint={
				followerNames
					? `To count them separately, edit ${followerNames}.`
					: 'Counted together, a member who takes both gets no more call in total than one who takes either.'
			}
		>
			<RowGroup role="radiogroup">
				<ChoiceRow
					title={followerNames ? `Together with ${followerNames}` : 'No, on its own'}
					isSelected={value === null}
					onPress={() => onChange(null)}
				/>
				{tallyIds.map((tallyId) => (
					<ChoiceRow
						key={tallyId}
						title={`${followerNames ? 'Also' : 'Together'} with ${formatNames(tallyId)}`}
						isSelected={value === tallyId}
						onPress={() => onChange(tallyId)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
