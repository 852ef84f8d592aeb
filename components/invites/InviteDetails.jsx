import Hospital from 'lucide-react-native/icons/hospital';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/roles';
import { openGroup } from '@/hooks/groups';
import { useAcceptInvite } from '@/hooks/invites';
import { formatSharePercent } from '@/lib/callShares';
import { formatApiError } from '@/lib/errors';
import { showToast } from '@/state/toasts';

function DetailRow({ title, value }) {
	return (
		<ListRow
			title={title}
			titleClassName="font-normal text-muted"
			trailing={<Text className="max-w-[62%] text-right font-medium">{value}</Text>}
		/>
	);
}

export default function InviteDetails({ token, invite }) {
	const acceptance = useAcceptInvite(token);

	function showJoinedGroup({ groupId }) {
		showToast(`You joined ${invite.groupName}`);
		openGroup(groupId);
	}

	return (
		<>
			<ScrollContent className="justify-center gap-6">
				<View className="items-center gap-1">
					<View className="mb-3 h-16 w-16 items-center justify-center rounded-full bg-card">
						<Icon as={Hospital} color="tint" size={28} strokeWidth={1.6} />
					</View>
					<Text variant="title" role="heading" className="text-center text-2xl">
						{invite.groupName}
					</Text>
					{Boolean(invite.site) && (
						<Text variant="description" className="text-center">
							{invite.site}
						</Text>
					)}
				</View>
				<Section
					hint={invite.isExistingMember && 'Calls already scheduled under this name are yours.'}
				>
					<RowGroup>
						<DetailRow title="Invited by" value={invite.inviterName} />
						<DetailRow title="Your role" value={ROLE_LABELS[invite.role]} />
						<DetailRow title="Your name" value={invite.displayName} />
						{!invite.isExistingMember && (
							<DetailRow title="Your call" value={formatSharePercent(invite.callSharePercent)} />
						)}
					</RowGroup>
				</Section>
			</ScrollContent>
			<View className="gap-3 px-4 pb-5">
				{acceptance.isError && (
					<Callout variant="error" message={formatApiError(acceptance.error)} />
				)}
				<Button
					label="Join"
					requiresNetwork
					isLoading={acceptance.isPending}
					onPress={() => acceptance.mutate(undefined, { onSuccess: showJoinedGroup })}
				/>
			</View>
		</>
	);
}
