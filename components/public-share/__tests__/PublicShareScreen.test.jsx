import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { GROUP_PATH, buildGroup, buildPosition, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import PublicShareScreen from '../PublicShareScreen';

const LINK_PATH = `${GROUP_PATH}/public-link`;
const LINE_PATH = `${GROUP_PATH}/call-in-line`;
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

function submitLine(rowName, text) {
	fireEvent.press(getButton(rowName));
	fireEvent.changeText(screen.getByLabelText('Phone number'), text);
	fireEvent.press(getButton('Save'));
}

it('explains a call-in line that the server refuses', async () => {
	const api = await renderPublicShare();
	api.setError('PUT', LINE_PATH, 422, 'invalid_input', { field: 'callInLine' });

	submitLine(/Call-in line/, 'front desk');

	expect(await screen.findByText(/Enter a phone number/)).toBeOnTheScreen();
});

it('shows a call-in line that changed meanwhile and keeps the input', async () => {
	const api = await renderPublicShare();
	api.setStaleForm('PUT', LINE_PATH, { callInLine: '555-0100' }, null);

	submitLine(/Call-in line/, '555-0142');

	expect(await screen.findByText(/The number is now 555-0100/)).toBeOnTheScreen();
	expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('555-0142');
});

it('saves the line of a position', async () => {
	const path = `${GROUP_PATH}/positions/backup/call-in-line`;
	const group = buildGroup({ positions: [buildPosition('Primary'), buildPosition('Backup')] });
	const api = (await renderPublicShare({ group })).setResponse('PUT', path, null);

	submitLine(/Backup line/, '555\u20110142');

	const body = { callInLine: '555\u20110142', seen: { callInLine: '' } };
	await waitFor(() => expect(api.listRequests('PUT', path)).toMatchObject([{ body }]));
});

it('offers no line for the only position', async () => {
	await renderPublicShare();

	expect(screen.queryByText('Primary line')).toBeNull();
});
