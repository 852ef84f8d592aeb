import MemberAvatar from '@/components/members/MemberAvatar';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatMonth } from '@/lib/dates';
import { formatReportDetails } from '@/lib/report';
import { formatAmount } from '@/lib/tallies';

/** `dimension` names the list of `report` that has `row`: members, months or positions. */
export default function ReportRow({ report, dimension, row, onPress }) {
	const { getMember, positionsById } = useCurrentGroup();
	const formatTitle = {
		members: (key) => getMember(key).displayName,
		months: (key) => `${formatMonth(key)}${report.draftMonths.includes(key) ? ' (draft)' : ''}`,
		positions: (key) => positionsById[key]?.name,
	}[dimension];
	return (
		<ListRow
			title={formatTitle(row.key)}
			subtitle={formatReportDetails(row, report)}
			leading={dimension === 'members' && <MemberAvatar member={getMember(row.key)} />}
			trailing={<Text className="font-semibold">{formatAmount(row.callCount, 'call')}</Text>}
			onPress={onPress}
		/>
	);
}
