import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import LimitsSection from '@/components/limits/LimitsSection';
import PositionsSection from '@/components/positions/PositionsSection';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useGroup } from '@/hooks/groups';
import { formatTimeOfDay } from '@/lib/dates';
import { usesShiftStart } from '@/lib/patterns';
import { formatCount, joinParts } from '@/lib/text';

import DeleteGroupAlert from './DeleteGroupAlert';
import EditGroupSheet from './EditGroupSheet';
import RulesSheet from './RulesSheet';
import UpcomingChanges from './UpcomingChanges';

function OwnerSettings({ onRefresh }) {
	const { group, activePositions } = useCurrentGroup();
	const [openDialog, setOpenDialog] = useState(null);
	const closeDialog = () => setOpenDialog(null);
	return (
		<>
			<ScrollContent onRefresh={onRefresh}>
				<UpcomingChanges />
				<Section title={joinParts(group.name, group.site)}>
					<RowGroup>
						<ListRow
							title="Details and holidays"
							subtitle={joinParts(
								usesShiftStart(activePositions) &&
									`Shift start ${formatTimeOfDay(group.shiftStart)}`,
								`At most ${formatCount(group.maxConsecutive, 'day')} in a row`,
								formatCount(group.holidays.length, 'holiday'),
							)}
							leading={<IconCircle icon={Hospital} />}
							hasChevron
							onPress={() => setOpenDialog('details')}
						/>
						<ListRow
							title="Rules"
							subtitle="Rest, tally year, holidays and swap approval"
							leading={<IconCircle icon={SlidersHorizontal} />}
							hasChevron
							onPress={() => setOpenDialog('rules')}
						/>
					</RowGroup>
				</Section>
				<PositionsSection />
				<LimitsSection />
				<Button
					label="Delete group"
					variant="destructive"
					className="mt-auto"
					requiresNetwork
					onPress={() => setOpenDialog('deletion')}
				/>
			</ScrollContent>
			{openDialog === 'details' && (
				<EditGroupSheet onSaved={() => router.navigate('/')} onClose={closeDialog} />
			)}
			{openDialog === 'rules' && <RulesSheet onClose={closeDialog} />}
			{openDialog === 'deletion' && <DeleteGroupAlert onClose={closeDialog} />}
		</>
	);
}

export default function GroupSettingsScreen() {
	const { groupId, hasPermission } = useCurrentGroup();
	const groupQuery = useGroup(groupId);
	return (
		<Screen title="Group settings" backHref="/more" query={groupQuery}>
			{hasPermission('manage_group') ? (
				<OwnerSettings onRefresh={groupQuery.refetch} />
			) : (
				<EmptyState
					icon={Lock}
					title="Only the Owner can change these"
					message="Ask your group’s Owner to change its details, rules, positions or limits."
				/>
			)}
		</Screen>
	);
}
