import * as Haptics from 'expo-haptics';

// Haptics reject on a device that has none, which must not fail the action that they accompany.
const ignoreError = () => {};

export function playSuccessHaptic() {
	Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playSelectionHaptic() {
	Haptics.selectionAsync().catch(ignoreError);
}
