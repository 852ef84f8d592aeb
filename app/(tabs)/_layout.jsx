import { useSelector } from '@legendapp/state/react';
import { Redirect } from 'expo-router';

import GroupTabs from '@/components/navigation/GroupTabs';
import OfflinePrefetch from '@/components/navigation/OfflinePrefetch';
import SelectedGroupLoader from '@/components/navigation/SelectedGroupLoader';
import { choices$ } from '@/state/choices';

export default function TabsLayout() {
	const groupId = useSelector(choices$.selectedGroupId);
	if (!groupId) {
		return <Redirect href="/groups" />;
	}
	return (
		<SelectedGroupLoader groupId={groupId}>
			<GroupTabs />
			<OfflinePrefetch />
		</SelectedGroupLoader>
	);
}
