import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildMember, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import MembersScreen from '../MembersScreen';

const INVITES_PATH = `${GROUP_PATH}/invites`;
const INVITE = {
	id: 'first',
	email: 'f.tran@example.org',
	role: 'view_only',
	memberId: null,
	inviterMemberId: 'ben',
	callSharePercent: 100,
	status: 'pending',
	deliveryStatus: 'sent',
	expiresAt: '2027-11-14T18:00:00Z',
};

const createApi = (invites = []) =>
	new InMemoryApi()
		.setResponse('GET', `${GROUP_PATH}/members`, [{ id: 'ben', actions: ['make_owner', 'remove'] }])
		.setResponse('GET', INVITES_PATH, invites);

it('offers only the actions that the server allows', async () => {
	await renderScreen(<MembersScreen />, { api: createApi() });

	await pressButton('Actions for Ben Lindqvist');

	expect(await screen.findByText('Make Owner')).toBeOnTheScreen();
	expect(screen.queryByText('Change role')).toBeNull();
});

it('opens the menu when the row is pressed', async () => {
	await renderScreen(<MembersScreen />, { api: createApi() });

	fireEvent.press(await screen.findByText('Ben Lindqvist'));

	expect(await screen.findByText('Make Owner')).toBeOnTheScreen();
});

it('filters a long list of members by the search text', async () => {
	const residents = Array.from({ length: 20 }, (_, index) => buildMember(`Resident${index}`));
	const group = buildGroup({ members: [buildMember('Amara Okafor'), ...residents] });
	await renderScreen(<MembersScreen />, { api: createApi(), group });

	fireEvent.changeText(await screen.findByLabelText('Search'), 'okafor');

	expect(screen.getByText('1 member')).toBeOnTheScreen();
});

it('shows no add button to a View Only member', async () => {
	await renderScreen(<MembersScreen />, { api: createApi(), group: buildViewOnlyGroup() });

	expect(await screen.findByText('View Only · You')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Add colleagues' })).toBeNull();
});

it('disables the add button offline', async () => {
	await renderScreen(<MembersScreen />, { api: createApi() });
	await screen.findByText('3 members');

	await setIsOnline(false);

	expect(screen.getByRole('button', { name: 'Add colleagues' })).toBeDisabled();
});

it('shows the opened days and the stopped invites before a removal', async () => {
	const api = createApi([INVITE]).setResponse('GET', `${GROUP_PATH}/members/ben/removal`, {
		openedDates: ['2027-12-03', '2027-12-09'],
		isOnCallNow: false,
		hasCallInCompleteMonth: true,
	});
	await renderScreen(<MembersScreen />, { api });

	await pressButton('Actions for Ben Lindqvist');
	await pressButton('Remove from group');

	expect(await screen.findByText('2 days will be open')).toBeOnTheScreen();
	expect(screen.getByText(/1 invite sent from this account will stop working/)).toBeOnTheScreen();
});

it.each([
	[{}, 'View Only · Expires in 5 days'],
	[{ deliveryStatus: 'queued' }, 'View Only · Sending…'],
	[{ callSharePercent: 0 }, 'View Only · No call · Expires in 5 days'],
	[{ status: 'suspended' }, 'Stopped: its sender can no longer invite'],
	[{ deliveryStatus: 'failed' }, 'The e-mail could not be sent'],
	[{ expiresAt: '2027-11-09T17:00:00Z' }, 'The invite has expired'],
])('describes an invite with %j', async (fields, expected) => {
	await renderScreen(<MembersScreen />, { api: createApi([{ ...INVITE, ...fields }]) });

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('resends a failed invite', async () => {
	const resendPath = `${INVITES_PATH}/first/resend`;
	const api = createApi([{ ...INVITE, deliveryStatus: 'failed' }]);
	await renderScreen(<MembersScreen />, { api: api.setResponse('POST', resendPath, null) });

	await pressButton('Resend to f.tran@example.org');

	await screen.findByText('Sending a new link');
	expect(api.listRequests('POST', resendPath)).toHaveLength(1);
});

it('reports a failed load of the invites', async () => {
	const api = createApi().setError('GET', INVITES_PATH, 503, 'service_unavailable');

	await renderScreen(<MembersScreen />, { api });

	expect(await screen.findByText('Pending invites didn’t load')).toBeOnTheScreen();
});
