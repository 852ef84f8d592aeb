import { useMemo } from 'react';

import MemberChip from '@/components/members/MemberChip';
import { Callout } from '@/components/ui/callout';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useAssignmentChanges, useHistoryGroup } from '@/hooks/history';
import { formatMonth } from '@/lib/dates';
import {
	formatChangeSetTitle,
	formatChangeSummary,
	formatChangedSlot,
	listChangeLines,
} from '@/lib/history';
import { groupIntoSections } from '@/lib/sections';

import PagedCardList from './PagedCardList';
import UndoButton from './UndoButton';

function ChangeRow({ change }) {
	const currentGroup = useHistoryGroup();
	const member = change.newMemberId && currentGroup.getMember(change.newMemberId);
	return (
		<ListRow
			accessible
			title={formatChangedSlot(change, currentGroup)}
			subtitle={listChangeLines(change, currentGroup).join('\n')}
			trailing={<MemberChip member={member} className="w-12" />}
		/>
	);
}

export default function ChangeSetSheet({ changeSet, onClose }) {
	const currentGroup = useHistoryGroup();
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
					<UndoButton
						changeSetId={changeSet.id}
						kind={changeSet.kind}
						isPartlyUndone={changeSet.isPartlyUndone}
						onUndone={onClose}
					/>
				)
			}
			query={changesQuery}
			isFullHeight={changeSet.changeCount > 0}
			onClose={onClose}
		>
			<QueryView query={changesQuery}>
				{() => (
					<PagedCardList
						query={changesQuery}
						sections={sections}
						keyExtractor={(change) => change.date + change.positionId}
						renderRow={(change) => <ChangeRow change={change} />}
						empty={<Callout message="This import added Time Out and changed no call." />}
					/>
				)}
			</QueryView>
		</Sheet>
	);
}
