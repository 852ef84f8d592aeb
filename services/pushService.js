import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'notices';
const TASK_NAME = 'evencall.deliverNotices';
// The shortest interval that Android allows. Either system may run the task much later.
const TASK_INTERVAL_MINUTES = 15;

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel() {
	if (Platform.OS === 'android') {
		await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
			name: 'Schedule and messages',
			importance: Notifications.AndroidImportance.HIGH,
		});
	}
}

Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

/** Presents notices and reminders as local notifications, which need no push vendor. */
export const pushService = {
	/** Resolves with `{ granted, canAskAgain }`. */
	getPermission: () => Notifications.getPermissionsAsync(),

	async requestPermission() {
		await createAndroidChannel();
		await Notifications.requestPermissionsAsync();
	},

	openSystemSettings: () => Linking.openSettings(),

	async presentNotice({ collapseKey, title, body, kind, groupId, month }) {
		await createAndroidChannel();
		await Notifications.scheduleNotificationAsync({
			identifier: collapseKey,
			content: { title, body, sound: true, data: { kind, groupId, ...(month && { month }) } },
			trigger: { channelId: CHANNEL_ID },
		});
	},

	/**
	 * Makes `reminders` the only scheduled notifications. One whose time has passed is left as it is,
	 * because Android can deliver it late.
	 */
	async replaceReminders(reminders) {
		await createAndroidChannel();
		const ids = new Set(reminders.map(({ id }) => id));
		for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
			if (!ids.has(identifier)) {
				await Notifications.cancelScheduledNotificationAsync(identifier);
			}
		}
		for (const { id, title, body, groupId, remindAt } of reminders) {
			if (remindAt > Date.now()) {
				await Notifications.scheduleNotificationAsync({
					identifier: id,
					content: { title, body, sound: true, data: { kind: 'call_reminder', groupId } },
					trigger: {
						type: Notifications.SchedulableTriggerInputTypes.DATE,
						date: remindAt,
						channelId: CHANNEL_ID,
					},
				});
			}
		}
	},

	dismissNotices: () => Notifications.dismissAllNotificationsAsync(),

	/** Calls `listener({ kind, groupId, month })` for each tap, including one that launched the app. */
	subscribeToTaps(listener) {
		function handleResponse(response) {
			Notifications.clearLastNotificationResponse();
			listener(response.notification.request.content.data);
		}

		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		const launchResponse = Notifications.getLastNotificationResponse();
		if (launchResponse) {
			handleResponse(launchResponse);
		}
		return () => subscription.remove();
	},

	defineBackgroundTask(runTask) {
		const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
		defineTask(TASK_NAME, () =>
			runTask().then(
				() => Success,
				() => Failed,
			),
		);
	},

	async startBackgroundTask() {
		if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available) {
			await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
		}
	},

	stopBackgroundTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
