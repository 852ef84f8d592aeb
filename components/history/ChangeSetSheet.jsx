import { useMemo } from 'react';

import MemberChip from '@/components/members/MemberChip';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useAssignmentChanges } from '@/hooks/history';
import { formatMonth } from '@/lib/dates';
import {
	formatChangeSetTitle,
	formatChangeSummary,
	formatChangedSlot,
	formatReassignment,
} from '@/lib/history';
import { groupIntoSections } from '@/lib/sections';

import PagedCardList from './PagedCardList';
import UndoButton from './UndoButton';

function ChangeRow({ change }) {
	const currentGroup = useCurrentGroup();
	const member = change.newMemberId && currentGroup.getMember(change.newMemberId);
	return (
		<ListRow
			accessible
			title={formatChangedSlot(change, currentGroup)}
			subtitle={formatReassignment(change, currentGroup)}
			trailing={<MemberChip member={member} className="w-12" />}
		/>
	);
}

export default function ChangeSetSheet({ changeSet, onClose }) {
	const currentGroup = useCurrentGroup();
	const changesQuery = useAssignmentChanges(changeSet.id);
	const sections = useMemo(
		() => groupIntoSections(changesQuery.data ?? [], ({ date }) => formatMonth(date)),
		[changesQuery.data],
	);
	return (
		<Sheet
			title={formatChangeSetTitle(changeSet)}
			subtitle={formatChangeSummary(changeSet, currentGroup)}
			footer={
				changeSet.canUndo && (
					<UndoButton changeSetId={changeSet.id} kind={changeSet.kind} onUndone={onClose} />
				)
			}
			query={changesQuery}
			isFullHeight
			onClose={onClose}
		>
			<QueryView query={changesQuery}>
				{() => (
					<PagedCardList
						query={changesQuery}
						sections={sections}
						keyExtractor={(change) => change.date + change.positionId}
						renderRow={(change) => <ChangeRow change={change} />}
					/>
				)}
			</QueryView>
		</Sheet>
	);
}
