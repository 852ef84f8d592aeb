import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useAssignCover } from '@/hooks/covers';
import { useCreateSwap } from '@/hooks/swaps';
import { formatAssignmentNote, formatHours, formatRequestNote } from '@/lib/covers';
import { showErrorToast, showToast } from '@/state/toasts';

/** Summarizes and sends the `draft`, which is `{ hours, recipientId }` or null while incomplete. */
export default function CoverFooter({ method, slot, options, hoursInput, draft, onSent }) {
	const currentGroup = useCurrentGroup();
	const assignment = useAssignCover();
	const creation = useCreateSwap();
	const isRequest = method === 'request';

	async function sendRequest() {
		const call = { positionId: slot.positionId, startDate: slot.date, endDate: slot.date };
		await creation.mutateAsync({ call, recipientMemberId: draft.recipientId, cover: hoursInput });
		showToast('Request sent. The call is still yours for now.');
	}

	async function sendAssignment() {
		await assignment.mutateAsync({ ...slot, ...hoursInput, memberId: draft.recipientId });
		showToast(`Cover assigned to ${currentGroup.getMember(draft.recipientId).displayName}`);
	}

	return (
		<Footer>
			{draft && (
				<View accessible>
					<Text variant="label">
						{formatHours(draft.hours, slot.date, currentGroup.group.timeZone)}
					</Text>
					<Text variant="caption">
						{isRequest
							? formatRequestNote(options)
							: formatAssignmentNote(options, draft.hours, draft.recipientId, currentGroup)}
					</Text>
				</View>
			)}
			<Button
				label={isRequest ? 'Send request' : 'Assign cover'}
				requiresNetwork
				disabled={!draft}
				isLoading={assignment.isPending || creation.isPending}
				onPress={() => (isRequest ? sendRequest() : sendAssignment()).then(onSent, showErrorToast)}
			/>
		</Footer>
	);
}
