import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import {
	acceptInvite,
	createInvites,
	fetchInvitePreview,
	fetchInviteSuggestions,
	fetchInvites,
	resendInvite,
	revokeInvite,
} from '@/api/resources/invites';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useServices } from '@/context/ServicesContext';
import { findRecipientName, isEmailAddress, parseEmailList } from '@/lib/pastedLists';
import { formatCount } from '@/lib/text';
import { MAX_NAME_LENGTH } from '@/schemas/member';
import { offerAbsenceCopies } from '@/state/timeOff';

import { useDebouncedValue } from './debouncedValue';
import { useGroupMutation } from './groupMutation';
import { buildGroupKey, invalidateGroupData } from './queryKeys';

// Stored, because the system can terminate the app during sign-in.
const PENDING_TOKEN_KEY = 'evencall.pendingInviteToken';
const DELIVERY_POLL_INTERVAL_MS = 1500;

export const isInviteSending = (invite) =>
	invite.status === 'pending' && ['queued', 'sending'].includes(invite.deliveryStatus);

export function useInvites() {
	const { groupId, hasPermission } = useCurrentGroup();
	return useQuery({
		queryKey: buildGroupKey(groupId, 'invites'),
		queryFn: () => fetchInvites(groupId),
		enabled: hasPermission('manage_members'),
		refetchInterval: ({ state }) => state.data?.some(isInviteSending) && DELIVERY_POLL_INTERVAL_MS,
	});
}

/** Returns the `{ email, memberId }` that the server suggests for the addresses in `text`. */
export function useInviteSuggestions(text) {
	const { groupId } = useCurrentGroup();
	const debouncedText = useDebouncedValue(text);
	const recipients = parseEmailList(debouncedText)
		.filter(isEmailAddress)
		.map((email) => ({
			email,
			name: findRecipientName(debouncedText, email).slice(0, MAX_NAME_LENGTH),
		}));
	const { data } = useQuery({
		queryKey: buildGroupKey(groupId, 'inviteSuggestions', recipients),
		queryFn: () => fetchInviteSuggestions(groupId, recipients),
		enabled: recipients.length > 0,
		placeholderData: keepPreviousData,
	});
	return data ?? [];
}

/** Returns the warning that the invites which `memberId` sent stop working, or null if none do. */
export function useSentInvitesWarning(memberId) {
	const { length } = (useInvites().data ?? []).filter(
		({ inviterMemberId, status }) => inviterMemberId === memberId && status === 'pending',
	);
	return length > 0
		? `${formatCount(length, 'invite')} sent from this account will stop working, and stay listed for another manager to resend.`
		: null;
}

export const useCreateInvites = () => useGroupMutation(createInvites);

export const useResendInvite = () => useGroupMutation(resendInvite);

export const useRevokeInvite = () => useGroupMutation(revokeInvite);

// Not a user key: the event that follows Join would refetch it and report the invite as used.
const buildPreviewKey = (token) => ['invitePreview', token];

export function useInvitePreview(token) {
	return useQuery({
		queryKey: buildPreviewKey(token),
		queryFn: () => fetchInvitePreview(token),
		gcTime: 0,
	});
}

export function useAcceptInvite(token) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => acceptInvite(token),
		onSuccess: ({ groupId }) => {
			invalidateGroupData(queryClient, groupId);
			offerAbsenceCopies(groupId);
		},
		onError: () => {
			queryClient.invalidateQueries({ queryKey: buildPreviewKey(token) });
		},
	});
}

/** Stores `token` and opens Sign-in. usePendingInviteRedirect returns to the invite afterwards. */
export function useSignInRedirect(token) {
	const { secretStore } = useServices();
	useEffect(() => {
		secretStore.setItem(PENDING_TOKEN_KEY, token).finally(() => router.dismissTo('/sign-in'));
	}, [secretStore, token]);
}

async function openPendingInvite(secretStore) {
	const token = await secretStore.getItem(PENDING_TOKEN_KEY);
	if (token) {
		await secretStore.removeItem(PENDING_TOKEN_KEY);
		router.navigate({ pathname: '/invites/[token]', params: { token } });
	}
}

/** Opens the invite whose link was followed before sign-in, if any. */
export function usePendingInviteRedirect() {
	const { secretStore } = useServices();
	useEffect(() => {
		openPendingInvite(secretStore);
	}, [secretStore]);
}
