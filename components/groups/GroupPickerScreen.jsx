import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { openGroup, useGroups } from '@/hooks/groups';

import CreateGroupSheet from './CreateGroupSheet';
import GroupRow from './GroupRow';

export default function GroupPickerScreen() {
	const groupsQuery = useGroups();
	const [isCreating, setIsCreating] = useState(false);
	return (
		<Screen title="Groups" query={groupsQuery} hasBottomInset>
			<QueryView query={groupsQuery}>
				{(groups) => (
					<CardList
						sections={[{ data: groups }]}
						renderRow={(group) => <GroupRow group={group} onPress={() => openGroup(group.id)} />}
						empty={
							<EmptyState
								icon={Users}
								title="Create or join a group"
								message="To join a colleague’s group, open the link in their invite e-mail."
							/>
						}
						onRefresh={groupsQuery.refetch}
					/>
				)}
			</QueryView>
			<View className="mt-auto p-4">
				<Button label="Create group" requiresNetwork onPress={() => setIsCreating(true)} />
			</View>
			{isCreating && <CreateGroupSheet onClose={() => setIsCreating(false)} />}
		</Screen>
	);
}
