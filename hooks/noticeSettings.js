import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchNoticeSettings, setNoticeSwitch } from '@/api/resources/notices';
import { useServices } from '@/context/ServicesContext';
import { showErrorToast } from '@/state/toasts';

import { buildUserKey } from './queryKeys';

const SETTINGS_KEY = buildUserKey('noticeSettings');
const PERMISSION_KEY = buildUserKey('noticePermission');

export function useNoticeSettings() {
	return useQuery({ queryKey: SETTINGS_KEY, queryFn: fetchNoticeSettings });
}

/** The mutation's variable is the switch's new value. */
export function useSetNoticeSwitch(switchName) {
	const queryClient = useQueryClient();
	return useMutation({
		// Quick toggles of one switch reach the server in order.
		scope: { id: `noticeSwitch:${switchName}` },
		mutationFn: (isEnabled) => setNoticeSwitch(switchName, { isEnabled }),
		onSuccess: async (_, isEnabled) => {
			await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
			queryClient.setQueryData(
				SETTINGS_KEY,
				(settings) => settings && applySwitch(settings, switchName, isEnabled),
			);
		},
		onError: (error) => showErrorToast(error),
	});
}

function applySwitch(settings, switchName, isEnabled) {
	const otherSwitches = settings.disabledSwitches.filter((name) => name !== switchName);
	return {
		...settings,
		disabledSwitches: isEnabled ? otherSwitches : [...otherSwitches, switchName],
	};
}

/** `requestPermission` opens the phone's settings once the system no longer shows its prompt. */
export function useNoticePermission() {
	const { pushService } = useServices();
	const { data: permission, refetch } = useQuery({
		queryKey: PERMISSION_KEY,
		queryFn: () => pushService.getPermission(),
		networkMode: 'always',
		staleTime: 0,
	});

	async function requestPermission() {
		await (permission.canAskAgain
			? pushService.requestPermission()
			: pushService.openSystemSettings());
		await refetch();
	}

	return { isDenied: permission?.granted === false, requestPermission };
}
