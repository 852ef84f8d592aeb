import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { ApiError } from '@/api/ApiError';
import { redeemSignInCode, startSignIn } from '@/api/resources/auth';
import { useServices } from '@/context/ServicesContext';
import { createPkcePair } from '@/services/pkce';
import { startSession } from '@/state/session';

import { useSession } from './session';

// Stored, because the system can terminate the app while the browser is in front.
const VERIFIER_KEY = 'evencall.codeVerifier';

async function openSignInPage({ secretStore, signInBrowser }) {
	const { codeVerifier, codeChallenge } = await createPkcePair();
	await secretStore.setItem(VERIFIER_KEY, codeVerifier);
	const redirectUri = signInBrowser.getRedirectUri();
	const { authorizationUrl } = await startSignIn({ redirectUri, codeChallenge });
	const redirectParameters = await signInBrowser.openSignInPage(authorizationUrl);
	// iOS returns the redirect here. Android also delivers it as a deep link to this route.
	if (redirectParameters) {
		router.setParams(redirectParameters);
	}
}

async function redeemCode({ secretStore }, code) {
	const codeVerifier = await secretStore.getItem(VERIFIER_KEY);
	if (!codeVerifier) {
		throw new ApiError({ code: 'sign_in_expired', detail: 'no PKCE verifier is stored' });
	}
	const credentials = await redeemSignInCode({ code, codeVerifier });
	await secretStore.removeItem(VERIFIER_KEY);
	await startSession(secretStore, credentials);
}

export function useSignIn() {
	const services = useServices();
	const { signOutCause } = useSession();
	const { code, error: redirectErrorCode } = useLocalSearchParams();
	const opening = useMutation({ mutationFn: () => openSignInPage(services) });
	const redemption = useMutation({ mutationFn: (newCode) => redeemCode(services, newCode) });
	const submitCode = redemption.mutate;

	useEffect(() => {
		if (code) {
			submitCode(code);
		}
	}, [code, submitCode]);

	function beginSignIn() {
		router.setParams({ code: undefined, error: undefined });
		redemption.reset();
		opening.mutate();
	}

	const errorCode = redirectErrorCode ?? (opening.isIdle ? signOutCause : null);
	return {
		beginSignIn,
		isPending: opening.isPending || redemption.isPending,
		error: opening.error ?? redemption.error ?? (errorCode ? { code: errorCode } : null),
	};
}
