import { Tabs } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Fragment } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AbsenceOffer from '@/components/time-off/AbsenceOffer';
import { Icon } from '@/components/ui/icon';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { usePalette } from '@/context/PaletteProvider';
import { useDestinationNavigation } from '@/hooks/groupNavigation';
import { useUnreadMessageCount } from '@/hooks/messages';
import { useSwapActionCount } from '@/hooks/swaps';
import { usePendingTimeOffCount } from '@/hooks/timeOff';

const TAB_BAR_HEIGHT = 54;

function buildTabOptions(title, icon, badgeCount = 0) {
	return {
		title,
		tabBarAccessibilityLabel: badgeCount ? `${title}, ${badgeCount} new` : title,
		tabBarBadge: badgeCount || undefined,
		tabBarIcon: ({ focused }) => (
			<Icon as={icon} color={focused ? 'tint' : 'muted'} size={24} strokeWidth={1.6} />
		),
	};
}

export default function GroupTabs() {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const { groupId } = useCurrentGroup();
	const unreadMessageCount = useUnreadMessageCount();
	const requestCount = useSwapActionCount() + usePendingTimeOffCount();
	useDestinationNavigation(groupId);
	return (
		<>
			<Tabs
				// The key discards each screen's local state when the group changes.
				screenLayout={({ children }) => <Fragment key={groupId}>{children}</Fragment>}
				screenOptions={{
					headerShown: false,
					tabBarActiveTintColor: palette.tint,
					tabBarInactiveTintColor: palette.muted,
					tabBarAllowFontScaling: false,
					tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
					tabBarLabelStyle: {
						fontFamily: 'Inter_500Medium',
						fontWeight: 'normal',
						fontSize: 11,
						lineHeight: 14,
						marginHorizontal: -4,
						maxWidth: 80,
					},
					tabBarBadgeStyle: {
						backgroundColor: palette.brand,
						fontFamily: 'Inter_600SemiBold',
						fontSize: 11,
					},
				}}
			>
				<Tabs.Screen name="index" options={buildTabOptions('Calendar', CalendarDays)} />
				<Tabs.Screen name="my-schedule" options={buildTabOptions('My schedule', Stethoscope)} />
				<Tabs.Screen name="tallies" options={buildTabOptions('Tallies', Scale)} />
				<Tabs.Screen
					name="messages"
					options={buildTabOptions('Messages', MessageCircle, unreadMessageCount)}
				/>
				<Tabs.Screen name="more" options={buildTabOptions('More', LayoutGrid, requestCount)} />
			</Tabs>
			<AbsenceOffer />
		</>
	);
}
