import { View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Badge } from '@/components/ui/badge';
import { InlineWarning } from '@/components/ui/callout';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useWishOutcomes } from '@/hooks/timeOff';
import { joinParts } from '@/lib/text';
import {
	formatAssignedDates,
	formatDuration,
	formatPeriod,
	formatPositions,
	isWishType,
} from '@/lib/timeOff';
import { describeWishOutcomes } from '@/lib/wishes';

const BADGE_BY_STATUS = {
	approved: { label: 'Approved', color: 'success' },
	declined: { label: 'Declined', color: 'destructive' },
};

function useBadges(entry) {
	const isWish = isWishType(entry.type);
	// Outcomes take one request for each member, so a list loads only the viewer's.
	const isOwn = entry.memberId === useCurrentGroup().viewer.id;
	const outcomes = useWishOutcomes(entry, { enabled: isWish && isOwn }).data ?? [];
	return [
		!isWish && BADGE_BY_STATUS[entry.status],
		isWish && isOwn && outcomes.length > 0 && describeWishOutcomes(outcomes),
		entry.isLate && { label: 'Late', color: 'warning' },
		entry.groupIds?.length > 1 && { label: `In ${entry.groupIds.length} groups` },
	].filter(Boolean);
}

/** The row of an entry, led by its member if `showsMember`. `as` is ListRow or ChoiceRow. */
export default function EntrySummary({
	as: Row = ListRow,
	entry,
	currentYear,
	showsMember,
	...rowProps
}) {
	const { getMember, positionsById } = useCurrentGroup();
	const member = getMember(entry.memberId);
	const badges = useBadges(entry);
	const { label, icon } = TIME_OFF_TYPES[entry.type];
	const period = formatPeriod(entry, currentYear);
	const positions = formatPositions(entry.positionIds, positionsById);
	return (
		<Row
			title={showsMember ? member.displayName : period}
			subtitle={joinParts(showsMember && period, label, positions, formatDuration(entry))}
			leading={showsMember ? <MemberAvatar member={member} /> : <IconCircle icon={icon} />}
			className="items-start py-3"
			{...rowProps}
		>
			<View className="items-stretch gap-1">
				{Boolean(entry.note) && <Text className="pt-1 text-sm">{entry.note}</Text>}
				{entry.assignedDates.length > 0 && (
					<InlineWarning message={formatAssignedDates(entry.assignedDates)} />
				)}
				{badges.length > 0 && (
					<View className="mt-1 flex-row flex-wrap gap-1">
						{badges.map((badge) => (
							<Badge key={badge.label} {...badge} className="bg-background" />
						))}
					</View>
				)}
			</View>
		</Row>
	);
}
