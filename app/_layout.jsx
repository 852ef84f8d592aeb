import '@/global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';

import RootNavigator from '@/components/navigation/RootNavigator';
import { OverlayRoot } from '@/components/ui/overlay-root';
import PaletteProvider from '@/context/PaletteProvider';
import SessionProvider from '@/context/SessionProvider';

export { default as ErrorBoundary } from '@/components/navigation/RenderErrorScreen';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
	const [areFontsLoaded, fontError] = useFonts({
		Inter_400Regular,
		Inter_500Medium,
		Inter_600SemiBold,
		Inter_700Bold,
	});
	return (
		<SessionProvider>
			<PaletteProvider>
				<OverlayRoot>{(areFontsLoaded || fontError) && <RootNavigator />}</OverlayRoot>
			</PaletteProvider>
		</SessionProvider>
	);
}
