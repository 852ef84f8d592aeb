import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findButton } from '@/dev/testing/controls';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import CalendarSubscriptionButton from '../CalendarSubscriptionButton';

const LINK = {
	httpsUrl: 'https://evencall.test/feeds/token.ics',
	webcalUrl: 'webcal://evencall.test/feeds/token.ics',
	isAllDay: false,
};

async function openSubscription(link) {
	const api = new InMemoryApi().setResponse('GET', '/me/feed', { link });
	await renderScreen(<CalendarSubscriptionButton />, { api });
	fireEvent.press(await findButton('Add to your calendar'));
	await screen.findByText(/can take up to a day/);
	return api;
}

it('creates no link when the sheet opens', async () => {
	const api = await openSubscription(null);

	expect(api.listRequests('PUT', '/me/feed')).toEqual([]);
});

it('offers the link after creating it', async () => {
	const api = await openSubscription(null);
	api.setResponse('PUT', '/me/feed', { link: LINK });

	fireEvent.press(await findButton('Create my link'));

	expect(await findButton('Copy link')).toBeEnabled();
});

it('shows the error of a failed creation', async () => {
	const api = await openSubscription(null);
	api.setError('PUT', '/me/feed', 503, 'service_unavailable');

	fireEvent.press(await findButton('Create my link'));

	expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
});

it('offers a new link after a confirmed revocation', async () => {
	const api = await openSubscription(LINK);
	api.setResponse('DELETE', '/me/feed', null);

	fireEvent.press(await findButton('Turn off this link'));
	fireEvent.press(await findButton('Turn off'));

	expect(await findButton('Create my link')).toBeEnabled();
});

it('disables revocation offline', async () => {
	await openSubscription(LINK);

	setIsOnline(false);

	expect(await findButton('Turn off this link')).toBeDisabled();
});

it('saves the all-day option', async () => {
	const api = await openSubscription(LINK);
	api.setResponse('PATCH', '/me/feed', { link: { ...LINK, isAllDay: true } });

	fireEvent(screen.getByLabelText('All-day events'), 'valueChange', true);

	await waitFor(() =>
		expect(api.listRequests('PATCH', '/me/feed')).toMatchObject([{ body: { isAllDay: true } }]),
	);
});
