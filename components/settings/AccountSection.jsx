import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useSignOut, useSignOutOnAllPhones } from '@/hooks/session';

function SignOutRow({ icon, title, onPress }) {
	return (
		<ListRow
			title={title}
			titleClassName="text-tint"
			leading={
				<View className="w-[38px] items-center">
					<Icon as={icon} color="tint" size={22} />
				</View>
			}
			onPress={onPress}
		/>
	);
}

/** `account` is undefined until it has loaded; signing out does not need it. */
export default function AccountSection({ account }) {
	const signOut = useSignOut();
	const signOutOnAllPhones = useSignOutOnAllPhones();
	const [openDialog, setOpenDialog] = useState(null);
	return (
		<Section title="Account" hint="Details come from your Microsoft account.">
			<RowGroup>
				{account && (
					<ListRow
						title={account.displayName}
						subtitle={account.email}
						leading={
							<View className="h-[38px] w-[38px] items-center justify-center rounded-full bg-brand">
								<Icon as={UserRound} color="primaryForeground" />
							</View>
						}
					/>
				)}
				<SignOutRow icon={LogOut} title="Sign out" onPress={() => setOpenDialog('thisPhone')} />
				<SignOutRow
					icon={TabletSmartphone}
					title="Sign out on all phones"
					onPress={() => setOpenDialog('allPhones')}
				/>
			</RowGroup>
			{openDialog === 'thisPhone' && (
				<ConfirmationAlert
					title="Sign out?"
					message="Notifications stop on this phone, and the schedules saved for offline use are removed from it."
					confirmLabel="Sign out"
					onConfirm={() => signOut.mutateAsync()}
					onClose={() => setOpenDialog(null)}
				/>
			)}
			{openDialog === 'allPhones' && (
				<ConfirmationAlert
					title="Sign out on all phones?"
					message="Every phone loses access and notifications now, this one included. Each removes its saved schedules when it next connects. Calendar subscriptions keep working."
					confirmLabel="Sign out all"
					onConfirm={() => signOutOnAllPhones.mutateAsync()}
					onClose={() => setOpenDialog(null)}
				/>
			)}
		</Section>
	);
}
