import { FakePushService } from '../FakePushService';

/** Also shows each notice as a browser notification, where the browser allows it. */
class BrowserPushService extends FakePushService {
	async requestPermission() {
		await window.Notification?.requestPermission();
	}

	async presentNotice(notice) {
		await super.presentNotice(notice);
		if (window.Notification?.permission === 'granted') {
			const notification = new window.Notification(notice.title, { body: notice.body });
			notification.onclick = () => this.tapNotice(notice);
		}
	}
}

export const pushService = new BrowserPushService();

// End-to-end tests read the recorded notices and tap them, or launch the app with a tap.
window.pushService = pushService;
if (window.launchNotice) {
	pushService.tapNotice(window.launchNotice);
}
