import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { choices$ } from '@/state/choices';

import GroupPickerScreen from '../GroupPickerScreen';
import GroupSwitcher from '../GroupSwitcher';

const GROUPS = [
	{ id: 'heart', name: 'Heart Center', site: 'Lakeside', role: 'view_only', isCovering: true },
];

const renderWithGroups = (element, groups) =>
	renderScreen(element, { api: new InMemoryApi().setResponse('GET', '/groups', groups) });

it('offers Settings to a user without a group', async () => {
	await renderWithGroups(<GroupPickerScreen />, []);

	expect(await screen.findByText('Create or join a group')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Settings' })).toBeEnabled();
});

it('shows the role of each group', async () => {
	await renderWithGroups(<GroupPickerScreen />, GROUPS);

	expect(await screen.findByRole('button', { name: /Heart Center/ })).toHaveTextContent(
		/View Only/,
	);
});

it('selects the group that is pressed in the switcher', async () => {
	await renderWithGroups(<GroupSwitcher />, GROUPS);

	fireEvent.press(screen.getByRole('button', { name: 'Cardiology, switch group' }));
	fireEvent.press(await screen.findByRole('radio', { name: /Heart Center/ }));

	expect(choices$.selectedGroupId.get()).toBe('heart');
});

it('shows the unread messages of another group in the switcher', async () => {
	const api = new InMemoryApi()
		.setResponse('GET', '/groups', GROUPS)
		.setResponse('GET', '/groups/heart/messages/unread-count', { unreadCount: 2 });
	await renderScreen(<GroupSwitcher />, { api });

	fireEvent.press(await screen.findByRole('button', { name: /new messages in another group/ }));

	expect(await screen.findByRole('radio')).toHaveTextContent(/Heart Center.*2 new messages/);
});
