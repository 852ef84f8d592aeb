import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { fetchMySchedule, markChangesSeen } from '@/api/resources/mySchedule';
import { session$ } from '@/state/session';

import { buildUserKey } from './queryKeys';

const SCHEDULE_KEY = buildUserKey('schedule');

export function useMySchedule() {
	return useQuery({
		queryKey: SCHEDULE_KEY,
		queryFn: fetchMySchedule,
		meta: { isPersisted: true },
	});
}

/** Clears the marks up to `lastChangeId` when the user leaves the screen or the app. */
export function useMarkChangesSeen(lastChangeId) {
	const queryClient = useQueryClient();
	const lastChangeIdRef = useRef(null);
	// After a failure the marks stay until the next visit.
	const { mutate } = useMutation({
		mutationFn: markChangesSeen,
		onSuccess: () => queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY }),
	});

	useEffect(() => {
		lastChangeIdRef.current = lastChangeId;
	}, [lastChangeId]);

	useFocusEffect(
		useCallback(() => {
			function sendSeenChanges() {
				if (lastChangeIdRef.current && session$.userId.get()) {
					mutate({ lastChangeId: lastChangeIdRef.current });
				}
			}

			const subscription = AppState.addEventListener('change', (state) => {
				if (state === 'background') {
					sendSeenChanges();
				}
			});
			return () => {
				subscription.remove();
				sendSeenChanges();
			};
		}, [mutate]),
	);
}
