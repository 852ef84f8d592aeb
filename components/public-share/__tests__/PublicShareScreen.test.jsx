import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { GROUP_PATH, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import PublicShareScreen from '../PublicShareScreen';

const LINK_PATH = `${GROUP_PATH}/public-link`;
const OLD_LINK = { url: 'https://evencall.test/public/old', callInLine: '' };
const NEW_LINK = { url: 'https://evencall.test/public/new', callInLine: '' };

const getButton = (name) => screen.getAllByRole('button', { name }).at(-1);
const getEncodedUrl = () => screen.UNSAFE_getByType(QRCode).props.value;

async function renderPublicShare(options) {
	const api = new InMemoryApi().setResponse('GET', LINK_PATH, OLD_LINK);
	await renderScreen(<PublicShareScreen />, { api, ...options });
	await screen.findByText('Who is on call?');
	return api;
}

it('encodes the public link in the QR code', async () => {
	await renderPublicShare();

	expect(getEncodedUrl()).toBe(OLD_LINK.url);
});

it('shows the regenerated code even if the refetch fails', async () => {
	const api = await renderPublicShare();
	api
		.setResponse('POST', `${LINK_PATH}/regenerate`, NEW_LINK)
		.setError('GET', LINK_PATH, 500, 'http_500');

	fireEvent.press(getButton('Regenerate'));
	await screen.findByText('Regenerate the code?');
	fireEvent.press(getButton('Regenerate'));

	await waitFor(() => expect(getEncodedUrl()).toBe(NEW_LINK.url));
});

it('shows neither Regenerate nor the call-in line to View Only', async () => {
	await renderPublicShare({ group: buildViewOnlyGroup() });

	expect(screen.queryByRole('button', { name: /Regenerate|Call-in line/ })).toBeNull();
});

it('disables Regenerate offline', async () => {
	await renderPublicShare();

	setIsOnline(false);

	expect(getButton('Regenerate')).toBeDisabled();
});

it('shares the image offline', async () => {
	const shareImage = jest.fn();
	await renderPublicShare({ services: { imageService: { shareImage } } });
	setIsOnline(false);

	fireEvent.press(getButton('Share'));

	await waitFor(() => expect(shareImage).toHaveBeenCalledTimes(1));
});

it.each([
	['Saved to your photos', async () => true],
	['Open settings', async () => false],
	['The image couldn’t be saved. Try Share instead.', () => Promise.reject(new Error('ENOSPC'))],
])('shows "%s" for the matching result of saveImage', async (expectedText, saveImage) => {
	await renderPublicShare({ services: { imageService: { saveImage } } });

	fireEvent.press(getButton('Save image'));

	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('rejects a call-in line that is not a phone number', async () => {
	await renderPublicShare();

	fireEvent.press(getButton(/Call-in line/));
	fireEvent.changeText(screen.getByLabelText('Phone number'), 'front desk');
	fireEvent.press(getButton('Save'));

	expect(await screen.findByText(/Enter a phone number/)).toBeOnTheScreen();
});
