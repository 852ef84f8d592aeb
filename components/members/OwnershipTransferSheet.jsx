import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useConfirmOwnershipTransfer, useStartOwnershipTransfer } from '@/hooks/members';
import { formatApiError } from '@/lib/errors';
import { showToast } from '@/state/toasts';

import MemberAvatar from './MemberAvatar';

export default function OwnershipTransferSheet({ member, onClose }) {
	const { group, viewer } = useCurrentGroup();
	const start = useStartOwnershipTransfer();
	const confirmation = useConfirmOwnershipTransfer();

	async function confirmTransfer() {
		await confirmation.mutateAsync(start.data.id);
		showToast(`${member.displayName} is now the Owner`);
		onClose();
	}

	return (
		<Sheet
			title="Transfer ownership"
			subtitle={group.name}
			permission="manage_group"
			footer={
				<Button
					label="Continue"
					requiresNetwork
					isLoading={start.isPending}
					onPress={() => start.mutate(member.id)}
				/>
			}
			onClose={onClose}
		>
			<ScrollContent>
				<RowGroup>
					<ListRow
						title={`${member.displayName} becomes the Owner`}
						subtitle="Only the Owner sets the rules, unlocks months and can delete the group."
						leading={<MemberAvatar member={member} />}
						className="py-3"
					/>
					<ListRow
						title="You become a Member Manager"
						subtitle="You keep your calls and can manage members, but can no longer edit the schedule."
						leading={<MemberAvatar member={viewer} />}
						className="py-3"
					/>
				</RowGroup>
				{start.isError && <Callout variant="error" message={formatApiError(start.error)} />}
			</ScrollContent>
			{start.isSuccess && (
				<ConfirmationAlert
					title={`Make ${member.displayName} the Owner?`}
					message="Only they can give the group back to you."
					confirmLabel="Transfer"
					isDestructive
					onConfirm={confirmTransfer}
					onClose={start.reset}
				/>
			)}
		</Sheet>
	);
}
