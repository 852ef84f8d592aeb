import { useState } from 'react';

import { formatCount } from '@/lib/text';
import { pickDecidedFields } from '@/lib/timeOff';
import { showErrorToast, showToast } from '@/state/toasts';

import { useDecideTimeOff, useShortageCheck } from './timeOff';

/**
 * Approves or declines entries, and reports the outcome in a toast. An approval that would leave too
 * few members sets `shortage` instead, which has the props of a ShortageAlert.
 */
export function useTimeOffDecision(onDecided) {
	const decision = useDecideTimeOff();
	const shortageCheck = useShortageCheck();
	const [pendingStatus, setPendingStatus] = useState(null);
	const [shortage, setShortage] = useState(null);

	async function sendDecision(entries, status) {
		await decision.mutateAsync({ status, entries: entries.map(pickDecidedFields) });
		showToast(
			`${entries.length > 1 ? formatCount(entries.length, 'request') : 'Request'} ${status}`,
		);
		onDecided?.();
	}

	async function checkAndSendDecision(entries, status) {
		const ids = entries.map(({ id }) => id);
		const dates = status === 'approved' ? (await shortageCheck.mutateAsync(ids)).dates : [];
		if (dates.length === 0) {
			return sendDecision(entries, status);
		}
		setShortage({
			dates,
			onConfirm: () => sendDecision(entries, status),
			onClose: () => setShortage(null),
		});
	}

	function decideEntries(entries, status) {
		setPendingStatus(status);
		checkAndSendDecision(entries, status)
			.catch(showErrorToast)
			.finally(() => setPendingStatus(null));
	}

	return { decideEntries, pendingStatus, shortage };
}
