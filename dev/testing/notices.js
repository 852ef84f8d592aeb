import { InMemoryApi } from './InMemoryApi';

/** Returns a PushMessage. */
export function buildNotice(fields) {
	return {
		id: 'notice',
		title: 'Cardiology',
		body: 'March schedule is final',
		kind: 'month_completed',
		groupId: 'cardiology',
		month: '2028-03',
		collapseKey: 'cardiology:month_completed:2028-03',
		...fields,
	};
}

/** Returns an API that lists `notices` on every request, as if each acknowledgement were lost. */
export const createNoticeApi = (notices) =>
	new InMemoryApi().setResponse('GET', '/me/notices', { isDeviceRegistered: true, notices });
