import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import ReminderSection from '@/components/settings/ReminderSection';
import { FakePushService } from '@/dev/FakePushService';
import { buildMyCall, buildMySchedule } from '@/dev/testing/mySchedule';
import { createNoticeApi } from '@/dev/testing/notices';
import { renderScreen } from '@/dev/testing/rendering';
import { defineNoticeTask } from '@/services/noticeDelivery';
import { endSession } from '@/state/session';

import { useReminderScheduling } from '../reminders';
import { useSession } from '../session';

const SCHEDULE_PATH = '/me/schedule';

let api;
let pushService;

function ReminderScheduling() {
	useReminderScheduling();
	return <ReminderSection />;
}

function SignedInScreen() {
	return useSession().isSignedIn && <ReminderScheduling />;
}

const setCalls = (...calls) => api.setResponse('GET', SCHEDULE_PATH, buildMySchedule(calls));

const listReminderTimes = () => pushService.reminders.map(({ remindAt }) => new Date(remindAt));

/** The phone has synced one call, which starts on November 13. */
beforeEach(async () => {
	api = createNoticeApi([]);
	pushService = new FakePushService();
	setCalls(buildMyCall('2027-11-13'));
	defineNoticeTask({
		apiUrl: 'https://evencall.test',
		httpAdapter: api.handleRequest,
		pushService,
		secretStore: AsyncStorage,
	});
	await renderScreen(<SignedInScreen />, { api, services: { pushService } });
	await waitFor(() => expect(pushService.reminders).toHaveLength(1));
});

it('schedules a reminder for the evening before a call', () => {
	expect(listReminderTimes()).toEqual([new Date(2027, 10, 12, 19)]);
	expect(pushService.reminders[0]).toMatchObject({
		title: 'Cardiology',
		body: 'You are on call tomorrow, as of the last sync. Tap to check.',
	});
});

it('moves the reminder to the chosen time', async () => {
	fireEvent.press(await screen.findByText('Reminder time'));

	fireEvent.press(await screen.findByText('9 PM'));

	await waitFor(() => expect(listReminderTimes()).toEqual([new Date(2027, 10, 12, 21)]));
});

it('cancels the reminders when they are switched off', async () => {
	fireEvent(await screen.findByLabelText('Remind me'), 'valueChange', false);

	await waitFor(() => expect(pushService.reminders).toEqual([]));
});

it('cancels the reminders at sign-out', async () => {
	await act(() => endSession(AsyncStorage));

	await waitFor(() => expect(pushService.reminders).toEqual([]));
});

it('reschedules in the background, with one reminder for a block', async () => {
	setCalls(buildMyCall('2027-11-19'), buildMyCall('2027-11-20', { isContinuation: true }));

	await pushService.backgroundTask();

	expect(listReminderTimes()).toEqual([new Date(2027, 10, 18, 19)]);
});

it('says when the call is in a draft', async () => {
	setCalls(buildMyCall('2027-11-13', { isDraft: true }));

	await pushService.backgroundTask();

	expect(pushService.reminders[0].body).toMatch(/^The draft schedule has you on call tomorrow/);
});

it.each([
	[500, 1],
	[401, 0],
])('after a background sync with status %i has %i reminders', async (status, expected) => {
	api.setError('GET', SCHEDULE_PATH, status, `http_${status}`);

	await act(() => pushService.backgroundTask());

	expect(pushService.reminders).toHaveLength(expected);
});
