/** Implements services/pushService.js by recording what a phone would show. */
export class FakePushService {
	permission = { granted: true, canAskAgain: true };
	permissionRequestCount = 0;
	hasOpenedSystemSettings = false;
	presentedNotices = [];
	reminders = [];
	backgroundTask = null;
	isBackgroundTaskStarted = false;
	#tapListener = null;
	#launchNotice = null;

	async getPermission() {
		return this.permission;
	}

	async requestPermission() {
		this.permissionRequestCount += 1;
		this.permission = { ...this.permission, granted: this.permission.canAskAgain };
	}

	async openSystemSettings() {
		this.hasOpenedSystemSettings = true;
	}

	async presentNotice(notice) {
		this.presentedNotices.push(notice);
	}

	async replaceReminders(reminders) {
		this.reminders = reminders;
	}

	async dismissNotices() {
		this.presentedNotices = [];
	}

	subscribeToTaps(listener) {
		this.#tapListener = listener;
		if (this.#launchNotice) {
			listener(this.#launchNotice);
			this.#launchNotice = null;
		}
		return () => {
			this.#tapListener = null;
		};
	}

	/** Simulates a tap. Before the app has subscribed, it is the tap that launches the app. */
	tapNotice(notice) {
		if (this.#tapListener) {
			this.#tapListener(notice);
		} else {
			this.#launchNotice = notice;
		}
	}

	defineBackgroundTask(runTask) {
		this.backgroundTask = runTask;
	}

	async startBackgroundTask() {
		this.isBackgroundTaskStarted = true;
	}

	async stopBackgroundTask() {
		this.isBackgroundTaskStarted = false;
	}
}
