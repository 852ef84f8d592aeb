import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { openGroup, useGroups } from '@/hooks/groups';

import CreateGroupSheet from './CreateGroupSheet';
import DeletedGroupList from './DeletedGroupList';
import GroupRow from './GroupRow';

function MyScheduleLink() {
	return (
		<RowGroup>
			<ListRow
				title="My schedule (all groups)"
				subtitle="Your calls at every site"
				leading={<IconCircle icon={Stethoscope} />}
				hasChevron
				onPress={() => router.push('/groups/my-schedule')}
			/>
		</RowGroup>
	);
}

export default function GroupPickerScreen() {
	const groupsQuery = useGroups();
	const [isCreating, setIsCreating] = useState(false);
	const settingsButton = (
		<IconButton icon={Settings} label="Settings" onPress={() => router.push('/groups/settings')} />
	);
	return (
		<Screen title="Groups" action={settingsButton} query={groupsQuery} hasBottomInset>
			<QueryView query={groupsQuery}>
				{(groups) => (
					<CardList
						header={groups.length > 0 && <MyScheduleLink />}
						sections={[{ title: 'Your groups', data: groups }]}
						renderRow={(group) => <GroupRow group={group} onPress={() => openGroup(group.id)} />}
						empty={
							<EmptyState
								icon={Users}
								title="Create or join a group"
								message="Create a group to start its call schedule. To join a colleague’s group, open the link in their invite e-mail."
							>
								<Button
									label="Hospital boards"
									variant="link"
									onPress={() => router.push('/groups/boards')}
								/>
							</EmptyState>
						}
						footer={<DeletedGroupList />}
						onRefresh={groupsQuery.refetch}
					/>
				)}
			</QueryView>
			<View className="mt-auto p-4">
				<Button
					label="Create group"
					icon={Plus}
					requiresNetwork
					onPress={() => setIsCreating(true)}
				/>
			</View>
			{isCreating && (
				<CreateGroupSheet onCreated={openGroup} onClose={() => setIsCreating(false)} />
			)}
		</Screen>
	);
}
