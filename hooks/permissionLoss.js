import { useEffect, useEffectEvent } from 'react';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { showToast } from '@/state/toasts';

/** Calls `onClose`, and says why, when the viewer lacks `permission`, which is optional. */
export function useCloseOnPermissionLoss(permission, onClose) {
	const currentGroup = useCurrentGroup();
	const isDenied = Boolean(permission) && !currentGroup.hasPermission(permission);

	const closeWithToast = useEffectEvent(() => {
		onClose();
		showToast('Your role in this group has changed', 'info');
	});

	useEffect(() => {
		if (isDenied) {
			closeWithToast();
		}
	}, [isDenied]);
}
