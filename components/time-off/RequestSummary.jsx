import { View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Badge } from '@/components/ui/badge';
import { InlineWarning } from '@/components/ui/callout';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { joinParts } from '@/lib/text';
import { formatAssignedDates } from '@/lib/timeOff';

/** The row of a time off entry or weekday exclusion, led by its member if `showsMember`. */
export default function RequestSummary({
	request,
	icon,
	period,
	details,
	showsMember,
	...rowProps
}) {
	const member = useCurrentGroup().getMember(request.memberId);
	const leading = showsMember ? <MemberAvatar member={member} /> : <IconCircle icon={icon} />;
	return (
		<ListRow
			title={showsMember ? member.displayName : period}
			subtitle={joinParts(showsMember && period, details)}
			leading={leading}
			className="items-start py-3"
			{...rowProps}
		>
			<View className="items-stretch gap-1">
				{Boolean(request.note) && <Text className="pt-1 text-sm">{request.note}</Text>}
				{request.assignedDates.length > 0 && (
					<InlineWarning message={formatAssignedDates(request.assignedDates)} />
				)}
				{request.status === 'declined' && (
					<Badge label="Declined" color="destructive" className="mt-1 self-start bg-background" />
				)}
			</View>
		</ListRow>
	);
}
