import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
	addUnsentMessage,
	drafts$,
	persistUnsentText,
	restoreUnsentText,
	unsentMessages$,
} from '../messages';
import { session$ } from '../session';

const MESSAGE = { groupId: 'cardiology', idempotencyKey: 'key', body: 'On my way' };

let stopPersisting;
let notifyAppStateChange;

beforeEach(() => {
	jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
		notifyAppStateChange = listener;
		return { remove() {} };
	});
	session$.userId.set('amara');
	stopPersisting = persistUnsentText(AsyncStorage, 'amara');
});

afterEach(() => session$.userId.set(null));

async function restartApp(userId) {
	stopPersisting();
	session$.userId.set(null);
	session$.userId.set(userId);
	await restoreUnsentText(AsyncStorage, userId);
}

it('restores a message that was being sent as failed, with its idempotency key', async () => {
	addUnsentMessage(MESSAGE);

	await restartApp('amara');

	expect(unsentMessages$.get()).toEqual([
		{ ...MESSAGE, errorText: 'Evencall closed while sending this.' },
	]);
});

it('restores the draft that the composer had when the app went to the background', async () => {
	drafts$.cardiology.set('Can you cover?');
	notifyAppStateChange('background');

	await restartApp('amara');

	expect(drafts$.get()).toEqual({ cardiology: 'Can you cover?' });
});

it('restores nothing for another account', async () => {
	addUnsentMessage(MESSAGE);

	await restartApp('ben');

	expect(unsentMessages$.get()).toEqual([]);
});

describe('when the secret store rejects a write', () => {
	const error = new Error('value is too large');

	beforeEach(() => {
		jest.spyOn(console, 'error').mockImplementation(() => {});
		AsyncStorage.setItem.mockRejectedValueOnce(error);
	});

	it('keeps the draft and the message in memory', async () => {
		drafts$.cardiology.set('Can you cover?');

		addUnsentMessage(MESSAGE);

		await waitFor(() => expect(console.error).toHaveBeenCalledWith(error));
		expect(drafts$.get()).toEqual({ cardiology: 'Can you cover?' });
		expect(unsentMessages$.get()).toEqual([MESSAGE]);
	});

	it('writes again when the app goes to the background', async () => {
		addUnsentMessage({ ...MESSAGE, body: 'Running late' });
		notifyAppStateChange('background');

		await restartApp('amara');

		expect(unsentMessages$.get()).toMatchObject([{ body: 'Running late' }]);
	});
});
