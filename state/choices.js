import { observable } from '@legendapp/state';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'evencall.choices';
const DEFAULT_CHOICES = {
	selectedGroupId: null,
	// system, light or dark
	appearance: 'system',
	// month or week
	calendarView: 'month',
	// By group id: `{ hasCalls, hasOpenedQrCode, isFinished }` of the Owner's checklist.
	setupProgressByGroup: {},
};

/** The choices that survive a restart. Read them with `useSelector`. */
export const choices$ = observable({ ...DEFAULT_CHOICES });

choices$.onChange(({ value }) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(value)));

export async function restoreChoices() {
	choices$.set({ ...DEFAULT_CHOICES, ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) });
}

export function selectGroup(groupId) {
	choices$.selectedGroupId.set(groupId);
}
