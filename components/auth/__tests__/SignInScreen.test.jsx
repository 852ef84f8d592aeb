import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { readCredentials } from '@/state/session';

import SignInScreen from '../SignInScreen';

const CREDENTIALS = { bearerToken: 'new-token', userId: 'new-user' };

async function startSignIn(redirectParameters) {
	const api = new InMemoryApi()
		.setResponse('POST', '/auth/microsoft', { authorizationUrl: 'https://provider.test' })
		.setResponse('POST', '/auth/session', CREDENTIALS);
	const signInBrowser = {
		getRedirectUri: () => 'evencall://sign-in',
		openSignInPage: async () => redirectParameters,
	};
	await renderScreen(<SignInScreen />, { api, services: { signInBrowser }, isSignedIn: false });
	fireEvent.press(screen.getByRole('button', { name: /Continue with Microsoft/ }));
	return api;
}

it('stores the credentials that the one-time code is exchanged for', async () => {
	await startSignIn({ code: 'one-time-code' });

	await waitFor(async () => expect(await readCredentials(AsyncStorage)).toEqual(CREDENTIALS));
});

it('redeems the code with the verifier of the challenge that it sent', async () => {
	const api = await startSignIn({ code: 'one-time-code' });

	await waitFor(() => expect(api.listRequests('POST', '/auth/session')).toHaveLength(1));
	const { codeChallenge } = api.listRequests('POST', '/auth/microsoft')[0].body;
	const { codeVerifier } = api.listRequests('POST', '/auth/session')[0].body;
	expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(codeChallenge);
});

it('shows the cause of a refused sign-in', async () => {
	await startSignIn({ error: 'personal_account' });

	expect(await screen.findByText(/personal Microsoft account/)).toBeOnTheScreen();
});
