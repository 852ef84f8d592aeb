import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

const getRedirectUri = () => Linking.createURL('sign-in');

export const signInBrowser = {
	getRedirectUri,

	/** Resolves with the redirect's query parameters, or null if the user closed the browser. */
	async openSignInPage(authorizationUrl) {
		const result = await openAuthSessionAsync(authorizationUrl, getRedirectUri());
		return result.type === 'success' ? Linking.parse(result.url).queryParams : null;
	},
};
