import { useSelector } from '@legendapp/state/react';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { sendMessage } from '@/api/resources/messages';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatApiError } from '@/lib/errors';
import {
	addUnsentMessage,
	markSendFailed,
	removeUnsentMessage,
	unsentMessages$,
} from '@/state/messages';

import { buildThreadKey } from './messages';

const includesMessage = (messages, { idempotencyKey }) =>
	messages.some((message) => message.idempotencyKey === idempotencyKey);

function insertMessage(thread, message) {
	const [newestPage, ...olderPages] = thread.pages;
	const otherMessages = newestPage.messages.filter(({ id }) => id !== message.id);
	const messages = [message, ...otherMessages].sort((first, second) => second.id - first.id);
	return { ...thread, pages: [{ ...newestPage, messages }, ...olderPages] };
}

/** Returns a function that sends `{ body }`, or retries a failed message under its earlier key. */
export function useSendMessage() {
	const { groupId, viewer } = useCurrentGroup();
	const queryClient = useQueryClient();
	const queryKey = buildThreadKey(groupId);
	const { mutate } = useMutation({
		// Messages reach the server in the order in which they were written.
		scope: { id: `messages:${groupId}` },
		mutationFn: ({ body, idempotencyKey }) => sendMessage(groupId, { body, idempotencyKey }),
		onSuccess: (message) => {
			queryClient.setQueryData(queryKey, (thread) => thread && insertMessage(thread, message));
			queryClient.invalidateQueries({ queryKey });
			removeUnsentMessage(message);
		},
		onError: (error, message) => {
			markSendFailed(message, formatApiError(error));
			AccessibilityInfo.announceForAccessibility('Message not sent');
		},
	});

	return ({ body, idempotencyKey = randomUUID() }) => {
		const sentAt = new Date().toISOString();
		const message = { groupId, idempotencyKey, senderMemberId: viewer.id, body, sentAt };
		addUnsentMessage(message);
		mutate(message);
	};
}

/** Returns the current group's unsent messages and then `storedMessages`, newest first. */
export function useThreadMessages(storedMessages) {
	const { groupId } = useCurrentGroup();
	const unsentMessages = useSelector(unsentMessages$);

	// A send whose response was lost is marked as failed, although the server stored the message.
	useEffect(() => {
		unsentMessages
			.filter((message) => includesMessage(storedMessages, message))
			.forEach(removeUnsentMessage);
	}, [storedMessages, unsentMessages]);

	return useMemo(() => {
		const localMessages = unsentMessages.filter(
			(message) => message.groupId === groupId && !includesMessage(storedMessages, message),
		);
		return [...localMessages, ...storedMessages];
	}, [groupId, storedMessages, unsentMessages]);
}
