import { openURL } from 'expo-linking';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { POLLING_DELAY_MESSAGE } from '@/constants/feeds';
import { useIsOnline } from '@/hooks/connectivity';
import { useRevokeFeed, useUpdateFeed } from '@/hooks/feeds';
import { copyLink } from '@/services/clipboard';
import { showErrorToast, showToast } from '@/state/toasts';

// Most Android phones have no handler for webcal: URLs.
const openCalendarApp = (webcalUrl) =>
	openURL(webcalUrl).catch(() =>
		showToast('No app on this phone opens calendar links. Use Copy link instead.', 'info'),
	);

function AllDaySwitch({ groupId, link }) {
	const isOnline = useIsOnline();
	const update = useUpdateFeed(groupId);
	return (
		<RowGroup>
			<SwitchRow
				title="All-day events"
				subtitle="Each call shows on the day it starts"
				value={update.isPending ? update.variables.isAllDay : link.isAllDay}
				disabled={!isOnline || update.isPending}
				onChange={(isAllDay) => update.mutate({ isAllDay }, { onError: showErrorToast })}
			/>
		</RowGroup>
	);
}

export default function SubscriptionLink({ groupId, link }) {
	const revocation = useRevokeFeed(groupId);
	const [isConfirming, setIsConfirming] = useState(false);

	async function revokeLink() {
		await revocation.mutateAsync();
		showToast('The link is turned off');
	}

	return (
		<>
			<Section title="Apple Calendar">
				<Button
					label="Subscribe on this phone"
					icon={CalendarPlus}
					requiresNetwork
					onPress={() => openCalendarApp(link.webcalUrl)}
				/>
			</Section>
			<Section
				title="Google Calendar or Outlook"
				hint={
					'Paste the link on your calendar’s website.\nGoogle: Other calendars, then From URL.\nOutlook: Add calendar, then Subscribe from web.'
				}
			>
				<Button
					label="Copy link"
					icon={Copy}
					variant="secondary"
					onPress={() => copyLink(link.httpsUrl)}
				/>
			</Section>
			<AllDaySwitch groupId={groupId} link={link} />
			<Callout variant="warning" message={POLLING_DELAY_MESSAGE} />
			<Button
				label="Turn off this link"
				variant="destructive"
				requiresNetwork
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmationAlert
					title="Turn off this link?"
					message="Calendars that use it stop updating but may keep showing old days, so remove it from them too. You can create a new link afterward."
					confirmLabel="Turn off"
					isDestructive
					onConfirm={revokeLink}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
