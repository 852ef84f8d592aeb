// Reminders are also rescheduled by the background task, so their state is in storage only.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/api/ApiError';
import { getBearerToken } from '@/api/client';
import { fetchMySchedule } from '@/api/resources/mySchedule';
import { DEFAULT_REMINDER_SETTINGS, buildReminders, listCallStarts } from '@/lib/reminders';

const SETTINGS_KEY = 'evencall.reminderSettings';
// From the latest sync, which can be newer than the offline copy.
const CALL_STARTS_KEY = 'evencall.callStarts';

let latestUpdate = Promise.resolve();

const readItem = async (key) => JSON.parse(await AsyncStorage.getItem(key));

export const readReminderSettings = async () =>
	(await readItem(SETTINGS_KEY)) ?? DEFAULT_REMINDER_SETTINGS;

/** Stores `value`, then reschedules. Updates run in sequence, so the latest one wins. */
function updateReminders(pushService, key, value) {
	async function storeAndSchedule() {
		await AsyncStorage.setItem(key, JSON.stringify(value));
		const { granted: hasPermission } = await pushService.getPermission();
		const callStarts = (hasPermission && (await readItem(CALL_STARTS_KEY))) || [];
		const settings = await readReminderSettings();
		await pushService.replaceReminders(buildReminders(callStarts, settings, Date.now()));
	}

	const update = latestUpdate.then(storeAndSchedule);
	latestUpdate = update.catch(() => {});
	return update;
}

export const saveReminderSettings = (pushService, settings) =>
	updateReminders(pushService, SETTINGS_KEY, settings);

/** `calls` are those of a MyScheduleResponse that has just been fetched. */
export const scheduleReminders = (pushService, calls) =>
	updateReminders(pushService, CALL_STARTS_KEY, listCallStarts(calls));

export const cancelReminders = (pushService) => scheduleReminders(pushService, []);

/** For the background task. A failed request keeps the reminders, unless the session has ended. */
export async function refreshReminders(pushService) {
	const bearerToken = getBearerToken();
	try {
		const schedule = bearerToken && (await fetchMySchedule());
		if (schedule && getBearerToken() === bearerToken) {
			await scheduleReminders(pushService, schedule.calls);
		}
	} catch (error) {
		if (!(error instanceof ApiError)) {
			throw error;
		}
		if (error.status === 401) {
			await cancelReminders(pushService);
		}
	}
}
