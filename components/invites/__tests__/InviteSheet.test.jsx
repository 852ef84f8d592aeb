import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { GROUP_PATH, buildMember } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import InviteSheet from '../InviteSheet';

const INVITES_PATH = `${GROUP_PATH}/invites`;

function submitAddresses(text) {
	fireEvent.changeText(screen.getByLabelText(/^E-mail address/), text);
	fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function sendInvites(text, { member, skippedEmails = [] } = {}) {
	const response = { inviteIds: ['first'], skippedEmails };
	const api = new InMemoryApi().setResponse('POST', INVITES_PATH, response);
	await renderScreen(<InviteSheet member={member} onClose={jest.fn()} />, { api });
	submitAddresses(text);
	return api;
}

it('names the invalid entry of a pasted list', async () => {
	await sendInvites('a@example.org, felix@example');

	expect(await screen.findByText('“felix@example” isn’t an e-mail address.')).toBeOnTheScreen();
});

it('names the address that the server refuses', async () => {
	const api = new InMemoryApi().setError('POST', INVITES_PATH, 422, 'invalid_input', {
		field: 'emails.1',
	});
	await renderScreen(<InviteSheet onClose={jest.fn()} />, { api });

	submitAddresses('a@example.org b@clinic.local');

	expect(await screen.findByText('“b@clinic.local” isn’t an e-mail address.')).toBeOnTheScreen();
});

it('sends the id of the member whom the invite is for', async () => {
	const member = buildMember('Carmen Ruiz', { id: randomUUID() });

	const api = await sendInvites('c@example.org', { member });

	await screen.findByText('Sending 1 invite');
	expect(api.listRequests('POST', INVITES_PATH)[0].body.memberId).toBe(member.id);
});

it('refuses two addresses for one member', async () => {
	await sendInvites('a@example.org b@example.org', { member: buildMember('Carmen Ruiz') });

	expect(await screen.findByText('Enter one address for this colleague.')).toBeOnTheScreen();
});

it('reports an address that belongs to a member', async () => {
	await sendInvites('a@example.org b@example.org', { skippedEmails: ['b@example.org'] });

	expect(await screen.findByText(/b@example.org is already in this group/)).toBeOnTheScreen();
});
