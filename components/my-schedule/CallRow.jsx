import { View } from 'react-native';

import DateColumn from '@/components/calendar/DateColumn';
import HolidayLabel from '@/components/calendar/HolidayLabel';
import { Badge } from '@/components/ui/badge';
import { InlineWarning } from '@/components/ui/callout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { getSiteLabel } from '@/lib/mySchedule';
import { joinParts } from '@/lib/text';

// Bright enough for a thin bar on both the light and the dark card.
const GROUP_COLORS = ['#3B82F6', '#14B8A6', '#F97316', '#A855F7', '#EC4899', '#84CC16'];

export default function CallRow({ call, groupIndex, isInProgress, hasDraftLabel, onPress }) {
	const details = joinParts(
		call.site && call.groupName,
		call.positionName,
		call.isCovering && 'Covering',
		hasDraftLabel && 'Draft',
	);
	return (
		<ListRow
			title={getSiteLabel(call)}
			leading={
				<>
					<DateColumn date={call.date} />
					<View
						className="my-1 w-[3px] self-stretch rounded-full"
						style={{ backgroundColor: GROUP_COLORS[groupIndex % GROUP_COLORS.length] }}
					/>
				</>
			}
			trailing={isInProgress && <Badge label="Now" color="success" className="bg-background" />}
			hasChevron
			onPress={onPress}
		>
			{(Boolean(details) || call.hasSwapRequest) && (
				<Text variant="caption">
					{details}
					{Boolean(details) && call.hasSwapRequest && ' · '}
					{call.hasSwapRequest && <Text className="text-sm text-warning">Swap requested</Text>}
				</Text>
			)}
			<HolidayLabel labels={call.holidayLabels} />
			{call.hasOverlap && <InlineWarning message="Overlaps another of your calls" />}
		</ListRow>
	);
}
