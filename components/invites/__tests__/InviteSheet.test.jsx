import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { GROUP_PATH, buildGroup, buildMember } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import InviteSheet from '../InviteSheet';

const INVITES_PATH = `${GROUP_PATH}/invites`;

function submitAddresses(text) {
	fireEvent.changeText(screen.getByLabelText(/^E-mail address/), text);
	screen.queryAllByRole('radio', { name: /^No call/ }).forEach((radio) => fireEvent.press(radio));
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

it('sends nothing until the manager says whether a new person takes call', async () => {
	await renderScreen(<InviteSheet onClose={jest.fn()} />);
	fireEvent.changeText(screen.getByLabelText('E-mail addresses'), 'operator@example.org');

	fireEvent.press(screen.getByRole('button', { name: 'Send' }));

	expect(await screen.findByText('Choose whether they take call.')).toBeOnTheScreen();
});

it('links only the suggestion that the manager accepts', async () => {
	const members = ['Carmen Ruiz', 'Dev Mehta'].map((name) =>
		buildMember(name, { id: randomUUID(), hasAccount: false }),
	);
	const links = members.map(({ id, shortName }) => ({
		email: `${shortName.toLowerCase()}@example.org`,
		memberId: id,
	}));
	const api = new InMemoryApi()
		.setResponse('POST', `${GROUP_PATH}/invite-suggestions`, links)
		.setResponse('POST', INVITES_PATH, { inviteIds: ['first', 'second'], skippedEmails: [] });
	const group = buildGroup({ members: [buildMember('Amara Okafor'), ...members] });
	await renderScreen(<InviteSheet onClose={jest.fn()} />, { api, group });
	const text = 'ruiz@example.org mehta@example.org';
	fireEvent.changeText(screen.getByLabelText('E-mail addresses'), text);

	fireEvent.press(await screen.findByRole('button', { name: /^Yes, ruiz/ }, { timeout: 3000 }));
	submitAddresses(text);

	await screen.findByText('Sending 2 invites');
	expect(api.listRequests('POST', INVITES_PATH)[0].body.links).toEqual([links[0]]);
});
