import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { SyncBanner } from './sync-banner';
import { Text } from './text';

function ScreenHeader({ title, subtitle, backHref, action }) {
	return (
		<View className="min-h-12 flex-row items-center px-1">
			<View className="min-w-16 items-start">
				{backHref && (
					<IconButton
						icon={ChevronLeft}
						label="Back"
						color="foreground"
						size={24}
						onPress={() => router.dismissTo(backHref)}
					/>
				)}
			</View>
			<View className="flex-1">
				<Text variant="header" role="heading" numberOfLines={1} className="text-center">
					{title}
				</Text>
				{Boolean(subtitle) && (
					<Text variant="caption" numberOfLines={1} className="text-center">
						{subtitle}
					</Text>
				)}
			</View>
			<View className="min-w-16 items-end">{action}</View>
		</View>
	);
}

/**
 * The frame of every screen: safe area, header and sync banner.
 * `query` is the screen's main query. `backHref` adds a Back button to that parent route.
 * `hasBottomInset` is for screens without the tab bar.
 */
export function Screen({
	title,
	subtitle,
	backHref,
	action,
	query,
	hasBottomInset = false,
	children,
}) {
	const insets = useSafeAreaInsets();
	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 }}
		>
			{Boolean(title) && (
				<ScreenHeader title={title} subtitle={subtitle} backHref={backHref} action={action} />
			)}
			<SyncBanner query={query} />
			<View className="flex-1">{children}</View>
		</View>
	);
}
