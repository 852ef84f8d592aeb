import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserCheck from 'lucide-react-native/icons/user-check';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { openGroup } from '@/hooks/groups';
import { useSignOut } from '@/hooks/session';
import { formatApiError } from '@/lib/errors';

const NEW_INVITE_ADVICE = 'Ask the person who invited you to send a new one.';
const NEWEST_LINK_ADVICE = 'Open the link in your newest invite e-mail, or ask for a new invite.';

const REFUSALS = {
	invite_not_found: { icon: Link2Off, advice: NEWEST_LINK_ADVICE },
	invite_expired: { icon: ClockAlert, advice: `An invite lasts 7 days. ${NEW_INVITE_ADVICE}` },
	invite_revoked: { icon: MailX, advice: NEWEST_LINK_ADVICE },
	invite_suspended: { icon: MailX, advice: 'Ask the group for a new one.' },
	invite_used: { icon: MailCheck, advice: `A link works only once. ${NEW_INVITE_ADVICE}` },
	already_member: { icon: UserCheck },
	invite_address_mismatch: {
		icon: AtSign,
		advice: 'Switch to the account that received the invite, or ask for one to this address.',
	},
	invite_address_unverified: {
		icon: ShieldAlert,
		advice:
			'Microsoft has not confirmed that it is yours. Ask for an invite to the name that you sign in with, or switch account.',
	},
};

export const isInviteRefusal = (error) => Object.hasOwn(REFUSALS, error?.code);

function buildMessage({ code, parameters: { groupId, signedInEmail } }) {
	if (groupId) {
		return 'You are in this group, so there is nothing more to do.';
	}
	const { advice } = REFUSALS[code];
	return signedInEmail ? `You are signed in as ${signedInEmail}. ${advice}` : advice;
}

export default function InviteRefusal({ error }) {
	const signOut = useSignOut();
	const { groupId, signedInEmail } = error.parameters;
	return (
		<ScrollContent className="px-0 pb-16">
			<EmptyState
				icon={REFUSALS[error.code].icon}
				title={formatApiError(error)}
				message={buildMessage(error)}
			>
				{signedInEmail !== undefined && (
					<Button
						label="Switch account"
						requiresNetwork
						isLoading={signOut.isPending}
						onPress={() => signOut.mutate()}
					/>
				)}
				{groupId ? (
					<Button label="Open group" onPress={() => openGroup(groupId)} />
				) : (
					<Button
						label="My groups"
						variant="secondary"
						onPress={() => router.dismissTo('/groups')}
					/>
				)}
			</EmptyState>
		</ScrollContent>
	);
}
