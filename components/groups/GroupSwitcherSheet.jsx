import Hospital from 'lucide-react-native/icons/hospital';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { ChoiceRow } from '@/components/ui/choice-row';
import { IconCircle } from '@/components/ui/icon-circle';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/roles';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useGroups } from '@/hooks/groups';
import { useOtherGroupUnreadCounts } from '@/hooks/messages';
import { formatCount, joinParts } from '@/lib/text';
import { selectGroup } from '@/state/choices';

import CreateGroupSheet from './CreateGroupSheet';

export default function GroupSwitcherSheet({ onClose }) {
	const { groupId } = useCurrentGroup();
	const groupsQuery = useGroups();
	const unreadCounts = useOtherGroupUnreadCounts();
	const [isCreating, setIsCreating] = useState(false);

	function switchGroup(newGroupId) {
		onClose();
		selectGroup(newGroupId);
	}

	function renderGroup(group) {
		return (
			<ChoiceRow
				title={group.name}
				subtitle={joinParts(group.site, ROLE_LABELS[group.role])}
				leading={<IconCircle icon={Hospital} />}
				isSelected={group.id === groupId}
				onPress={() => switchGroup(group.id)}
			>
				{unreadCounts[group.id] > 0 && (
					<Text className="font-medium text-sm text-tint">
						{formatCount(unreadCounts[group.id], 'new message')}
					</Text>
				)}
			</ChoiceRow>
		);
	}

	const createButton = (
		<Button
			label="Create group"
			icon={Plus}
			variant="secondary"
			requiresNetwork
			onPress={() => setIsCreating(true)}
		/>
	);
	return (
		<Sheet title="Switch group" query={groupsQuery} footer={createButton} onClose={onClose}>
			<QueryView query={groupsQuery} skeleton={<ListSkeleton rowCount={2} />}>
				{(groups) => <CardList sections={[{ data: groups }]} renderRow={renderGroup} />}
			</QueryView>
			{isCreating && (
				<CreateGroupSheet onCreated={switchGroup} onClose={() => setIsCreating(false)} />
			)}
		</Sheet>
	);
}
