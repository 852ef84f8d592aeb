import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { LIGHT_PALETTE } from '@/constants/theme';
import { renderScreen } from '@/dev/testing/rendering';

import { DiscardAlert } from '../discard-alert';
import { Sheet } from '../sheet';

async function renderSheetWithAlert() {
	const handlers = { closeSheet: jest.fn(), closeAlert: jest.fn() };
	await renderScreen(
		<Sheet title="Outer" onClose={handlers.closeSheet}>
			<DiscardAlert onClose={handlers.closeAlert} />
		</Sheet>,
	);
	return handlers;
}

it('resolves color classes inside its window', async () => {
	await renderScreen(<Sheet title="Outer" subtitle="Caption" />);

	expect(screen.getByText('Caption')).toHaveStyle({ color: LIGHT_PALETTE.muted, fontSize: 13 });
});

it('closes only the dialog above it on Android Back', async () => {
	const { closeSheet, closeAlert } = await renderSheetWithAlert();

	fireEvent(screen.getByLabelText('Outer'), 'requestClose');

	expect(closeAlert).toHaveBeenCalledTimes(1);
	expect(closeSheet).not.toHaveBeenCalled();
});

it('is hidden from screen readers while a dialog covers it', async () => {
	await renderSheetWithAlert();

	expect(screen.getByRole('heading')).toHaveTextContent('Discard changes?');
});

it('shares its Modal with a nested sheet only on iOS', async () => {
	await renderScreen(
		<Sheet title="Outer">
			<Sheet title="Inner" />
		</Sheet>,
	);

	expect(screen.getByText('Inner')).toBeOnTheScreen();
	expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});
