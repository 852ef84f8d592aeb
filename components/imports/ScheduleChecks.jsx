import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { InlineWarning } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatAssignedConflicts } from '@/lib/conflicts';
import { formatChangedSlot, formatSlotCount } from '@/lib/history';
import { SKIP_REASON_LABELS, getSlotKey, includeAdditions } from '@/lib/imports';

import ListSheetRow from './ListSheetRow';

/** Lists the conflicts that the import brings, the calls that it leaves out, and what stays open. */
export default function ScheduleChecks({ preview }) {
	const group = includeAdditions(useCurrentGroup(), preview);
	const { conflictCount, openSlotCount, skips } = preview;
	if (conflictCount + openSlotCount + skips.length === 0) {
		return null;
	}

	const renderSlot = (slot) => <ListRow accessible title={formatChangedSlot(slot, group)} />;

	const renderConflict = ({ memberId, conflicts, ...slot }) => (
		<ListRow
			accessible
			title={formatChangedSlot(slot, group)}
			subtitle={group.getMember(memberId).displayName}
		>
			<InlineWarning message={formatAssignedConflicts(conflicts, group.positionsById).join('\n')} />
		</ListRow>
	);

	return (
		<Section title="Worth a look">
			<RowGroup>
				{conflictCount > 0 && (
					<ListSheetRow
						leading={<IconCircle icon={TriangleAlert} color="warning" />}
						title={`${formatSlotCount(conflictCount, group)} with a conflict`}
						subtitle="Imported as the file has them"
						items={preview.conflicts}
						totalCount={conflictCount}
						keyExtractor={(item) => getSlotKey(item) + item.memberId}
						renderRow={renderConflict}
					/>
				)}
				{skips.map(({ reason, slots, slotCount }) => (
					<ListSheetRow
						key={reason}
						leading={<IconCircle icon={CalendarX} color="warning" />}
						title={`${formatSlotCount(slotCount, group)} left out`}
						subtitle={SKIP_REASON_LABELS[reason]}
						items={slots}
						totalCount={slotCount}
						keyExtractor={getSlotKey}
						renderRow={renderSlot}
					/>
				))}
				{openSlotCount > 0 && (
					<ListSheetRow
						leading={<IconCircle icon={CalendarOff} color="destructive" />}
						title={`${formatSlotCount(openSlotCount, group)} still open`}
						subtitle="Between the file’s first and last date"
						items={preview.openSlots}
						totalCount={openSlotCount}
						keyExtractor={getSlotKey}
						renderRow={renderSlot}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
