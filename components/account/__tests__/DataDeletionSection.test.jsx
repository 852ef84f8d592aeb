import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import DataDeletionSection from '../DataDeletionSection';

const DELETION = { erasureAt: '2027-11-23T10:00:00Z', isRequested: false, impacts: [] };
const IMPACT = {
	groupId: 'cardiology',
	groupName: 'Cardiology',
	successorName: null,
	upcomingCallCount: 0,
};

it.each([
	[{ outcome: 'membership_ends', upcomingCallCount: 3 }, /You have 3 upcoming calls/],
	[{ outcome: 'ownership_passes', successorName: 'Ben Lindqvist' }, /Ben Lindqvist becomes/],
	[{ outcome: 'group_is_deleted' }, /The group and its schedule are deleted/],
])('states the consequence %j in the confirmation', async (fields, expected) => {
	const deletion = { ...DELETION, impacts: [{ ...IMPACT, ...fields }] };
	const api = new InMemoryApi().setResponse('GET', '/me/deletion', deletion);
	await renderScreen(<DataDeletionSection />, { api });

	fireEvent.press(screen.getByText('Request data deletion'));

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('offers the request again after a cancellation', async () => {
	const api = new InMemoryApi()
		.setResponse('GET', '/me/deletion', { ...DELETION, isRequested: true })
		.setResponse('DELETE', '/me/deletion', DELETION);
	await renderScreen(<DataDeletionSection />, { api });

	fireEvent.press(await screen.findByRole('button', { name: 'Cancel deletion' }));

	expect(await screen.findByText('Request data deletion')).toBeOnTheScreen();
});
