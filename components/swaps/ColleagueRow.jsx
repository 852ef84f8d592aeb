import MemberAvatar from '@/components/members/MemberAvatar';
import { InlineWarning } from '@/components/ui/callout';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatConflict } from '@/lib/conflicts';

export default function ColleagueRow({ colleague, as: Row = ListRow, ...props }) {
	const currentGroup = useCurrentGroup();
	const { getMember, positionsById } = currentGroup;
	const member = getMember(colleague.memberId);
	return (
		<Row title={member.displayName} leading={<MemberAvatar member={member} />} {...props}>
			{colleague.conflicts.map((conflict, index) => (
				<InlineWarning
					key={index}
					message={formatConflict(conflict, positionsById, { currentGroup })}
				/>
			))}
		</Row>
	);
}
