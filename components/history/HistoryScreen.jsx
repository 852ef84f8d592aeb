import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import GroupScreen from '@/components/groups/GroupScreen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { useHistory } from '@/hooks/history';
import { formatDate } from '@/lib/dates';
import { groupIntoSections } from '@/lib/sections';

import ChangeSetRow from './ChangeSetRow';
import ChangeSetSheet from './ChangeSetSheet';
import PagedCardList from './PagedCardList';

const getSectionTitle = ({ createdAt }) => formatDate(createdAt, 'EEEE, MMMM d, yyyy');

export default function HistoryScreen() {
	const historyQuery = useHistory();
	const [openChangeSet, setOpenChangeSet] = useState(null);
	return (
		<GroupScreen title="History" backHref="/more" query={historyQuery}>
			<QueryView query={historyQuery}>
				{(changeSets) => (
					<PagedCardList
						query={historyQuery}
						sections={groupIntoSections(changeSets, getSectionTitle)}
						renderRow={(changeSet) => (
							<ChangeSetRow changeSet={changeSet} onOpen={() => setOpenChangeSet(changeSet)} />
						)}
						empty={
							<EmptyState
								icon={History}
								title="No changes yet"
								message="Every auto-fill, edit, swap and import is listed here, with who made it and when."
							>
								<Button label="Open Calendar" onPress={() => router.navigate('/')} />
							</EmptyState>
						}
						onRefresh={historyQuery.refetch}
					/>
				)}
			</QueryView>
			{openChangeSet && (
				<ChangeSetSheet changeSet={openChangeSet} onClose={() => setOpenChangeSet(null)} />
			)}
		</GroupScreen>
	);
}
