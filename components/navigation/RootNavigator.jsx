import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';

import { useFormerGroupEviction } from '@/hooks/groupEviction';
import { useDismissalToTabs } from '@/hooks/groupNavigation';
import { usePendingInviteRedirect } from '@/hooks/invites';
import { useLiveUpdates } from '@/hooks/liveUpdates';
import { useNoticeDelivery } from '@/hooks/notices';
import { useReminderScheduling } from '@/hooks/reminders';
import { useSession } from '@/hooks/session';

function SignedInEffects() {
	useDismissalToTabs();
	useFormerGroupEviction();
	useLiveUpdates();
	useNoticeDelivery();
	usePendingInviteRedirect();
	useReminderScheduling();
	return null;
}

export default function RootNavigator() {
	const { isSignedIn } = useSession();

	useEffect(() => {
		SplashScreen.hideAsync();
	}, []);

	// When a guard closes the current route, the router opens the first available one.
	return (
		<>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Protected guard={isSignedIn}>
					<Stack.Screen name="(tabs)" dangerouslySingular options={{ gestureEnabled: false }} />
					<Stack.Screen name="groups" />
				</Stack.Protected>
				<Stack.Protected guard={!isSignedIn}>
					<Stack.Screen name="(auth)/sign-in" />
				</Stack.Protected>
				<Stack.Screen name="invites/[token]" />
			</Stack>
			{isSignedIn && <SignedInEffects />}
		</>
	);
}
