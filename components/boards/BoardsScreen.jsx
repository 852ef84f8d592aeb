import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';

import { AddButton } from '@/components/ui/add-button';
import { Button } from '@/components/ui/button';
import { InlineWarning } from '@/components/ui/callout';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useBoards } from '@/hooks/boards';
import { formatCount } from '@/lib/text';

import BoardSheet from './BoardSheet';
import CreateBoardSheet from './CreateBoardSheet';

function BoardRow({ board, onPress }) {
	const unavailableCount = board.entries.filter((entry) => !entry.isAvailable).length;
	return (
		<ListRow
			title={board.name}
			subtitle={formatCount(board.entries.length, 'group')}
			leading={<IconCircle icon={LayoutGrid} />}
			hasChevron
			onPress={onPress}
		>
			{unavailableCount > 0 && <InlineWarning message={`${unavailableCount} unavailable`} />}
		</ListRow>
	);
}

/** Boards belong to the user, so this screen needs no current group. */
export default function BoardsScreen() {
	const isInsideTabs = Boolean(useCurrentGroup());
	const query = useBoards();
	const [isCreating, setIsCreating] = useState(false);
	const [openBoardId, setOpenBoardId] = useState(null);
	const openBoard = query.data?.find((board) => board.id === openBoardId);

	const emptyState = (
		<EmptyState
			icon={LayoutGrid}
			title="Every group on one page"
			message="A board shows who is on call now in several groups. It has its own link and QR code, for the operator’s desk or a wall display."
		>
			<Button label="Create a board" requiresNetwork onPress={() => setIsCreating(true)} />
		</EmptyState>
	);

	return (
		<Screen
			title="Hospital boards"
			backHref={isInsideTabs ? '/more/public-share' : '/groups'}
			query={query}
			hasBottomInset={!isInsideTabs}
		>
			<QueryView query={query}>
				{(boards) => (
					<CardList
						sections={[{ data: boards }]}
						renderRow={(board) => (
							<BoardRow board={board} onPress={() => setOpenBoardId(board.id)} />
						)}
						empty={emptyState}
						hasAddButton
						onRefresh={query.refetch}
					/>
				)}
			</QueryView>
			{query.data?.length > 0 && (
				<AddButton label="Create a board" onPress={() => setIsCreating(true)} />
			)}
			{isCreating && (
				<CreateBoardSheet onCreated={setOpenBoardId} onClose={() => setIsCreating(false)} />
			)}
			{openBoard && !isCreating && (
				<BoardSheet board={openBoard} query={query} onClose={() => setOpenBoardId(null)} />
			)}
		</Screen>
	);
}
