import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import {
	cancelReminders,
	readReminderSettings,
	saveReminderSettings,
	scheduleReminders,
} from '@/state/reminders';
import { session$ } from '@/state/session';
import { showToast } from '@/state/toasts';

import { useMySchedule } from './mySchedule';
import { useNoticePermission } from './noticeSettings';

const SETTINGS_KEY = ['reminderSettings'];

/** Reschedules the reminders after each sync of My schedule, and cancels them at sign-out. */
export function useReminderScheduling() {
	const { pushService } = useServices();
	const { isDenied } = useNoticePermission();
	const { data, dataUpdatedAt, isSuccess, isFetchedAfterMount } = useMySchedule();
	// The offline copy can be older than what the background task has scheduled.
	const calls = isSuccess && isFetchedAfterMount ? data.calls : null;

	useEffect(() => {
		if (calls) {
			scheduleReminders(pushService, calls).catch(console.error);
		}
	}, [calls, dataUpdatedAt, isDenied, pushService]);

	useEffect(
		() => () => {
			// Android also unmounts the app when it destroys the activity of a signed-in user.
			if (!session$.userId.get()) {
				cancelReminders(pushService).catch(console.error);
			}
		},
		[pushService],
	);
}

/** Returns this phone's `{ isEnabled, time }`, undefined until read, and a function that sets it. */
export function useReminderSettings() {
	const { pushService } = useServices();
	const queryClient = useQueryClient();
	const { data } = useQuery({
		queryKey: SETTINGS_KEY,
		queryFn: readReminderSettings,
		networkMode: 'always',
	});
	const { mutate } = useMutation({
		networkMode: 'always',
		mutationFn: (settings) => saveReminderSettings(pushService, settings),
		onMutate: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
		onError: () => showToast('This phone couldn’t schedule the reminders.', 'error'),
	});
	return [data, mutate];
}
