import { Stack } from 'expo-router';

// A deep link to a screen in this stack opens it above the menu.
export const unstable_settings = { anchor: 'index' };

export default function MoreStack() {
	return <Stack screenOptions={{ headerShown: false }} />;
}
