import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import DeletedGroupList from '../DeletedGroupList';

it('restores a deleted group', async () => {
	const group = { id: 'urology', name: 'Urology', site: '', erasureAt: '2027-11-20T12:00:00Z' };
	const api = new InMemoryApi()
		.setResponse('GET', '/deleted-groups', [group])
		.setResponse('POST', '/deleted-groups/urology/restore', null);
	await renderScreen(<DeletedGroupList />, { api });

	fireEvent.press(await screen.findByRole('button', { name: 'Restore Urology' }));

	expect(await screen.findByText('Urology was restored')).toBeOnTheScreen();
});
