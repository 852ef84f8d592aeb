import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import CurrentGroupProvider from '@/context/CurrentGroupProvider';
import { useGroup } from '@/hooks/groups';
import { joinParts } from '@/lib/text';

function formatLocation({ name, site, positions }, positionId) {
	const activePositions = positions.filter((position) => !position.isRetired);
	const position = activePositions.find(({ id }) => id === positionId);
	return joinParts(name, site, activePositions.length > 1 && position?.name);
}

/**
 * A sheet about one call in `groupId`, which need not be the selected group. It renders `children`
 * inside that group once `query` has data.
 */
export default function CallSheet({ groupId, positionId, title, query, onClose, children }) {
	const groupQuery = useGroup(groupId);
	return (
		<Sheet
			title={title}
			subtitle={groupQuery.data && formatLocation(groupQuery.data, positionId)}
			query={query}
			isFullHeight
			onClose={onClose}
		>
			<QueryView query={groupQuery}>
				{(group) => (
					<CurrentGroupProvider group={group}>
						<QueryView query={query}>{() => children}</QueryView>
					</CurrentGroupProvider>
				)}
			</QueryView>
		</Sheet>
	);
}
