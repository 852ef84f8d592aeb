import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useSignOut } from '@/hooks/session';

/** `account` is undefined until it has loaded; signing out does not need it. */
export default function AccountSection({ account }) {
	const signOut = useSignOut();
	const [isConfirming, setIsConfirming] = useState(false);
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
				<ListRow
					title="Sign out"
					titleClassName="text-tint"
					leading={
						<View className="w-[38px] items-center">
							<Icon as={LogOut} color="tint" size={22} />
						</View>
					}
					onPress={() => setIsConfirming(true)}
				/>
			</RowGroup>
			{isConfirming && (
				<ConfirmationAlert
					title="Sign out?"
					message="Notifications stop on this phone, and the schedules saved for offline use are removed from it."
					confirmLabel="Sign out"
					onConfirm={() => signOut.mutateAsync()}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Section>
	);
}
