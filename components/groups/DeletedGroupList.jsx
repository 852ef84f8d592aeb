import { format } from 'date-fns/format';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useDeletedGroups, useRestoreGroup } from '@/hooks/deletedGroups';
import { joinParts } from '@/lib/text';
import { showErrorToast, showToast } from '@/state/toasts';

function DeletedGroupRow({ group }) {
	const restoration = useRestoreGroup();
	const restoreGroup = () =>
		restoration
			.mutateAsync(group.id)
			.then(() => showToast(`${group.name} was restored`), showErrorToast);
	return (
		<ListRow
			title={group.name}
			subtitle={joinParts(group.site, `Will be erased on ${format(group.erasureAt, 'MMM d')}`)}
			leading={<IconCircle icon={Trash} color="muted" />}
			action={
				<Button
					label="Restore"
					aria-label={`Restore ${group.name}`}
					variant="link"
					className="px-3.5"
					requiresNetwork
					isLoading={restoration.isPending}
					onPress={restoreGroup}
				/>
			}
		/>
	);
}

/** Absent unless the user owns a group that can be restored. */
export default function DeletedGroupList() {
	const { data: groups = [] } = useDeletedGroups();
	if (groups.length === 0) {
		return null;
	}
	return (
		<Section title="Recently deleted">
			<RowGroup>
				{groups.map((group) => (
					<DeletedGroupRow key={group.id} group={group} />
				))}
			</RowGroup>
		</Section>
	);
}
