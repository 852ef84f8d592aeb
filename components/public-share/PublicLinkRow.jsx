import { openURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { copyLink } from '@/services/clipboard';
import { showErrorToast } from '@/state/toasts';

export default function PublicLinkRow({ url }) {
	return (
		<View className="flex-row items-center rounded-xl bg-card">
			<Pressable
				role="link"
				accessibilityHint="Opens the public page"
				className="min-h-11 flex-1 justify-center pl-3.5 active:opacity-60"
				onPress={() => openURL(url).catch(showErrorToast)}
			>
				<Text numberOfLines={1} className="text-md">
					{url.replace(/^https?:\/\//, '')}
				</Text>
			</Pressable>
			<IconButton icon={Copy} label="Copy link" size={19} onPress={() => copyLink(url)} />
		</View>
	);
}
