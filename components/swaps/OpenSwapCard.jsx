import Megaphone from 'lucide-react-native/icons/megaphone';
import { View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import {
	formatCallDates,
	formatCallDetails,
	formatCoverHours,
	formatHolderNote,
	formatPartyName,
	formatSwapTitle,
} from '@/lib/swaps';
import { joinParts } from '@/lib/text';

import CoverNotes from './CoverNotes';
import SwapActions from './SwapActions';
import SwapConflictList from './SwapConflictList';

function TransferRow({ call, hours, receiverMemberId }) {
	const currentGroup = useCurrentGroup();
	const receiverName = receiverMemberId
		? formatPartyName(receiverMemberId, currentGroup)
		: 'the first to accept';
	return (
		<View accessible className="flex-row items-center gap-3">
			{receiverMemberId ? (
				<MemberAvatar member={currentGroup.getMember(receiverMemberId)} />
			) : (
				<IconCircle icon={Megaphone} />
			)}
			<View className="flex-1">
				<Text className="font-semibold">{formatCallDates(call)}</Text>
				{hours && <Text className="text-md">{hours}</Text>}
				<Text variant="caption">
					{joinParts(formatCallDetails(call, currentGroup), `Would go to ${receiverName}`)}
				</Text>
			</View>
		</View>
	);
}

export default function OpenSwapCard({ swap }) {
	const currentGroup = useCurrentGroup();
	return (
		<Card className="gap-3">
			<Text variant="label">{formatSwapTitle(swap, currentGroup)}</Text>
			<TransferRow
				call={swap.call}
				hours={formatCoverHours(swap, currentGroup)}
				receiverMemberId={swap.recipientMemberId}
			/>
			{swap.returnCall && (
				<TransferRow call={swap.returnCall} receiverMemberId={swap.requesterMemberId} />
			)}
			<View className="gap-1">
				<SwapConflictList conflicts={swap.conflicts} />
				{!swap.isCover && <CoverNotes calls={[swap.call, swap.returnCall]} />}
				<Text variant="caption">{formatHolderNote(swap, currentGroup)}</Text>
			</View>
			{swap.actions.length > 0 && <SwapActions swap={swap} />}
		</Card>
	);
}
