import { openURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { ActionMenu } from '@/components/ui/action-menu';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { copyLink } from '@/services/clipboard';
import { showErrorToast } from '@/state/toasts';

export default function PublicLinkRow({ url }) {
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const actions = [
		{ label: 'Copy link', icon: Copy, onPress: () => copyLink(url) },
		{
			label: 'Open the page',
			icon: ExternalLink,
			onPress: () => openURL(url).catch(showErrorToast),
		},
	];
	return (
		<>
			<Pressable
				role="button"
				accessibilityHint="Copies or opens the link"
				className="min-h-11 flex-row items-center gap-3 rounded-xl bg-card px-3.5 active:opacity-60"
				onPress={() => setIsMenuOpen(true)}
			>
				<Icon as={Link} color="tint" size={18} />
				<Text numberOfLines={1} className="flex-1 text-md text-tint">
					{url.replace(/^https?:\/\//, '')}
				</Text>
			</Pressable>
			{isMenuOpen && (
				<ActionMenu title="Link" actions={actions} onClose={() => setIsMenuOpen(false)} />
			)}
		</>
	);
}
