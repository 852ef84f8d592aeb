import { Portal, PortalHost } from '@rn-primitives/portal';
import { vars } from 'nativewind';
import { createContext, use, useId, useMemo } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePalette } from '@/context/PaletteProvider';

import { ToastHost } from './toast';

const HostNameContext = createContext(undefined);

/**
 * The root of a native window: the app's own, or a sheet's, which covers the app's hosts.
 * Provides the color variables, gesture handling, and the hosts of dialogs, menus and toasts.
 */
export function OverlayRoot({ children }) {
	const hostName = useId();
	const palette = usePalette();
	const colorVariables = useMemo(() => vars(palette), [palette]);
	return (
		<GestureHandlerRootView>
			<View className="flex-1 overflow-hidden" style={colorVariables}>
				<HostNameContext value={hostName}>
					{children}
					<PortalHost name={hostName} />
				</HostNameContext>
				<ToastHost />
			</View>
		</GestureHandlerRootView>
	);
}

/** Renders `children` above the nearest OverlayRoot's content, outside the caller's contexts. */
export function Overlay({ children }) {
	return (
		<Portal name={useId()} hostName={use(HostNameContext)}>
			{children}
		</Portal>
	);
}
