import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import CurrentGroupProvider from '@/context/CurrentGroupProvider';
import { useGroup } from '@/hooks/groups';
import { useSwapOptions } from '@/hooks/swaps';
import { formatDate } from '@/lib/dates';
import { joinParts } from '@/lib/text';

import SwapComposer from './SwapComposer';

function formatSubtitle({ name, site, positions }, positionId) {
	const activePositions = positions.filter((position) => !position.isRetired);
	const position = activePositions.find(({ id }) => id === positionId);
	return joinParts(name, site, activePositions.length > 1 && position?.name);
}

/** Gives away, trades or offers one of the user's calls. `groupId` need not be the selected group. */
export default function CallActionsSheet({ groupId, positionId, date, onClose }) {
	const groupQuery = useGroup(groupId);
	const optionsQuery = useSwapOptions(groupId, { positionId, date });
	return (
		<Sheet
			title={formatDate(date, 'EEEE, MMM d')}
			subtitle={groupQuery.data && formatSubtitle(groupQuery.data, positionId)}
			query={optionsQuery}
			isFullHeight
			onClose={onClose}
		>
			<QueryView query={groupQuery}>
				{(group) => (
					<CurrentGroupProvider group={group}>
						<QueryView query={optionsQuery}>
							{(options) => <SwapComposer options={options} onSent={onClose} />}
						</QueryView>
					</CurrentGroupProvider>
				)}
			</QueryView>
		</Sheet>
	);
}
