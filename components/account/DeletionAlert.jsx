import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { ListRow } from '@/components/ui/list-row';
import { useRequestDeletion } from '@/hooks/account';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

function describeImpact({ outcome, successorName, upcomingCallCount }) {
	if (outcome === 'group_is_deleted') {
		return 'The group and its schedule are deleted, because nobody else has signed in to it.';
	}
	const result = successorName ? `${successorName} becomes the Owner.` : 'You leave the group.';
	return upcomingCallCount > 0
		? `${result} You have ${formatCount(upcomingCallCount, 'upcoming call')}; any left by then will need cover.`
		: result;
}

export default function DeletionAlert({ deletion, onClose }) {
	const request = useRequestDeletion();
	return (
		<ConfirmationAlert
			title="Delete your data?"
			message={`Your account, phone number, messages and notes are erased on ${formatDate(deletion.erasureAt, 'MMMM d')}, and your past calls then read “Former member”. Schedulers see that date. You can cancel until then.`}
			confirmLabel="Request deletion"
			isDestructive
			onConfirm={request.mutateAsync}
			onClose={onClose}
		>
			{deletion.impacts.length > 0 && (
				<RowGroup>
					{deletion.impacts.map((impact) => (
						<ListRow
							key={impact.groupId}
							title={impact.groupName}
							subtitle={describeImpact(impact)}
						/>
					))}
				</RowGroup>
			)}
		</ConfirmationAlert>
	);
}
