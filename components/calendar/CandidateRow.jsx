import MemberAvatar from '@/components/members/MemberAvatar';
import { InlineWarning } from '@/components/ui/callout';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatConflict } from '@/lib/conflicts';
import { formatDate } from '@/lib/dates';
import { formatAmount } from '@/lib/tallies';
import { joinParts } from '@/lib/text';

const formatHolidayHistory = ({ label, lastYear }) =>
	lastYear ? `Last had ${label} in ${lastYear}` : `Never had ${label}`;

/** `otherChosenPositionId` is set if the editor has picked this member for another position too. */
export default function CandidateRow({
	candidate,
	date,
	isSelected,
	isAssigned,
	otherChosenPositionId,
	onPress,
}) {
	const currentGroup = useCurrentGroup();
	const { getMember, positionsById } = currentGroup;
	const { memberId, callCount, weekendCount, monthCallCount, holidays, conflicts } = candidate;
	const member = getMember(memberId);
	return (
		<ChoiceRow
			title={member.displayName}
			subtitle={joinParts(
				formatAmount(callCount, 'call'),
				formatAmount(weekendCount, 'weekend day'),
				`${monthCallCount}\u00A0in\u00A0${formatDate(date, 'MMM')}`,
			)}
			leading={<MemberAvatar member={member} />}
			isSelected={isSelected}
			disabled={member.isRemoved}
			onPress={onPress}
		>
			{holidays.map((holiday, index) => (
				<Text key={index} variant="caption">
					{formatHolidayHistory(holiday)}
				</Text>
			))}
			{conflicts.map((conflict, index) => (
				<InlineWarning
					key={index}
					message={formatConflict(conflict, positionsById, { isAssigned, currentGroup })}
				/>
			))}
			{otherChosenPositionId && (
				<InlineWarning message={`Chosen for ${positionsById[otherChosenPositionId]?.name}`} />
			)}
		</ChoiceRow>
	);
}
