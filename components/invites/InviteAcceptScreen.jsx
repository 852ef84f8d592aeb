import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';
import { useInvitePreview, useSignInRedirect } from '@/hooks/invites';
import { useSession } from '@/hooks/session';

import InviteDetails from './InviteDetails';
import InviteRefusal, { isInviteRefusal } from './InviteRefusal';

function InviteSkeleton() {
	return (
		<View className="flex-1 justify-center pb-20">
			<View className="items-center gap-3 pb-2">
				<Skeleton className="h-16 w-16 rounded-full" />
				<Skeleton className="h-7 w-44" />
				<Skeleton className="h-4 w-56" />
			</View>
			<ListSkeleton rowCount={3} />
		</View>
	);
}

function SignInRedirect({ token }) {
	useSignInRedirect(token);
	return <InviteSkeleton />;
}

function InvitePreview({ token }) {
	const previewQuery = useInvitePreview(token);
	if (isInviteRefusal(previewQuery.error)) {
		return <InviteRefusal error={previewQuery.error} />;
	}
	return (
		<QueryView query={previewQuery} skeleton={<InviteSkeleton />}>
			{(invite) => <InviteDetails token={token} invite={invite} />}
		</QueryView>
	);
}

export default function InviteAcceptScreen() {
	const { token } = useLocalSearchParams();
	const { isSignedIn } = useSession();
	return (
		<Screen title="Invite" backHref={isSignedIn ? '/groups' : undefined} hasBottomInset>
			{isSignedIn ? <InvitePreview key={token} token={token} /> : <SignInRedirect token={token} />}
		</Screen>
	);
}
