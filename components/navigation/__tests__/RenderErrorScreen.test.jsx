import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import RenderErrorScreen from '../RenderErrorScreen';

it('offers a reload without the providers of the root layout', () => {
	const retry = jest.fn();
	renderRouter({ index: () => <RenderErrorScreen retry={retry} /> });

	fireEvent.press(screen.getByRole('button', { name: 'Reload Evencall' }));

	expect(retry).toHaveBeenCalledTimes(1);
});
