import { useSelector } from '@legendapp/state/react';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/theme';
import { choices$ } from '@/state/choices';

const PaletteContext = createContext(LIGHT_PALETTE);

export default function PaletteProvider({ children }) {
	const appearance = useSelector(choices$.appearance);
	const systemScheme = useColorScheme();
	const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
	const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
	const navigationTheme = useMemo(() => {
		const theme = isDark ? DarkTheme : DefaultTheme;
		const { background, border, tint } = palette;
		return {
			...theme,
			colors: { ...theme.colors, background, border, card: background, primary: tint },
		};
	}, [isDark, palette]);

	// The keyboard and system dialogs follow this setting.
	useEffect(() => {
		Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
	}, [appearance]);

	return (
		<PaletteContext value={palette}>
			<ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
			<StatusBar style={isDark ? 'light' : 'dark'} />
		</PaletteContext>
	);
}

/** Returns the current colors, for props that take no class name. */
export const usePalette = () => use(PaletteContext);
