import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { choices$ } from '@/state/choices';

import InviteAcceptScreen from '../InviteAcceptScreen';

const PREVIEW_PATH = '/invites/secret/preview';
const PREVIEW = {
	groupName: 'Neurology',
	site: '',
	inviterName: 'Amara Okafor',
	role: 'schedule_editor',
	displayName: 'Felix Tran',
	callSharePercent: 100,
	isExistingMember: false,
};

const renderInvite = (options) =>
	renderScreen(<InviteAcceptScreen />, { url: '/?token=secret', ...options });

it('selects the group after Join', async () => {
	const api = new InMemoryApi()
		.setResponse('GET', PREVIEW_PATH, PREVIEW)
		.setResponse('POST', '/invites/secret/accept', { groupId: 'neurology', memberId: 'felix' });
	await renderInvite({ api });

	fireEvent.press(await screen.findByRole('button', { name: 'Join' }));

	await waitFor(() => expect(choices$.selectedGroupId.get()).toBe('neurology'));
});

it.each([
	['invite_expired', {}, 'This invite has expired'],
	['invite_used', {}, 'This invite has already been used'],
	['invite_revoked', {}, 'This invite was revoked'],
	['invite_not_found', {}, 'Invite not found'],
	['already_member', { groupId: 'neurology' }, 'Open group'],
	['invite_address_mismatch', { signedInEmail: 'b@example.org' }, /signed in as b@example.org/],
])('explains the refusal %s', async (code, parameters, expected) => {
	await renderInvite({
		api: new InMemoryApi().setError('GET', PREVIEW_PATH, 409, code, parameters),
	});

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('stores the token when nobody is signed in', async () => {
	await renderInvite({ isSignedIn: false });

	expect(await AsyncStorage.getItem('evencall.pendingInviteToken')).toBe('secret');
});
