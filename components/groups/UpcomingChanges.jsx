import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatPreviousHours, formatUpcomingChange } from '@/lib/settingsChanges';
import { joinParts } from '@/lib/text';

export default function UpcomingChanges() {
	const { group, positionsById } = useCurrentGroup();
	if (group.upcomingChanges.length === 0) {
		return null;
	}
	return (
		<Section
			title="Starting later"
			hint="The settings below already show these changes. To cancel one, change it back."
		>
			<RowGroup>
				{group.upcomingChanges.map((change) => (
					<ListRow
						key={`${change.positionId} ${change.effectiveDate}`}
						title={formatUpcomingChange(change)}
						subtitle={joinParts(
							positionsById[change.positionId]?.name,
							formatPreviousHours(change, group.shiftStart),
						)}
						leading={<IconCircle icon={CalendarClock} color="warning" />}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
